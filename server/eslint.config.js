import javascript from '@eslint/js';
import {importX} from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';
import {tablesByModule} from './moduleGraph.js';

const moduleNames = Object.keys(tablesByModule);
const getModulePath = name => `./src/modules/${name}`;

const moduleZones = moduleNames.slice(0, -1).map((name, index) => ({
  target: getModulePath(name),
  from: moduleNames.slice(index + 1).map(getModulePath),
  message: 'moduleGraph.js lists the imported module after this one.',
}));

/** Forbids writes to every table that has an owner, except `ownTables`. */
function createTableRules(ownTables) {
  const tables = Object.values(tablesByModule)
    .flat()
    .filter(table => !ownTables.includes(table));
  const selector = `CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name=/^(${tables.join('|')})$/]`;
  const message = "Call a function of the table's owner, which moduleGraph.js names.";
  return {'no-restricted-syntax': ['error', {selector, message}]};
}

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
        {zones: [{target: './src', from: ['./dev', './test', './bench']}, ...moduleZones]},
      ],
      ...createTableRules([]),
    },
  },
  ...moduleNames.map(name => ({
    files: [`src/modules/${name}/**/*.ts`],
    rules: createTableRules(tablesByModule[name]),
  })),
);
