import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports run one way: dev and test → backend and mobile → core. */
function forbidImports(files, workspaces, ...others) {
    const group = [
        ...workspaces.flatMap((name) => [`@nodmark/${name}*`, `**/${name}/**`]),
        ...others,
    ];
    return { files, rules: { 'no-restricted-imports': ['error', { patterns: [{ group }] }] } };
}

const unusedUnlessMarked = ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }];

export default defineConfig(
    globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
    js.configs.recommended,
    typescript.configs.recommended,
    {
        files: ['**/*.{js,mjs}'],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
        files: ['{core,backend}/src/**/*.ts', '{mobile,dev}/**/*.{ts,tsx}'],
        extends: [typescript.configs.recommendedTypeChecked],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/no-deprecated': 'error',
            'no-nested-ternary': 'error',
        },
    },
    { files: ['{mobile,dev/app}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
    { rules: { '@typescript-eslint/no-unused-vars': unusedUnlessMarked } },
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    {
        files: ['test/**'],
        rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
    },
    forbidImports(['core/src/**'], ['backend', 'mobile', 'dev', 'test'], 'node:*'),
    forbidImports(['backend/**'], ['mobile', 'dev', 'test']),
    forbidImports(['mobile/**'], ['backend', 'dev', 'test']),
);
