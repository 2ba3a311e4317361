/** Directories of src/ from the top layer down. A layer imports only from layers below it. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['utils'],
  ['services'],
  ['store'],
  ['platform'],
  ['models', 'constants', 'assets'],
].map(layer => layer.map(directory => `./src/${directory}`));

const RELEASE_CODE = [
  './src',
  './server',
  './domain',
  './App.tsx',
  './index.js',
  './index.web.js',
];

const importZones = [
  {target: RELEASE_CODE, from: ['./dev', './test', './bench', './scripts']},
  {target: './src', from: './server'},
  {target: './server', from: './src'},
  {target: './domain', from: ['./src', './server']},
  {target: './src/components', from: './src/services'},
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  settings: {
    'import/resolver': {typescript: true},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': ['error', {zones: importZones}],
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**', 'domain/**', 'dev/**'],
      excludedFiles: ['src/platform/web/**', 'dev/web/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'location',
          'history',
          'localStorage',
          'sessionStorage',
        ],
      },
    },
    {
      files: [
        './*.js',
        'server/**',
        'scripts/**',
        'bench/**',
        'test/**',
        'dev/server/**',
      ],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['*.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
            message: 'React Native renders a string only inside a Text.',
          },
        ],
      },
    },
  ],
};
