declare module '*.mp4' {
  /** Metro's number for the bundled file. */
  const asset: number;
  export default asset;
}
