import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'

// @antfu/eslint-config calls Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, getKey) => {
  const groups = Object.create(null)
  for (const item of items)
    (groups[getKey(item)] ??= []).push(item)
  return groups
}

const TOOLING_IMPORTS = { regex: '(^|/)(dev|test|bench|server)/', message: 'src/ ships to users and cannot import tooling or server code.' }
const BARREL_IMPORTS = { regex: '^(lucide-react-native|date-fns|@expo/vector-icons|@expo-google-fonts/inter)$', message: 'Import the single icon, function or font: Metro bundles a barrel whole.' }
const RAW_TEXT_IMPORTS = { group: ['react-native'], importNames: ['Text', 'Alert'], message: 'Use AppText or ConfirmSheet from @/components/ui.' }
const REACT_IMPORTS = { regex: '^(react|expo|@expo|@react-native)', message: 'This layer runs without React and native modules.' }

/** Restricts the imports of `files`; `bannedLayers` are directories of src/. */
function restrictImports(files, bannedLayers, extraPatterns = []) {
  const layers = { regex: `^@/(${bannedLayers.join('|')})/`, message: 'Imports point one way: app, components, hooks, stores, services, domain.' }
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, BARREL_IMPORTS, layers, ...extraPatterns] }] } }
}

export default antfu(
  {
    typescript: true,
    react: true,
    markdown: false,
    // The e18e rules suggest methods such as Array.prototype.toSorted, which Hermes lacks.
    e18e: false,
    isInEditor: false,
    ignores: ['test/fixtures/**'],
  },
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: { 'check-file': checkFile, 'react-hooks': reactHooks },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/!([_+[]*).{ts,tsx}': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'complexity': ['error', 12],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'node/prefer-global/process': 'off',
      'react-refresh/only-export-components': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      'ts/explicit-function-return-type': ['error', { allowExpressions: true }],
      'ts/no-explicit-any': 'error',
      // Metro resolves images, fonts and sounds through require().
      'ts/no-require-imports': ['error', { allow: ['\\.(png|wav|ttf)$'] }],
    },
  },
  {
    // These rules report code that React Compiler cannot memoize correctly.
    files: ['src/**/*.{ts,tsx}'],
    rules: { 'react-hooks/immutability': 'error', 'react-hooks/purity': 'error', 'react-hooks/refs': 'error' },
  },
  restrictImports(['src/**/*.{ts,tsx}'], ['app'], [RAW_TEXT_IMPORTS]),
  restrictImports(['src/components/ui/app-text.tsx'], ['app']),
  restrictImports(['src/hooks/**'], ['app', 'components']),
  restrictImports(['src/stores/**'], ['app', 'components', 'hooks', 'providers'], [REACT_IMPORTS]),
  restrictImports(['src/services/**', 'src/api/**'], ['app', 'components', 'hooks', 'providers', 'stores']),
  restrictImports(['src/domain/**', 'contracts/**'], ['api', 'app', 'components', 'hooks', 'providers', 'services', 'stores', 'theme'], [REACT_IMPORTS]),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'MemberExpression[object.name="Date"][property.name="now"]', message: 'Take the current time as a parameter.' },
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Take the current time as a parameter.' },
      ],
    },
  },
  { files: ['bench/**', 'dev/**', 'scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], rules: { 'max-lines-per-function': 'off', 'ts/no-require-imports': 'off' } },
)
