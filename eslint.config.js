import reactHooks from 'eslint-plugin-react-hooks'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

export default [
  ...neostandard({ ignores: [...resolveIgnoresFromGitignore(), 'android/', 'ios/'] }),
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      // It is meant for class components, and would forbid `onPress={save.start}`.
      'react/jsx-handler-names': 'off',
      '@stylistic/max-len': ['error', {
        code: 110,
        ignoreStrings: true,
        ignoreTemplateLiterals: true,
        ignoreRegExpLiterals: true,
        ignoreUrls: true
      }]
    }
  },
  {
    files: ['src/**', 'dev/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error'
    }
  },
  ...neostandard({ env: ['jest'] })
    .filter((config) => config.name === 'neostandard/globals')
    .map((config) => ({ ...config, files: ['test/**/*.jsx', 'test/native/**', 'test/support/jest-*'] }))
]
