import { type ReactNode } from 'react';
import { createHashRouter, Navigate, RouterProvider, useRouteError } from 'react-router';
import { ExercisePage } from '../exercises/ExercisePage';
import { ExercisesPage } from '../exercises/ExercisesPage';
import { ImportPage } from '../exercises/ImportPage';
import { SuggestPage } from '../exercises/SuggestPage';
import { HistoryPage } from '../releases/HistoryPage';
import { PublishPage } from '../releases/PublishPage';
import { FailedToOpen } from '../session/Doorway';
import { SettingsPage } from '../settings/SettingsPage';
import { TopicPage } from '../topics/TopicPage';
import { TopicsPage } from '../topics/TopicsPage';
import { Frame } from './Frame';
import { PATHS } from './paths';
import { SignOutPage } from './SignOutPage';

function RouteError(): ReactNode {
  return <FailedToOpen error={useRouteError()} />;
}

const router = createHashRouter([
  {
    Component: Frame,
    ErrorBoundary: RouteError,
    children: [
      { path: PATHS.exercises, Component: ExercisesPage },
      { path: PATHS.exercise, Component: ExercisePage },
      { path: PATHS.importExercises, Component: ImportPage },
      { path: PATHS.suggestExercises, Component: SuggestPage },
      { path: PATHS.topics, Component: TopicsPage },
      { path: PATHS.topic, Component: TopicPage },
      { path: PATHS.settings, Component: SettingsPage },
      { path: PATHS.publish, Component: PublishPage },
      { path: PATHS.history, Component: HistoryPage },
      { path: PATHS.signOut, Component: SignOutPage },
      // Also takes a used set-up link out of the address bar.
      { path: '*', element: <Navigate to={PATHS.exercises} replace /> },
      { index: true, element: <Navigate to={PATHS.exercises} replace /> },
    ],
  },
]);

export default function Workspace(): ReactNode {
  return <RouterProvider router={router} />;
}
