// Style rules, the dependency rules of docs/architecture.md, and the limits of Hermes.

import react_hooks from 'eslint-plugin-react-hooks'
import react_native from 'eslint-plugin-react-native'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

const DOMAIN_DIRECTORIES = 'api,common,discover,importer,journal,library,metadata,playback,storage,sync'
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs', '@react-native-community/netinfo', '@react-native-documents/picker',
  'react-native-(device-info|file-access|get-random-values|image-picker|mmkv-storage|share|track-player|zip-archive)'
]
const HOST_GLOBALS = [...Object.keys({ ...globals.browser, ...globals.node }), 'Iterator', 'FinalizationRegistry', 'SharedArrayBuffer']
// The host globals that Hermes, React Native or src/native/polyfills.js provide.
const PHONE_GLOBALS = [
  'AbortController', 'AbortSignal', 'TextDecoder', 'TextEncoder', 'atob', 'btoa', 'cancelAnimationFrame', 'clearInterval', 'clearTimeout',
  'console', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'setInterval', 'setTimeout'
]
const MISSING_METHODS = [
  'toSorted', 'toBase64', 'toHex', 'throwIfAborted',
  'union', 'intersection', 'difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'
]
const MISSING_STATICS = [
  'Object.groupBy', 'Map.groupBy', 'Array.fromAsync', 'Uint8Array.fromBase64', 'Uint8Array.fromHex', 'Promise.try', 'RegExp.escape',
  'AbortSignal.timeout', 'AbortSignal.any', 'AbortSignal.abort',
  'Intl.Segmenter', 'Intl.PluralRules', 'Intl.RelativeTimeFormat', 'Intl.ListFormat', 'Intl.DisplayNames', 'Intl.DurationFormat'
]
const HERMES_MESSAGE = 'Hermes with React Native lacks this API or implements it incompletely.'

const ban_directories = (names) =>
  ({ regex: `^(#|#app/|(\\.\\./)+(app/)?)(${names})/`, message: 'This import crosses a layer; see docs/architecture.md.' })
const ban_packages = (names) =>
  ({ regex: `^(${names})(/|$)`, message: 'This layer must not depend on this package; see docs/architecture.md.' })
const restrict_imports = (files, patterns) => ({ files, rules: { 'no-restricted-imports': ['error', { patterns }] } })

const NODE_BAN = ban_packages('node:.*|fastify|pg')
const UI_BAN = ban_packages('react|react-.*|@react-native.*|@shopify|@reduxjs|formik|lucide-react-native')
const APP_BANS = [ban_directories('native|server|dev|test|bench|cli'), ban_packages(DEVICE_LIBRARIES.join('|')), NODE_BAN]

const PHONE_SYNTAX_BANS = [
  { selector: 'Identifier[name="__DEV__"]', message: 'Development-only behavior belongs in dev/.' },
  {
    selector: ':matches(BinaryExpression > Literal[value="web"], Property[key.name="web"])',
    message: 'Code under src/ must not branch on the web platform.'
  },
  {
    selector: 'ImportDeclaration[source.value=/^(lucide-react-native|date-fns)$/]',
    message: 'Import by subpath; Metro bundles all of the package root.'
  },
  {
    selector: 'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
      '[callee.object.arguments.length=0][callee.object.callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes lacks iterator helpers.'
  },
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' }
]
const COLOR_BAN = {
  selector: ':matches(Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black|red|gr[ae]y)$)/i], ' +
    'TemplateElement[value.raw=/^(rgb|hsl)a?\\(/])',
  message: 'Read a role token from the theme.'
}

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }),
  { rules: { camelcase: 'off', '@stylistic/max-len': ['error', { code: 140 }] } },
  {
    files: ['{src/app,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': react_hooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
  },
  { files: ['{dev,bench,test/contracts/browser,test/e2e,test/support}/**/*.{js,jsx}'], languageOptions: { globals: globals.browser } },
  { files: ['test/{native,fakes/libraries,support/jest}/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/{app,native,shared}/**/*.{js,jsx}'],
    plugins: { 'react-native': react_native },
    rules: {
      'no-restricted-globals': ['error', ...HOST_GLOBALS
        .filter((name) => !PHONE_GLOBALS.includes(name))
        .map((name) => ({ name, message: HERMES_MESSAGE }))],
      'no-restricted-properties': ['error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_STATICS.map((name) => ({ object: name.split('.')[0], property: name.split('.')[1], message: HERMES_MESSAGE }))],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_BANS],
      'react-native/no-raw-text': ['error', { skip: ['BarText'] }]
    }
  },
  {
    files: ['src/app/**/*.{js,jsx}'],
    ignores: ['src/app/styles/**'],
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX_BANS, COLOR_BAN] }
  },
  restrict_imports(['src/app/**/*.{js,jsx}'], APP_BANS),
  restrict_imports(['src/app/components/**/*.{js,jsx}'], [...APP_BANS, ban_directories('pages')]),
  restrict_imports(['src/app/{hooks,styles}/**/*.{js,jsx}'], [...APP_BANS, ban_directories('pages|components')]),
  restrict_imports(['src/app/store/**/*.js'], [...APP_BANS, ban_directories('pages|components|hooks')]),
  restrict_imports(
    [`src/app/{${DOMAIN_DIRECTORIES}}/**/*.js`],
    [...APP_BANS, UI_BAN, ban_directories('pages|components|hooks|store|styles')]
  ),
  restrict_imports(
    ['index.js', 'src/native/**/*.js'],
    [ban_directories('server|dev|test|bench|cli|pages|components|hooks|store'), NODE_BAN]
  ),
  restrict_imports(['src/server/**/*.js'], [ban_directories('app|native|dev|test|bench|cli'), UI_BAN]),
  restrict_imports(['src/shared/**/*.js'], [ban_directories('app|native|server|dev|test|bench|cli'), UI_BAN, NODE_BAN])
]
