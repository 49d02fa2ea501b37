export const PATHS = {
  exercises: '/exercises',
  exercise: '/exercises/edit',
  importExercises: '/exercises/import',
  suggestExercises: '/exercises/suggest',
  topics: '/topics',
  topic: '/topics/edit',
  settings: '/settings',
  publish: '/publish',
  history: '/history',
  signOut: '/sign-out',
} as const;

export const pathTo = (page: keyof typeof PATHS, query: Record<string, string>): string =>
  `${PATHS[page]}?${new URLSearchParams(query)}`;
