import javascript from '@eslint/js';
import {importX} from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

export default typescript.config(
  {ignores: ['dist']},
  javascript.configs.recommended,
  typescript.configs.recommended,
  importX.flatConfigs.typescript,
  {
    languageOptions: {globals: globals.node},
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_'}],
    },
  },
  {files: ['web/**/*.{js,mjs}'], languageOptions: {globals: globals.browser}},
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {zones: [{target: './src', from: ['./dev', './test', './bench']}]},
      ],
    },
  },
);
