import assert from 'node:assert/strict'
import { basename, dirname, join } from 'node:path'
import { test } from 'node:test'

import { XMLParser } from 'fast-xml-parser'

import {
  APP_ID, APP_NAME, APP_VERSION, FONT_FILE_NAMES, list_project_files, list_template_leftovers, read_theme_token
} from '#test/support/project-facts.js'
import { read_project_file } from '#test/support/react-native-cli.js'

const MAIN_DIRECTORY = 'android/app/src/main'
const LIST_ELEMENTS = ['uses-permission', 'intent-filter', 'data', 'include', 'color']

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => LIST_ELEMENTS.includes(name)
})
const parse_xml = (path) => parser.parse(read_project_file(path), true)
const list_matches = (path, pattern) => [...read_project_file(path).matchAll(pattern)]

const { manifest } = parse_xml(`${MAIN_DIRECTORY}/AndroidManifest.xml`)
const gradle_text = read_project_file('android/app/build.gradle')
const read_gradle_value = (name) => gradle_text.match(new RegExp(`${name} "(.+)"`))[1]

test('identifiers, version and classes agree with the JavaScript sources', () => {
  assert.deepEqual(['namespace', 'applicationId', 'versionName'].map(read_gradle_value), [APP_ID, APP_ID, APP_VERSION])
  const [application_text, activity_text] = [manifest.application, manifest.application.activity]
    .map(({ name }) => read_project_file(`${MAIN_DIRECTORY}/java/${(APP_ID + name).replaceAll('.', '/')}.kt`))
  for (const text of [application_text, activity_text]) assert.ok(text.startsWith(`package ${APP_ID}\n`))
  assert.ok(activity_text.includes(`getMainComponentName(): String = "${APP_NAME}"`))
})

test('every XML file is well-formed, and every resource that it references exists', () => {
  const xml_paths = list_project_files(MAIN_DIRECTORY).filter((path) => path.endsWith('.xml'))
  xml_paths.forEach(parse_xml)
  const resource_names = xml_paths.flatMap((path) => [
    `${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`,
    ...list_matches(path, /<(color|string|style) name="(\w+)"/g).map(([, type, name]) => `${type}/${name}`)
  ])
  const references = xml_paths.flatMap((path) => list_matches(path, /@(\w+\/\w+)/g).map(([, name]) => name))
  assert.ok(references.includes('mipmap/ic_launcher'))
  assert.deepEqual(references.filter((name) => !resource_names.includes(name)), [])
})

test('the merged permissions are only those of network access and background audio', () => {
  const read_library_permissions = (name) => {
    try {
      return parse_xml(`node_modules/${name}/android/src/main/AndroidManifest.xml`).manifest['uses-permission'] ?? []
    } catch (error) {
      if (error.code === 'ENOENT') return []
      throw error
    }
  }
  const library_names = Object.keys(JSON.parse(read_project_file('package.json')).dependencies)
  const permissions = new Set()
  for (const { name, node } of [...library_names.flatMap(read_library_permissions), ...manifest['uses-permission']]) {
    permissions[node === 'remove' ? 'delete' : 'add'](name.replace('android.permission.', ''))
  }
  assert.deepEqual([...permissions].sort(), [
    'ACCESS_NETWORK_STATE', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'INTERNET', 'WAKE_LOCK'
  ])
})

test('"Open with Flyleaf" covers the six file types', () => {
  const { data } = manifest.application.activity['intent-filter'].find(({ action }) => action.name === 'android.intent.action.VIEW')
  const values = data.flatMap(Object.values)
  const expected_values = ['content', 'audio/x-m4b', 'audio/mp4', 'audio/mpeg', 'audio/aac', 'audio/flac', 'application/zip']
  assert.deepEqual(expected_values.filter((value) => !values.includes(value)), [])
})

test('backups hold the records, a transfer also the covers, and neither holds audio or the sync token', () => {
  const read_rules = (attribute) => Object.values(parse_xml(`${MAIN_DIRECTORY}/res/${manifest.application[attribute].slice(1)}.xml`))[0]
  const extraction_rules = read_rules('dataExtractionRules')
  const rule_sets = [read_rules('fullBackupContent'), extraction_rules['cloud-backup'], extraction_rules['device-transfer']]
  const included_paths = rule_sets.map((rules) => rules.include.map(({ domain, path }) => `${domain}:${path}`))
  assert.deepEqual(included_paths, [['file:mmkv/'], ['file:mmkv/'], ['file:mmkv/', 'file:covers/']])
})

test('the asset directory holds every font family', () => {
  const file_names = list_project_files(join('android/app', read_gradle_value('assets.srcDir'), 'fonts')).map((path) => basename(path))
  assert.deepEqual(FONT_FILE_NAMES.filter((name) => !file_names.includes(name)), [])
})

test('the launch screens use the colors of the light and dark themes', () => {
  for (const [directory, theme_name] of [['values', 'light'], ['values-night', 'dark']]) {
    const colors = parse_xml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources.color
    for (const token_name of ['background', 'accent']) {
      assert.equal(colors.find(({ name }) => name === token_name)['#text'], read_theme_token(theme_name, token_name))
    }
  }
})

test('the project has no template leftovers, keystore or password', () => {
  assert.deepEqual(list_template_leftovers('android'), [])
  assert.deepEqual(list_project_files('android').filter((path) => /\.(keystore|jks)$/.test(path)), [])
  assert.doesNotMatch(gradle_text + read_project_file('android/gradle.properties'), /password( ['"]|\s*=)/i)
})
