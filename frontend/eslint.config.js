const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING = {
  regex: '^(@dev|@test|(\\.\\./)+(dev|test))/',
  message: 'The app must build without dev/ and test/.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(@/platform/|@notifee/|@react-native-async-storage/|expo$|expo-(?!font|status-bar)|' +
    'react-native-(audio-api|blob-util|fast-tflite|maps|nitro|vision-camera))',
  message: 'Only src/platform imports device libraries; depend on a port instead.',
};
const USER_INTERFACE = {
  regex: '^(react$|react-native|@/(components|hooks|navigators|screens|styles)/)',
  message: 'Services and domain code run without a mounted component.',
};
const OUTER_LAYERS = {
  regex: '^(@/(?!domain/)|axios|zustand|i18next)',
  message: 'src/domain is pure: it imports domain modules and computation libraries only.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'src/api/schema.d.ts'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // tsc checks names and exports; these rules repeat that by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**'], [TOOLING, DEVICE_LIBRARIES]),
  restrictImports(['index.ts', 'src/platform/**'], [TOOLING]),
  restrictImports(['src/{services,api}/**'], [TOOLING, DEVICE_LIBRARIES, USER_INTERFACE]),
  restrictImports(['src/domain/**'], [TOOLING, DEVICE_LIBRARIES, USER_INTERFACE, OUTER_LAYERS]),
]);
