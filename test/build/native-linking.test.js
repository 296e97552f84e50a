// Autolinking and codegen, which CocoaPods and Gradle run before they compile anything.

import assert from 'node:assert/strict'
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { test } from 'node:test'

import { PROJECT_DIRECTORY, read_project_file, run_program, run_react_native } from '#test/support/react-native-cli.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const NATIVE_LIBRARIES = Object.keys(JSON.parse(read_project_file('package-lock.json')).packages)
  .filter((path) => path !== '')
  .filter((path) => ['build.gradle', 'build.gradle.kts'].some((name) => existsSync(join(PROJECT_DIRECTORY, path, 'android', name))))
  .map((path) => path.replace('node_modules/', ''))
  .sort()
const EXPECTED_LIBRARIES = { android: NATIVE_LIBRARIES, ios: NATIVE_LIBRARIES.filter((name) => name !== 'react-native-file-access') }

const config_text = await run_react_native('config')
const config = JSON.parse(config_text)

test('the command-line tools find both projects', () => {
  assert.deepEqual([config.project.android.applicationId, config.project.android.mainActivity], ['app.flyleaf', '.MainActivity'])
  assert.match(config.project.ios.xcodeProject.name, /^Flyleaf\./)
})

for (const [platform, library_names] of Object.entries(EXPECTED_LIBRARIES)) {
  test(`autolinking finds every installed native library on ${platform}`, () => {
    const linked_names = Object.values(config.dependencies).filter(({ platforms }) => platforms[platform]).map(({ name }) => name)
    assert.ok(linked_names.includes('react-native-track-player'))
    assert.deepEqual(linked_names.sort(), library_names)
  })

  test(`codegen accepts the specification of every library on ${platform}`, async (test_context) => {
    const output_directory = await create_scratch_directory(test_context)
    mkdirSync(join(output_directory, 'build/generated/autolinking'), { recursive: true })
    writeFileSync(join(output_directory, 'build/generated/autolinking/autolinking.json'), config_text)
    const script_path = 'node_modules/react-native/scripts/generate-codegen-artifacts.js'
    await run_program(process.execPath, [
      script_path, '--path', PROJECT_DIRECTORY, '--targetPlatform', platform, '--outputPath', output_directory
    ])

    const file_names = readdirSync(output_directory, { recursive: true }).map((path) => basename(path))
    const specification_names = library_names
      .flatMap((name) => JSON.parse(read_project_file(`node_modules/${name}/package.json`)).codegenConfig ?? [])
      .filter(({ includesGeneratedCode }) => !includesGeneratedCode)
      .map(({ name }) => name)
    assert.notDeepEqual(specification_names, [])
    assert.deepEqual(specification_names.filter((name) => !file_names.includes(name) && !file_names.includes(`${name}.h`)), [])
  })
}

test('every patch is applied to the installed version of its library', () => {
  for (const file_name of readdirSync(join(PROJECT_DIRECTORY, 'patches'))) {
    const [, package_name, version] = file_name.match(/^(.+?)\+(\d[^+]*)(\+.+)?\.patch$/)
    assert.equal(JSON.parse(read_project_file(`node_modules/${package_name.replace('+', '/')}/package.json`)).version, version)
    for (const file_diff of read_project_file(`patches/${file_name}`).split('\n+++ b/').slice(1)) {
      const [path, ...lines] = file_diff.split('\n')
      const installed_text = read_project_file(path)
      assert.deepEqual(lines.filter((line) => line.startsWith('+') && !installed_text.includes(line.slice(1))), [], path)
    }
  }
})
