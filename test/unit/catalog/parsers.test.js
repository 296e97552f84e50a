import assert from 'node:assert/strict'
import { Readable } from 'node:stream'
import { test } from 'node:test'

import fc from 'fast-check'

import { parse_librivox_book, read_librivox_batches } from '#server/catalog/loader/librivox.js'
import { parse_dump_line, read_dump_batches } from '#server/catalog/loader/open-library.js'
import { MAX_LINE_LENGTH } from '#server/catalog/loader/read-input.js'
import { build_dump_line, build_recording, build_redirect_line, build_work_line, get_author_key } from '#test/support/catalog-files.js'
import { assert_property } from '#test/support/property.js'

const collect_results = async (batches) => (await Readable.from(batches).toArray()).flat()

const split_text = (text, chunk_length) => text.match(new RegExp(`.{1,${chunk_length}}`, 'gsu')) ?? []

const any_value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' }))

const build_any_fields = (names) => fc.record(Object.fromEntries(names.map((name) => [name, any_value])), { requiredKeys: [] })

/** A control character in a value would end a field or a row of COPY. */
const assert_row_or_skip = ({ row, skip_reason }) => {
  assert.notEqual(row === undefined, skip_reason === undefined)
  assert.doesNotMatch(Object.values(row ?? {}).join(), /\p{Cc}/u)
}

test('a work keeps its valid cover ids, and author references of every published shape', () => {
  const authors = [{ type: 'role' }, { author: get_author_key(7) }, null, { author: { key: get_author_key(8) } }]
  const covers = [-1, null, 5, 2 ** 40, 6]
  const { row } = parse_dump_line(build_work_line({ id: 1, title: 'The Salt\0 Road', subtitle: 'A Memoir', covers, authors }))
  assert.deepEqual(row, {
    kind: 'work', id: '1', revision: '1', title_key: 'salt road', title_text: 'salt road memoir', author_ids: ['7', '8'], cover_ids: [5, 6]
  })
})

test('a redirect may omit the path of its location', () => {
  assert.deepEqual(parse_dump_line(build_redirect_line({ id: 1, location: 'OL2A' })).row.author_ids, ['2'])
})

test('each unusable line has its own skip reason', () => {
  for (const [line, expected_reason] of [
    [build_work_line({ id: 1, title: 'Salt', covers: [-1] }), 'work without a cover'],
    [build_work_line({ id: 1, title: '…' }), 'work without a title'],
    [build_work_line({ id: 1, title: 'Salt' }).slice(0, -5), 'invalid JSON'],
    [build_dump_line({ type: 'edition', key: '/books/OL1M' }), 'record that is not a work, an author or a redirect'],
    ['type,key,revision', 'not a dump line of five tab-separated columns']
  ]) assert.equal(parse_dump_line(line).skip_reason, expected_reason)
})

test('a dump record with fields of any type becomes a row or a skip', () => {
  const author_headers = ['author', 'redirect'].map((type) => ({ type, key: get_author_key(1) }))
  const header = fc.constantFrom({ type: 'work', key: '/works/OL1W', covers: [1] }, ...author_headers)
  const any_fields = build_any_fields(['title', 'subtitle', 'covers', 'authors', 'name', 'location'])
  assert_property(fc.property(header, any_fields, (header, fields) => {
    assert_row_or_skip(parse_dump_line(build_dump_line({ ...header, ...fields })))
  }), { run_count: 500 })
})

test('chunk boundaries and line endings do not change the results of a dump', () => {
  const titles = fc.array(fc.string({ unit: 'grapheme' }))
  const line_ends = fc.constantFrom('\n', '\r\n')
  return assert_property(fc.asyncProperty(titles, line_ends, fc.integer({ min: 1, max: 400 }), async (titles, line_end, chunk_length) => {
    const lines = titles.map((title, index) => build_work_line({ id: index + 1, title: `${title}\u2028` }))
    const results = await collect_results(read_dump_batches(split_text(lines.join(line_end), chunk_length)))
    assert.deepEqual(results, lines.map((line, index) => ({ ...parse_dump_line(line), position: index + 1 })))
  }), { run_count: 30 })
})

test('input without line breaks is refused at the line limit', async () => {
  await assert.rejects(collect_results(read_dump_batches(['x'.repeat(MAX_LINE_LENGTH), 'x'])), /a line exceeds/)
})

test('a recording’s title includes title_prefix and omits the version note, and its URLs use HTTPS', () => {
  const fields = {
    title: 'Salt Road (Version 2)', title_prefix: 'The ', coverart_jpg: ' http://images.test/a b.jpg', coverart_thumbnail: null
  }
  const { row } = parse_librivox_book(build_recording({ id: 1, ...fields }))
  assert.deepEqual([row.title, row.author, row.thumbnail_url], ['The Salt Road', 'Ada Winterbourne', 'https://images.test/a%20b.jpg'])
  assert.equal(parse_librivox_book(build_recording({ id: 1, title: 'Été, Version 3', title_prefix: "L'" })).row.title, "L'Été")
})

test('genres map to moods by id, for English recordings only', () => {
  const list_moods = (fields) => parse_librivox_book(build_recording({ id: 1, ...fields })).row.moods
  const genre_ids = [19, 98, 27, 22, 5, 3, 20]
  assert.deepEqual(list_moods({ genre_ids }), ['Classic', 'Adventure', 'Mystery', 'Romance', 'Thoughtful', 'Funny'])
  assert.deepEqual(list_moods({ genre_ids: [4] }), [])
  assert.deepEqual(list_moods({ genre_ids: [19], language: 'ENGLISH' }), ['Funny'])
  assert.deepEqual(list_moods({ genre_ids: [19], language: 'German' }), [])
})

test('a recording needs a web link and a cover', () => {
  for (const fields of [{ url_librivox: '' }, { url_librivox: 'file:///book' }, { coverart_jpg: null, coverart_thumbnail: undefined }]) {
    assert.match(parse_librivox_book(build_recording({ id: 1, ...fields })).skip_reason, /without a (link|cover)/)
  }
})

test('recordings with fields of any type stream in any chunks as JSON.parse reads them', () => {
  const field_lists = fc.array(build_any_fields(['title', 'title_prefix', 'language', 'authors', 'genres', 'coverart_jpg']))
  return assert_property(fc.asyncProperty(field_lists, fc.integer({ min: 1, max: 400 }), async (field_list, chunk_length) => {
    const text = JSON.stringify({ books: field_list.map((fields, id) => build_recording({ id, ...fields })) })
    const results = await collect_results(read_librivox_batches(split_text(text, chunk_length)))
    assert.deepEqual(results, JSON.parse(text).books.map((book, index) => ({ ...parse_librivox_book(book), position: index + 1 })))
    results.forEach(assert_row_or_skip)
  }), { run_count: 50 })
})

test('concatenated responses are read, and a response cut at any offset is refused', async () => {
  const text = JSON.stringify({ books: [build_recording({ id: 1 })] })
  assert.equal((await collect_results(read_librivox_batches([text, `${text}\n`, text]))).length, 3)
  for (let length = 1; length < text.length; length += 1) {
    await assert.rejects(collect_results(read_librivox_batches([text, text.slice(0, length)])), /invalid or truncated JSON/)
  }
})
