/** The folders that `npm run build` fills. */
export interface Build {
  readonly web: string;
  readonly console: string;
  readonly starterClips: string;
}
