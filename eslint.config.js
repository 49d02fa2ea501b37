import { existsSync, readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Each folder of the core may import only those before it. */
const coreLayers = ['number', 'algebra', 'analysis', 'formula', 'input', 'steps', 'plot', 'practice'];
const packageLayers = ['core', 'language', 'typeset', 'content'];
const apps = ['mobile', 'server', 'console', 'cli'];
const featuresFolder = new URL('apps/mobile/src/features', import.meta.url);
const features = existsSync(featuresFolder) ? readdirSync(featuresFolder) : [];

const workspaces = (names) => `^@curve-sketch/(${names.join('|')})(/|$)`;
const folders = (names) => `^(\\.\\./)+(features/)?(${names.join('|')})(/|$)`;
const forbid = (files, ...regexes) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [...regexes, '^(\\.\\./)+(apps|packages)/'].map((regex) => ({
          regex,
          message: 'This import runs against the directions in docs/architecture.md.',
        })),
      },
    ],
  },
});

const importDirections = [
  ...packageLayers.map((name, index) =>
    forbid(`packages/${name}/src/**`, workspaces([...packageLayers.slice(index + 1), ...apps]), '^node:'),
  ),
  ...coreLayers.map((name, index) =>
    forbid(
      `packages/core/src/${name}/**`,
      folders([...coreLayers.slice(index + 1), 'test']),
      '^(?!\\.|fraction\\.js$)',
    ),
  ),
  ...apps.map((name) =>
    forbid(`apps/${name}/src/**`, workspaces(apps.filter((other) => !(name === 'cli' && other === 'server')))),
  ),
  forbid('apps/mobile/src/data/**', workspaces(apps), folders(['features', 'ui', 'navigation'])),
  forbid('apps/mobile/src/ui/**', workspaces(apps), folders(['features', 'navigation'])),
  ...features.map((name) =>
    forbid(
      `apps/mobile/src/features/${name}/**`,
      workspaces(apps),
      folders([...features.filter((other) => other !== name), 'navigation(?!/routes$)']),
    ),
  ),
];

export default tseslint.config(
  {
    ignores: ['**/dist/', '.node/', '**/.cache/', '**/.expo/', 'data/', 'apps/mobile/{ios,android}/', 'test-results/'],
  },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  // A platform's twin has to take parameters that only the other platform reads.
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }] } },
  { files: ['apps/{mobile,console}/src/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['{packages,apps}/*/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['packages/core/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'Date'],
      'no-restricted-properties': ['error', { object: 'Math', property: 'random' }],
    },
  },
  {
    files: ['**/test/**', 'e2e/**', 'apps/mobile/*.js'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  importDirections,
);
