const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Source directories from the top layer down. A directory may import its own layer and those below it. */
const LAYERS = [['app'], ['exercises'], ['components', 'hooks'], ['contexts'], ['lib'], ['constants', 'types']];
const ENTRY_ONLY_DIRECTORIES = ['services', 'dev', 'test'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const BARREL_IMPORTS = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/figtree', 'react-native-progress'].map(
  (name) => ({ name, message: `Import ${name} by subpath; its root module bundles every export.` }),
);
const HERMES_UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes has no toSorted; sort a copy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
];
const NONDETERMINISTIC_PROPERTIES = [
  { object: 'Date', property: 'now', message: 'Use services.clock.getEpochMs().' },
  { object: 'performance', property: 'now', message: 'Use services.clock.getUptimeMs().' },
  { object: 'Math', property: 'random', message: 'Use createRandom(seed).' },
];

function restrictImports(directory, forbiddenDirectories) {
  const patterns = [
    {
      group: forbiddenDirectories.map((name) => `@/${name}/*`),
      message: `${directory}/ imports only its own layer and lower layers.`,
    },
    { group: ['../*'], message: 'Use the @/ alias outside the current directory.' },
  ];
  if (directory === 'lib') {
    patterns.push({ regex: '^(react|expo|@expo|@react)', message: 'lib/ runs under plain Node.' });
  }
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) =>
      restrictImports(directory, [...LAYERS.slice(0, layerIndex).flat(), ...ENTRY_ONLY_DIRECTORIES]),
    ),
  ),
  restrictImports('services', ['app', 'exercises', 'dev', 'test']),
  {
    files: LAYERS.flat().map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES, ...NONDETERMINISTIC_PROPERTIES],
    },
  },
  { files: ['services/**'], rules: { 'no-restricted-properties': ['error', ...HERMES_UNSUPPORTED_PROPERTIES] } },
]);
