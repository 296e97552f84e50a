import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { basename, dirname, join } from 'node:path'
import { test } from 'node:test'

import { parse as parse_project } from '@bacons/xcode/json'
import { parse as parse_plist } from 'plist'
import sharp from 'sharp'

import { parse_server_url } from '#app/api/server-url.js'
import {
  APP_ID, APP_NAME, APP_VERSION, FONT_FILE_NAMES, list_project_files, list_template_leftovers, read_theme_token
} from '#test/support/project-facts.js'
import { PROJECT_DIRECTORY, read_project_file } from '#test/support/react-native-cli.js'

const ASSETS_DIRECTORY = 'ios/Flyleaf/Images.xcassets'

const project_text = read_project_file('ios/Flyleaf.xcodeproj/project.pbxproj')
const { objects } = parse_project(project_text)
const info = parse_plist(read_project_file('ios/Flyleaf/Info.plist'))

const list_objects = (isa) => Object.values(objects).filter((object) => object.isa === isa)

const list_phase_paths = (isa) => list_objects(isa)[0].files.map((id) => {
  const { fileRef } = objects[id]
  const group = list_objects('PBXGroup').find(({ children }) => children.includes(fileRef))
  return join('ios', group.path ?? '', objects[fileRef].path)
})

test('every object id in the project and its scheme is defined', () => {
  const scheme_text = read_project_file('ios/Flyleaf.xcodeproj/xcshareddata/xcschemes/Flyleaf.xcscheme')
  assert.deepEqual((project_text + scheme_text).match(/\b[0-9A-F]{24}\b/g).filter((id) => !(id in objects)), [])
})

test('identifiers, version and deployment target agree in every configuration', () => {
  const list_values = (name) =>
    [...new Set(list_objects('XCBuildConfiguration').flatMap(({ buildSettings }) => buildSettings[name] ?? []).map(String))]
  const read_platform_version = (path) => read_project_file(path).match(/:ios, '(.+)'/)[1]
  const deployment_target = read_platform_version('node_modules/react-native-zip-archive/RNZipArchive.podspec')
  assert.equal(read_platform_version('ios/Podfile'), deployment_target)
  assert.deepEqual(
    ['PRODUCT_BUNDLE_IDENTIFIER', 'MARKETING_VERSION', 'IPHONEOS_DEPLOYMENT_TARGET', 'TARGETED_DEVICE_FAMILY'].flatMap(list_values),
    [APP_ID, APP_VERSION, deployment_target, '1,2']
  )
})

test('every Swift file is compiled, and the scene delegate starts the registered component', () => {
  assert.deepEqual(list_phase_paths('PBXSourcesBuildPhase').sort(), list_project_files('ios').filter((path) => path.endsWith('.swift')))
  const [{ UISceneDelegateClassName }] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication
  assert.ok(read_project_file(`ios/Flyleaf/${UISceneDelegateClassName.split('.')[1]}.swift`).includes(`withModuleName: "${APP_NAME}"`))
})

test('every resource exists, and the fonts and the privacy manifest are among them', () => {
  const paths = list_phase_paths('PBXResourcesBuildPhase')
  assert.deepEqual(paths.filter((path) => !existsSync(join(PROJECT_DIRECTORY, path))), [])
  assert.deepEqual([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'].filter((name) => !paths.some((path) => basename(path) === name)), [])
  assert.deepEqual(info.UIAppFonts, FONT_FILE_NAMES)
})

test('Info.plist declares background audio, landscape and "Open with Flyleaf", and keeps the documents directory private', () => {
  assert.deepEqual(info.UIBackgroundModes, ['audio'])
  assert.ok(info.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'))
  assert.deepEqual(
    info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes),
    ['public.audio', 'com.apple.protected-mpeg-4-audio-b', 'org.xiph.flac', 'public.zip-archive']
  )
  assert.deepEqual([info.LSSupportsOpeningDocumentsInPlace, info.UIFileSharingEnabled], [false, undefined])
  assert.deepEqual(Object.keys(info).filter((key) => info[key] === ''), [])
})

test('App Transport Security allows plain HTTP to the private hosts that the app accepts, and to no other', () => {
  const { NSExceptionDomains: exceptions, ...settings } = info.NSAppTransportSecurity
  assert.deepEqual(settings, { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true })
  assert.deepEqual(Object.keys(exceptions), ['100.64.0.0/10', 'home', 'home.arpa', 'internal', 'lan', 'localhost'])
  for (const [domain, { NSExceptionAllowsInsecureHTTPLoads, NSIncludesSubdomains }] of Object.entries(exceptions)) {
    const server_url = `http://${NSIncludesSubdomains ? `books.${domain}` : domain.split('/')[0]}`
    assert.deepEqual([NSExceptionAllowsInsecureHTTPLoads, parse_server_url(server_url)], [true, { server_url }])
  }
})

test('the privacy manifest declares no collected data, and the reasons for reading free space', () => {
  const manifest = parse_plist(read_project_file('ios/Flyleaf/PrivacyInfo.xcprivacy'))
  assert.deepEqual([manifest.NSPrivacyCollectedDataTypes, manifest.NSPrivacyTracking], [[], false])
  const disk_space = manifest.NSPrivacyAccessedAPITypes.find((entry) => entry.NSPrivacyAccessedAPIType.endsWith('DiskSpace'))
  assert.deepEqual(disk_space.NSPrivacyAccessedAPITypeReasons, ['E174.1', '85F4.1'])
})

test('every image of the asset catalog exists, and the app icon is opaque and 1024 pixels square', async () => {
  const paths = list_project_files(ASSETS_DIRECTORY)
  const referenced_paths = paths.filter((path) => path.endsWith('.json'))
    .flatMap((path) => (JSON.parse(read_project_file(path)).images ?? []).map(({ filename }) => join(dirname(path), filename)))
  assert.deepEqual(referenced_paths.sort(), paths.filter((path) => path.endsWith('.png')))
  const { width, height, hasAlpha } = await sharp(join(PROJECT_DIRECTORY, ASSETS_DIRECTORY, 'AppIcon.appiconset/light.png')).metadata()
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false])
})

test('the launch screen has a logo and the backgrounds of the light and dark themes', () => {
  assert.notDeepEqual(list_project_files(`${ASSETS_DIRECTORY}/${info.UILaunchScreen.UIImageName}.imageset`), [])
  const { colors } = JSON.parse(read_project_file(`${ASSETS_DIRECTORY}/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`))
  const format_color = ({ color: { components: { red, green, blue } } }) => `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()
  assert.deepEqual(colors.map(format_color), ['light', 'dark'].map((theme_name) => read_theme_token(theme_name, 'background')))
})

test('the project has no template leftovers', () => assert.deepEqual(list_template_leftovers('ios'), []))
