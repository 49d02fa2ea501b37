import { type ComponentType } from 'react';
import { InputScreen } from '../features/input/InputScreen';
import { lazyScreen } from './lazyScreen';
import { type RouteName, type ScreenProps } from './routes';

/** Only the first screen is part of the first download. */
export const screens: { readonly [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  Input: InputScreen,
  Overview: lazyScreen(() => import('../features/analysis/overview/OverviewScreen')),
  Steps: lazyScreen(() => import('../features/analysis/steps/StepsScreen')),
  Graph: lazyScreen(() => import('../features/graph/GraphScreen')),
  NewtonCoach: lazyScreen(() => import('../features/graph/newton/NewtonCoachScreen')),
  Share: lazyScreen(() => import('../features/share/ShareScreen')),
  Exercises: lazyScreen(() => import('../features/exercises/list/ExercisesScreen')),
  Exercise: lazyScreen(() => import('../features/exercises/task/ExerciseScreen')),
  Practice: lazyScreen(() => import('../features/exercises/task/PracticeScreen')),
  Progress: lazyScreen(() => import('../features/exercises/progress/ProgressScreen')),
  Topics: lazyScreen(() => import('../features/explanations/ExplanationsScreen')),
  Topic: lazyScreen(() => import('../features/explanations/TopicScreen')),
  More: lazyScreen(() => import('../features/more/MoreScreen')),
  Ask: lazyScreen(() => import('../features/ask/AskScreen')),
  About: lazyScreen(() => import('../features/more/AboutScreen')),
  Licences: lazyScreen(() => import('../features/more/LicencesScreen')),
  Compare: lazyScreen(() => import('../features/analysis/compare/CompareScreen')),
};
