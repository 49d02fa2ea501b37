// The web app always has a backend: its own origin.
export const bundledClips: Readonly<Record<string, number>> = {};
