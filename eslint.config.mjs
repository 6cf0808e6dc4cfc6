import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**', 'e2e/**'];

// The longest match wins. The sorter marks side-effect imports with a leading NUL, and type imports with a trailing one.
const IMPORT_GROUPS = [
    ['^\\u0000'],
    ['^react$'],
    ['^react-native$'],
    ['^node:'],
    ['^'],
    ['^@providers/', '^@hooks/'],
    ['^@components/', '^@screens/'],
    ['^@util/', '^@locales/', '^@assets/'],
    ['^\\.'],
    ['^.+\\u0000$']
];

/** Folders, by alias or by relative path. */
const folders = (...names) => `^(@|@quietword/|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`;

function mayNotImport(files, ...bans) {
    const patterns = bans.map(([regex, message]) => ({ regex, message }));
    return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const NOT_THE_SERVER = [folders('server'), 'The app reaches the server only through the contract.'];
const NOT_THE_APP = [folders('mobile'), 'The server shares code with the app only through the contract.'];
const NOT_THE_DEMO = [folders('demo', 'tests', 'tools'), 'The shipped server holds no sample data or tooling.'];
const notAbove = (...layers) => [
    folders(...layers),
    'The layers are app > screens > components > providers and hooks > util.'
];

/** From the bottom up. A folder of the server imports only those before it. */
const SERVER_FOLDERS = `database http access jobs language live notifications photos geocoding rewards spots feedback
    places teams chat translation reports accounts moderation cards backup cli`.split(/\s+/);

const SIDED_STYLE = '/^(margin|padding|border)(Top|Bottom)?(Left|Right)/';

export default defineConfig(
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        '**/test-results/',
        'data/',
        '**/generated.ts',
        'mobile/{ios,android,public}/'
    ]),
    {
        files: ['mobile/**/*.{js,ts,tsx,mts}'],
        extends: [expo],
        // tsc checks these, and much sooner.
        rules: {
            'import/export': 'off',
            'import/named': 'off',
            'import/namespace': 'off',
            'import/no-duplicates': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off'
        }
    },
    typescript.configs.recommended,
    {
        plugins: { 'simple-import-sort': importSort },
        rules: {
            'simple-import-sort/imports': ['error', { groups: IMPORT_GROUPS }],
            'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
            '@typescript-eslint/no-import-type-side-effects': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }]
        }
    },
    {
        files: ['**/*.{ts,tsx,mts}'],
        ignores: TESTS,
        rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] }
    },
    { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
    // Metro loads assets and optional native modules through require, and Jest its mocks.
    { files: ['mobile/**/*.{js,ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },

    mayNotImport(
        ['contract/src/**/*.ts'],
        [folders('client', 'server', 'mobile'), 'The contract imports no other package.']
    ),
    mayNotImport(
        ['client/src/**/*.ts'],
        [folders('server', 'mobile'), 'The client imports only the contract.'],
        ['^(react|@react|expo|@expo|zustand$)', 'The client has no React and no Expo: take the device as an argument.']
    ),
    mayNotImport(['server/{demo,tools}/**/*.ts'], NOT_THE_APP),
    mayNotImport(['server/src/**/*.ts'], NOT_THE_APP, NOT_THE_DEMO),
    SERVER_FOLDERS.slice(0, -1).map((name, at) =>
        mayNotImport([`server/src/${name}/**/*.ts`], NOT_THE_APP, NOT_THE_DEMO, [
            `^(\\.\\./)+(${SERVER_FOLDERS.slice(at + 1).join('|')})/`,
            'Imports run one way: see SERVER_FOLDERS in eslint.config.mjs.'
        ])
    ),
    mayNotImport(['mobile/{app,card,src}/**/*.{ts,tsx}'], NOT_THE_SERVER),
    mayNotImport(['mobile/src/screens/**/*.{ts,tsx}'], NOT_THE_SERVER, notAbove('app')),
    mayNotImport(['mobile/src/components/**/*.{ts,tsx}'], NOT_THE_SERVER, notAbove('app', 'screens')),
    mayNotImport(
        ['mobile/src/{providers,hooks}/**/*.{ts,tsx}'],
        NOT_THE_SERVER,
        notAbove('app', 'screens', 'components')
    ),
    mayNotImport(
        ['mobile/src/{util,locales}/**/*.{ts,tsx}'],
        NOT_THE_SERVER,
        notAbove('app', 'screens', 'components', 'providers', 'hooks')
    ),
    {
        files: ['server/src/**/{routes,*Routes}.ts'],
        rules: {
            'no-restricted-syntax': [
                'error',
                ...[
                    'ImportDeclaration[source.value=/^(kysely|pg)$/][importKind!="type"]',
                    'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]'
                ].map((selector) => ({ selector, message: "Routes hold no SQL: put it with the feature's queries." }))
            ]
        }
    },

    {
        files: ['mobile/{app,card,src}/**/*.{ts,tsx}'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: `Property[key.name=${SIDED_STYLE}]`,
                    message: 'Use Start and End, so that Arabic and Hebrew mirror the layout.'
                }
            ]
        }
    },
    {
        files: ['mobile/src/{screens,components}/**/*.tsx'],
        plugins: { i18next },
        rules: {
            'i18next/no-literal-string': [
                'error',
                {
                    mode: 'jsx-only',
                    message: 'Visible text comes from the locales',
                    'jsx-attributes': {
                        include: ['label', 'title', 'caption', 'placeholder', 'accessibilityLabel', 'aria-label']
                    },
                    // An argument is a key or an option, and a text with no letter needs no translation.
                    callees: { exclude: [/^(?!.*\.(map|flatMap)$)/s] },
                    words: { exclude: [/^\P{L}*$/u, 'Quietword'] },
                    'should-validate-template': true
                }
            ]
        }
    }
);
