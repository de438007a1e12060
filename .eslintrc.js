const NO_DEV_IMPORT = {
  group: ['**/dev/**'],
  message: 'The app must work without dev/.',
};
const NO_ADAPTER_IMPORT = {
  group: ['**/services/**'],
  message: 'Only index.js imports adapters. Use useServices or getServices.',
};
const NO_UI_IMPORT = {
  group: [
    'react',
    'react-native',
    '**/components/**',
    '**/hooks/**',
    '**/navigation/**',
    '**/screens/**',
  ],
  message:
    'The store, the API modules and the domain must not depend on the UI.',
};
const NO_STORE_IMPORT = {
  group: ['**/store/**'],
  message: 'The API modules and the domain must not depend on the store.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import', 'simple-import-sort'],
  env: { es2022: true },
  ignorePatterns: ['/build', '/coverage', '/server', '/test-results', '*.d.ts'],
  settings: {
    'import/extensions': ['.js', '.jsx', '.mjs'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
  },
  rules: {
    curly: 'error',
    // Metro accepts an import of a missing export, and no type checker runs.
    'import/named': 'error',
    'no-constant-condition': ['error', { checkLoops: false }],
    'react/react-in-jsx-scope': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser' },
    { files: ['*.mjs', 'bench/**'], env: { node: true } },
    { files: ['*.test.*', 'dev/testing/**'], env: { jest: true } },
    { files: ['dev/preview/**'], env: { browser: true } },
    restrictImports(['src/**'], [NO_DEV_IMPORT, NO_ADAPTER_IMPORT]),
    restrictImports(
      ['src/store/**'],
      [NO_DEV_IMPORT, NO_ADAPTER_IMPORT, NO_UI_IMPORT],
    ),
    restrictImports(
      ['src/api/**', 'src/domain/**'],
      [NO_DEV_IMPORT, NO_ADAPTER_IMPORT, NO_UI_IMPORT, NO_STORE_IMPORT],
    ),
  ],
};
