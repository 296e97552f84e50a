// Browser tests pass with code that a phone cannot run, so eslint.config.js must reject it.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ESLint } from 'eslint'

import { PROJECT_DIRECTORY } from '#test/support/react-native-cli.js'

const eslint = new ESLint({ cwd: PROJECT_DIRECTORY })

const is_rejected = async (path, code) => {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(`${code}\n`, { filePath: path })
  assert.equal(fatalErrorCount, 0, `Syntax error in ${code}`)
  return messages.some(({ ruleId }) => /^(no-restricted-|react-native\/no-raw-text)/.test(ruleId))
}

/** Asserts the verdict on each `[path, code]` of `cases`. */
const assert_verdicts = async ({ cases, is_rejection_expected }) => {
  const verdicts = await Promise.all(cases.map(([path, code]) => is_rejected(path, code)))
  assert.deepEqual(cases.filter((_, index) => verdicts[index] !== is_rejection_expected), [])
}

const assert_rejected = (cases) => assert_verdicts({ cases, is_rejection_expected: true })

test('lint rejects what Chromium has and Hermes lacks, in every directory that a phone runs', () => {
  const expressions = [
    'structuredClone(value)', 'crypto.randomUUID()', 'Buffer.from(value)', 'Iterator.from(value)', 'document.title', 'localStorage.clear()',
    'new URL(value)', 'new Blob([])', 'new DOMException()', 'value.toSorted()', 'Object.groupBy(value)', 'Map.groupBy(value)',
    'Array.fromAsync(value)', 'Uint8Array.fromBase64(value)', 'value.union(value)', 'value.values().map(String)', 'value.throwIfAborted()',
    'AbortSignal.timeout(1)', 'new Intl.Segmenter()', 'new Intl.PluralRules()', 'new Intl.RelativeTimeFormat()', 'new Intl.ListFormat()'
  ]
  const paths = ['src/app/library/example.js', 'src/app/pages/example.jsx', 'src/native/example.js', 'src/shared/example.js']
  return assert_rejected(paths.flatMap((path) => expressions.map((expression) => [path, expression])))
})

test('lint rejects text outside Text', () => assert_rejected(
  ['<View>Shelf</View>', '<View>{\'Shelf\'}</View>'].map((code) => ['src/app/pages/example.jsx', code])
))

test('lint rejects color literals outside the styles directory', () => assert_rejected(
  ['#fff', '#ffb000', 'rgba(0, 0, 0, 0.5)', 'white'].map((color) => ['src/app/components/example.jsx', `export const color = '${color}'`])
))

test('lint rejects imports across layers', () => assert_rejected([
  ['src/app/library/example.js', 'react'],
  ['src/app/library/example.js', 'react-native'],
  ['src/app/library/example.js', '#app/store/toast.js'],
  ['src/app/library/example.js', 'node:fs'],
  ['src/app/store/example.js', '#app/hooks/use-storage.js'],
  ['src/app/hooks/example.js', '../components/common/text.jsx'],
  ['src/app/components/example.jsx', '#app/pages/shelf.jsx'],
  ['src/app/pages/example.jsx', '#native/file-system.js'],
  ['src/app/pages/example.jsx', '../../native/file-system.js'],
  ['src/app/pages/example.jsx', '#dev/viewports.js'],
  ['src/app/pages/example.jsx', '#test/fakes/clock.js'],
  ['src/app/pages/example.jsx', '#server/main.js'],
  ['src/app/pages/example.jsx', 'react-native-track-player'],
  ['src/native/example.js', '#dev/viewports.js'],
  ['src/server/example.js', '#app/routes.js'],
  ['src/shared/example.js', '#server/main.js'],
  ['index.js', '#test/fakes/clock.js']
].map(([path, specifier]) => [path, `import '${specifier}'`])))

test('lint rejects a branch that could select a stand-in', () => assert_rejected(
  ['__DEV__', 'Platform.OS === \'web\'', 'Platform.select({ web: 1 })'].map((code) => ['src/app/pages/example.jsx', code])
))

test('lint accepts the same code where it belongs', () => assert_verdicts({
  is_rejection_expected: false,
  cases: [
    ['dev/example.js', 'structuredClone(value).toSorted()'],
    ['src/app/library/example.js', 'value.toReversed().at(-1).replaceAll(\'a\', \'b\')'],
    ['src/app/pages/example.jsx', '<Text>Shelf</Text>'],
    ['src/app/pages/example.jsx', 'import \'#app/hooks/use-storage.js\''],
    ['src/app/styles/example.js', 'export const color = \'#ffb000\''],
    ['src/native/example.js', 'import \'react-native-track-player\'']
  ]
}))
