import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each shipped folder, and the other folders of ours that it may import. */
const mayImport = { domain: [], map: ['domain'], server: ['domain', 'map'], app: ['domain', 'map'] };
const folders = [...Object.keys(mayImport), 'dev', 'test', 'bench'];

const zones = [
  ...Object.entries(mayImport).map(([target, allowed]) => ({
    target,
    from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
  })),
  { target: 'app/components', from: ['app/store', 'app/screens'], message: 'Components get props.' },
  { target: 'app/store', from: ['app/components', 'app/screens', 'app/navigation'] },
  { target: 'app/services', from: ['app/store', 'app/components', 'app/screens', 'app/navigation'] },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/dist-phones',
    '**/.expo',
    '**/.cache',
    'app/ios',
    'app/android',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app/tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  { ignores: tests, rules: { 'import-x/no-restricted-paths': ['error', { zones }] } },
  { files: ['{app,domain,server}/**'], ignores: tests, rules: { 'no-console': 'error' } },
  { files: ['domain/**'], ignores: tests, rules: { 'import-x/no-nodejs-modules': 'error' } },
  {
    files: ['app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['app/*.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
