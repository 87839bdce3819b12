const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];

// Imports run one way: each layer names the layers that it may reach.
const MAY_IMPORT = {
  Planner: [],
  Ics: ['Planner'],
  Constants: ['Planner'],
  Widget: ['Constants', 'Planner'],
  Services: ['Widget', 'Constants', 'Ics', 'Planner'],
  Store: ['Services', 'Constants', 'Ics', 'Planner'],
  Background: ['Store', 'Services', 'Widget', 'Constants', 'Ics', 'Planner'],
  Hooks: ['Store', 'Services', 'Constants', 'Ics', 'Planner'],
  Components: ['Hooks', 'Store', 'Services', 'Constants', 'Ics', 'Planner'],
  Screens: ['Components', 'Hooks', 'Store', 'Services', 'Constants', 'Ics', 'Planner'],
  Routes: ['Screens', 'Components', 'Hooks', 'Store', 'Services', 'Constants', 'Planner'],
};
const PURE = ['Planner', 'Ics'];

// The type checker refuses all that came after ES2023. Hermes lacks these older ones too.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((name) => ({ ...name, message: 'Hermes lacks it, so it would throw on a phone.' }));

const layerRules = Object.entries(MAY_IMPORT).map(([layer, allowed]) => {
  const patterns = Object.keys(MAY_IMPORT)
    .filter((other) => other !== layer && !allowed.includes(other))
    .map((other) => ({
      regex: `^(@|(\\.\\./)+)${other}(/|$)`,
      allowTypeImports: layer === 'Screens' && other === 'Routes',
      message: `${layer} may not import ${other}.`,
    }));
  if (PURE.includes(layer)) {
    patterns.push({
      regex: '^(@(?!exodus/)|react|expo|zustand)',
      message: `${layer} is pure: no aliases, React, React Native or Expo.`,
    });
  }
  return {
    files: [`app/${layer}/**`],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
});

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '.expo', 'test-results', 'playwright-report']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'bench/**', 'scripts/**', 'playwright.config.ts'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 260],
    },
  },
  {
    files: ['app/**', 'App.tsx', 'index.ts', 'server/src/credentials.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  ...layerRules,
  {
    files: PURE.map((layer) => `app/${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="moment"]',
          ].join(', '),
          message: "The rules never read the device's clock or zone: take them from the context.",
        },
      ],
    },
  },
  {
    files: ['app/{Screens,Components,Routes,Hooks}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[\\da-f]{3,8}$|rgba?\\()/i]', message: 'Use the theme.' },
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name=/View$/]) > ' +
            ':matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'On a phone, even a space must be inside a Text.',
        },
      ],
    },
  },
]);
