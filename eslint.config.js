const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'src/testing/**'];

const DEV_IMPORTS = {
  regex: '^[./]+/(dev|e2e)/',
  message: 'The app does not import dev/ or e2e/. Pass a stand-in through DeviceAdapters.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@reduxjs|@react-)|/(store|screens|components|services|hooks)(/|$)',
  allowTypeImports: true,
  message: 'src/domain holds pure functions, and imports neither React nor the store.',
};
const BROWSER_BRANCH = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'The app has no browser branch. Pass a stand-in through DeviceAdapters.',
};
// A browser draws such a string, but React Native reports an error.
const STRING_OUTSIDE_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement:not([openingElement.name.name=/Text$/])) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type="Literal"])',
  message: 'Render a string inside <Text>.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^#([0-9a-fA-F]{3}|[0-9a-fA-F]{6}|[0-9a-fA-F]{8})$/]',
  message: 'Use a token from src/theme instead of a colour literal.',
};

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'dev/.data/', 'android/', 'ios/', 'src/store/api/generated.ts'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'function', format: ['camelCase', 'PascalCase'] },
        { selector: 'typeLike', format: ['PascalCase'] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'import/no-default-export': 'error',
      'max-lines': ['error', 400],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-syntax': ['error', BROWSER_BRANCH],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, FRAMEWORK_IMPORTS] }] },
  },
  {
    files: ['src/screens/**/*.tsx', 'src/components/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', BROWSER_BRANCH, COLOR_LITERAL, STRING_OUTSIDE_TEXT] },
  },
  {
    // Playwright's fixtures destructure an empty object when they depend on no other fixture.
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
