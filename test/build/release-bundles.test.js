import assert from 'node:assert/strict'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join, relative } from 'node:path'
import { describe, test } from 'node:test'

import { build_release_bundle, compile_bundle, PROJECT_DIRECTORY, read_project_file } from '#test/support/react-native-cli.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const { packages } = JSON.parse(read_project_file('package-lock.json'))
const SERVER_PACKAGES = ['node_modules/fastify', 'node_modules/pg']

const check_release_bundle = async ({ test_context, platform, other_platform }) => {
  const bundle_path = join(await create_scratch_directory(test_context), 'index.bundle')
  await build_release_bundle({ entry_path: 'index.js', platform, bundle_path })
  const module_paths = JSON.parse(readFileSync(`${bundle_path}.map`, 'utf8')).sources
    .filter((source) => source.startsWith(PROJECT_DIRECTORY))
    .map((source) => relative(PROJECT_DIRECTORY, source))
  const package_paths = [...new Set(module_paths.flatMap((path) => path.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []))]

  await test_context.test('has nothing from dev/, test/ or src/server', () => {
    const outside_paths = module_paths.filter((path) => !/^(node_modules|src\/(app|native|shared))\//.test(path))
    assert.deepEqual(outside_paths.sort(), ['app.json', 'index.js'])
  })

  await test_context.test('has no development or server package, and no second copy of a native library', () => {
    assert.deepEqual(package_paths.filter((path) => packages[path].dev || SERVER_PACKAGES.includes(path)), [])
    assert.deepEqual(package_paths.filter((path) => /\/node_modules\/react(-native.*)?$/.test(path)), [])
  })

  await test_context.test('has every adapter, with the files of this platform only', () => {
    const expected_paths = readdirSync(join(PROJECT_DIRECTORY, 'src/native'))
      .filter((name) => !name.endsWith(`.${other_platform}.js`))
      .map((name) => `src/native/${name}`)
    assert.deepEqual(module_paths.filter((path) => path.startsWith('src/native/')).sort(), expected_paths.sort())
    assert.equal(package_paths.includes('node_modules/react-native-file-access'), platform === 'android')
  })

  await test_context.test('compiles with hermesc', async () => {
    const size_bytes = statSync(await compile_bundle(bundle_path)).size
    test_context.diagnostic(`${module_paths.length} modules, ${size_bytes} bytes of bytecode`)
    assert.ok(size_bytes > 0)
  })
}

// On two cores, Metro and hermesc each use one.
describe('release bundle', { concurrency: true }, () => {
  test('ios', (test_context) => check_release_bundle({ test_context, platform: 'ios', other_platform: 'android' }))
  test('android', (test_context) => check_release_bundle({ test_context, platform: 'android', other_platform: 'ios' }))
})
