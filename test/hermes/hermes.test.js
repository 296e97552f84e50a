// Runs checks.js on Node, and as release bytecode on the Hermes VM in HERMES_PATH, and compares the results.
// AUDIO_DIRECTORY adds its audio files to the fixtures.

import assert from 'node:assert/strict'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { test } from 'node:test'

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js'

import { build_release_bundle, compile_bundle, PROJECT_DIRECTORY, read_project_file, run_program } from '#test/support/react-native-cli.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

import { CHECKS, run_checks } from './checks.js'

const { HERMES_PATH = '', AUDIO_DIRECTORY } = process.env
const AUDIO_NAME_PATTERN = /\.(m4b|m4a|mp3|aac|flac)$/i

const read_audio_files = async () => {
  const loose_files = ['test/fixtures', 'dev', AUDIO_DIRECTORY].filter(Boolean).flatMap((directory) =>
    readdirSync(resolve(PROJECT_DIRECTORY, directory), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && AUDIO_NAME_PATTERN.test(entry.name))
      .map(({ parentPath, name }) => [name, readFileSync(join(parentPath, name))]))
  const archive_bytes = new Uint8Array(readFileSync(join(PROJECT_DIRECTORY, 'test/fixtures/imports/salt-road.zip')))
  const entries = (await new ZipReader(new Uint8ArrayReader(archive_bytes)).getEntries())
    .filter(({ filename }) => AUDIO_NAME_PATTERN.test(filename))
  const archived_files = await Promise.all(
    entries.map(async (entry) => [entry.filename.split('/').at(-1), await entry.getData(new Uint8ArrayWriter())])
  )
  return Object.fromEntries(
    [...loose_files, ...archived_files].map(([name, bytes], index) => [`${index} ${name}`, Buffer.from(bytes).toString('base64')])
  )
}

const run_on_hermes = async ({ base64_by_name, bundle_path }) => {
  await build_release_bundle({ entry_path: 'test/hermes/entry.js', platform: 'ios', bundle_path })
  const input_script = `globalThis.base64_by_name = ${JSON.stringify(base64_by_name)}`
  writeFileSync(bundle_path, [read_project_file('test/hermes/host.js'), input_script, readFileSync(bundle_path, 'utf8')].join(';\n'))
  const output = await run_program(HERMES_PATH, [await compile_bundle(bundle_path)])
  assert.ok(output.startsWith('{'), `Hermes printed: ${output}`)
  return JSON.parse(output)
}

test('Hermes gives the same results as Node', async (test_context) => {
  assert.ok(existsSync(HERMES_PATH), 'HERMES_PATH must name the hermes executable; see docs/phone-builds.md.')
  const base64_by_name = await read_audio_files()
  const expected_results = JSON.parse(JSON.stringify(await run_checks(base64_by_name)))
  const results = await run_on_hermes({ base64_by_name, bundle_path: join(await create_scratch_directory(test_context), 'checks.bundle') })

  for (const name of Object.keys(CHECKS)) {
    const expected = expected_results[name]
    await test_context.test(name, () => assert.deepEqual(results[name], { value: expected.value }, expected.error))
  }
  const { books } = results['import pipeline'].value
  assert.ok(books.some(({ title }) => title === 'The Lantern Keeper'))
  test_context.diagnostic(`${Object.keys(base64_by_name).length} audio files, ${books.length} books`)
})
