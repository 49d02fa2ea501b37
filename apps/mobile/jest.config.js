/** Packages that ship only as ES modules, or as source that needs Babel. */
const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@lingui',
  '@messageformat',
  '@formatjs',
  '@wuba',
  'echarts',
  'zrender',
  'mingo',
  '@noble',
  'uuid',
  'marked',
  'fast-check',
  'pure-rand',
  'lucide-react-native',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = preset.transform['\\.[jt]sx?$'];
  const babel = [babelJest, { caller, configFile: require.resolve('./test/support/babel.config.js') }];
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiled.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^#default-font/(.*)$': '@mathjax/mathjax-tex-font/cjs/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

// The timeout only guards against hangs: the first test of a file also compiles the app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
