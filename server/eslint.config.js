import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '/(dev|e2e|src/(api|sync|store|controllers|screens))/',
              message: 'The server imports nothing from the app or from dev/.',
            },
          ],
        },
      ],
    },
  },
];
