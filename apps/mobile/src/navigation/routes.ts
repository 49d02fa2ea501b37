import type { Method } from '@curve-sketch/core/analysis';
import type { Section } from '@curve-sketch/core/steps';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** The numbers that some sections ask for, as typed. */
type SectionInputs = { start?: string; at?: string; from?: string; to?: string; step?: string };

/**
 * Every screen and its parameters. They travel in the query of a URL, so they are all text, and a screen must cope
 * with any of them being missing or wrong. `f` is a term as the student typed it.
 */
export type Routes = {
  Input: { f?: string } | undefined;
  Overview: { f: string };
  Steps: { f: string; section: Section; method?: Method; role?: string } & SectionInputs;
  Compare: { f: string };
  NewtonCoach: { f: string; start?: string };
  Graph: { f: string; section?: Section } & SectionInputs;
  Share: { f: string; label?: string };
  Exercises: { level?: string } | undefined;
  Exercise: { id: string };
  Practice: { task?: string; level?: string; seed?: string; only?: string } | undefined;
  Progress: undefined;
  Topics: undefined;
  Topic: { id: string };
  More: undefined;
  Ask: { f?: string; topic?: string; step?: string } | undefined;
  About: undefined;
  Licences: undefined;
};

export type RouteName = keyof Routes;

/** These open inside whichever of the first two tabs asks for them, so that Back returns there. */
const analysisPaths = {
  Overview: 'analyse',
  Steps: 'analyse/steps',
  Compare: 'analyse/compare',
  NewtonCoach: 'analyse/newton',
  Graph: 'analyse/graph',
  Share: 'analyse/share',
  Topic: 'analyse/topic',
  Ask: 'analyse/ask',
};

type Paths = Readonly<Partial<Record<RouteName, string>>>;

const within = (folder: string, paths: Paths): Paths =>
  Object.fromEntries(Object.entries(paths).map(([name, path]) => [name, `${folder}/${path}`]));

export interface Tab {
  readonly home: RouteName;
  readonly paths: Paths;
}

export const tabs = {
  AnalyseTab: { home: 'Input', paths: { Input: '', ...analysisPaths } },
  ExercisesTab: {
    home: 'Exercises',
    paths: {
      Exercises: 'exercises',
      ...within('exercises', { Exercise: 'task', Practice: 'practise', Progress: 'progress', ...analysisPaths }),
    },
  },
  ExplanationsTab: {
    home: 'Topics',
    paths: { Topics: 'explanations', ...within('explanations', { Topic: 'topic', Ask: 'ask' }) },
  },
  MoreTab: {
    home: 'More',
    paths: { More: 'more', ...within('more', { Ask: 'ask', About: 'about', Licences: 'licences' }) },
  },
} satisfies Record<string, Tab>;

/** Opens the installed app. */
export const APP_PREFIX = 'curvesketch://';

export type TabName = keyof typeof tabs;
export type TabRoutes = Record<TabName, NavigatorScreenParams<Routes> | undefined>;

/** The path of every screen, without the leading slash. */
export const allPaths: readonly string[] = Object.values<Tab>(tabs).flatMap(({ paths }) => Object.values(paths));

/** For `useNavigation<Navigation>()`. Another tab is reached as `navigate('AnalyseTab', { screen, params })`. */
export type Navigation = NativeStackNavigationProp<Routes & TabRoutes>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes & TabRoutes, Name>;
