import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import fc from 'fast-check'

import { parse_library_export } from '#app/journal/parse-export.js'
import { pick_library_export } from '#app/journal/pick-export.js'
import { describe_source } from '#dev/node/file-system.js'
import { parse_json_text, VERSION_1_EXPORT_PATH } from '#test/support/journal.js'
import { assert_property } from '#test/support/property.js'
import { create_scratch_file_system } from '#test/support/scratch-file-system.js'

const export_bytes = readFileSync(VERSION_1_EXPORT_PATH)
const export_text = export_bytes.toString()

const edit_export = (apply_edit) => {
  const json = JSON.parse(export_text)
  apply_edit(json)
  return JSON.stringify(json)
}

test('a file that was saved again with a byte-order mark, CRLF, another key order, more fields or local times reads the same', () => {
  const reverse_keys = (_, value) => value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
  const texts = [
    `\ufeff${export_text}`,
    export_text.replaceAll('\n', '\r\n'),
    JSON.stringify(JSON.parse(export_text), reverse_keys, '\t'),
    ...['2026-02-14T12:00:00Z', '2026-02-14 12:00:00.000Z', '2026-02-14T17:30:00+05:30', '2026-02-14T07:00:00.000000-0500']
      .map((timestamp) => export_text.replaceAll('2026-02-14T12:00:00.000Z', timestamp)),
    edit_export((json) => Object.assign(json.books[0], { coverPath: '../credentials/token', hasAudio: true }))
  ]
  for (const text of texts) assert.deepEqual(parse_json_text(text), JSON.parse(export_text))
})

test('a file that is truncated at any byte is refused as incomplete', () => {
  for (let length = 0; length < export_bytes.length - 1; length += 1) {
    assert.throws(() => parse_library_export(export_bytes.subarray(0, length)), { code: 'malformed_export', message: /incomplete/ })
  }
})

test('a foreign file, another encoding and a newer schema version are each refused with their cause', () => {
  for (const text of ['null', '[]', '{"schemaVersion":1,"books":[]}', 'title,author\r\n', '<html>']) {
    assert.throws(() => parse_json_text(text), { code: 'foreign_export', message: /not a Flyleaf library export/ })
  }
  for (const bytes of [Buffer.from(export_text, 'latin1'), Buffer.from(`\ufeff${export_text}`, 'utf16le')]) {
    assert.throws(() => parse_library_export(bytes), { code: 'export_not_utf8', message: /UTF-8/ })
  }
  const newer_text = '{"format":"flyleaf-library","schemaVersion":2}'
  assert.throws(() => parse_json_text(newer_text), { code: 'export_too_new', message: /newer version/ })
})

test('an invalid record is refused with its location', () => {
  const cases = [
    [(json) => { delete json.quotes }, '“quotes” is missing or not valid'],
    [(json) => { json.ratings[1].stars = 5.5 }, '“stars” of entry 2 of “ratings” is missing or not valid'],
    [(json) => { json.books[0].id = '../covers' }, '“id” of entry 1 of “books” is missing or not valid'],
    [(json) => { json.books[0].finishedAt = '2026-02-14T12:00:00' }, '“finishedAt” of entry 1 of “books” is missing or not valid'],
    [(json) => { json.books[0].finishedAt = '2026-02-31T12:00:00Z' }, '“finishedAt” of entry 1 of “books” is missing or not valid'],
    [(json) => { json.books[2].title = '' }, '“title” of entry 3 of “books” is empty'],
    [(json) => { json.books[1].id = json.books[0].id }, '“id” of entry 2 of “books” repeats that of an earlier entry'],
    [(json) => { json.quotes[0].bookId = 'absent' }, 'entry 1 of “quotes” belongs to a book that is not in the file']
  ]
  for (const [apply_edit, expected_cause] of cases) {
    const message = `This export is damaged: ${expected_cause}.`
    assert.throws(() => parse_json_text(edit_export(apply_edit)), { code: 'invalid_export', message })
  }
})

test('any value in any top-level field is either accepted or refused with a message for the listener', () => {
  assert_property(fc.property(fc.constantFrom(...Object.keys(JSON.parse(export_text))), fc.jsonValue(), (field, value) => {
    try {
      assert.deepEqual(parse_json_text(edit_export((json) => { json[field] = value }))[field], value)
    } catch (error) {
      assert.equal(error.name, 'UserError')
    }
  }), { run_count: 300 })
})

test('picking reads the file, refuses an oversized one before copying, and always cleans up', async (test_context) => {
  const { file_system } = await create_scratch_file_system(test_context)
  const release_sources = test_context.mock.fn(async () => {})
  const pick_sources = (sources) =>
    pick_library_export({ file_system, document_picker: { pick_files: async () => sources, release_sources } })

  assert.equal(await pick_sources([]), null)
  assert.deepEqual(await pick_sources([await describe_source(VERSION_1_EXPORT_PATH)]), JSON.parse(export_text))
  await assert.rejects(
    pick_sources([{ uri: 'absent', size_bytes: 2e9 }]),
    { message: 'This file is 2 GB. Flyleaf restores exports of up to 250 MB.' }
  )
  assert.equal(release_sources.mock.callCount(), 2)
  assert.deepEqual(await file_system.list_directory({ path: 'tmp' }), [])
})
