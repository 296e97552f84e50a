import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { gzipSync } from 'node:zlib'

import pg from 'pg'

import { load_catalog } from '#server/catalog/loader/load-catalog.js'
import { create_postgres_stores } from '#server/postgres-stores.js'
import { wait_until } from '#test/contracts/run-contract.js'
import { build_author_line, build_recording, build_redirect_line, build_work_line, list_cover_ids } from '#test/support/catalog-files.js'
import { create_test_database, query_database } from '#test/support/database.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const SCRIPT_PATH = fileURLToPath(new URL('../../../cli/load-catalog.js', import.meta.url))

const input_directory = await create_scratch_directory({ after })
const { database_url, drop_database } = await create_test_database()
const { stores: { catalog_store }, prepare_database, close_stores } = create_postgres_stores({ database_url })
await prepare_database()

after(async () => {
  await close_stores()
  await drop_database()
})

const write_inputs = (contents) => Promise.all(contents.map(async (content, index) => {
  const path = join(input_directory, `input-${index}`)
  await writeFile(path, Array.isArray(content) ? content.join('\n') : content)
  return path
}))

const load_contents = async (...contents) => load_catalog({ database_url, paths: await write_inputs(contents) })

const run_script = (paths) =>
  promisify(execFile)(process.execPath, [SCRIPT_PATH, ...paths], { env: { ...process.env, DATABASE_URL: database_url } })

const search_cover_ids = async (text) => list_cover_ids(await catalog_store.search_covers({ text }))

const build_salt_road_line = (id, fields) => build_work_line({ id, title: 'The Salt Road', ...fields })

test('works find their authors through redirect chains, in any file order, and a redirect loop leaves a work without one', async () => {
  const works = [[1], [2], [5], [99, 7]].map((author_ids, index) => build_salt_road_line(index + 1, { author_ids }))
  const authors = [[1, 'Ada Winterbourne'], [4, 'Éloïse Müller'], [7, 'Ivo Brandt']].map(([id, name]) => build_author_line({ id, name }))
  const redirects = [[2, 3], [3, 4], [5, 6], [6, 5]].map(([id, target_id]) => build_redirect_line({ id, target_id }))
  const results = await load_contents(gzipSync(works.join('\n')), redirects, `\ufeff${authors.join('\r\n\r\n')}\r\n`)
  assert.deepEqual(results, [{ source_name: 'openlibrary', book_count: 4, authorless_count: 1 }])
  for (const [author, expected_id] of [['Winterbourne, Ada', 1], ['Eloise Muller', 2], ['Ivo Brandt', 4]]) {
    assert.equal((await search_cover_ids(`Salt Road ${author}`))[0], expected_id)
  }
})

test('works, authors and redirects also find each other when each is loaded in a run of its own, in any order', async () => {
  for (const [index, order] of [[0, 1, 2], [2, 1, 0]].entries()) {
    const [id, name] = [20 + index, ['Mira Voss', 'Odile Quennell'][index]]
    const lines = [
      build_salt_road_line(id, { author_ids: [id + 10] }),
      build_redirect_line({ id: id + 10, target_id: id }),
      build_author_line({ id, name })
    ]
    for (const line_index of order) await load_contents(lines[line_index])
    assert.deepEqual(await search_cover_ids(name), [id])
  }
})

test('the latest revision of a repeated key wins', async () => {
  await load_contents([
    build_salt_road_line(1, { revision: 2, covers: [20], author_ids: [1] }), build_salt_road_line(1),
    build_author_line({ id: 1, name: 'Ivo Brandt', revision: 2 }), build_redirect_line({ id: 1, target_id: 1 })
  ])
  assert.deepEqual(await search_cover_ids('Ivo Brandt'), [20])
})

test('among many works of one title, the author or else the priority selects the first result', async () => {
  const ids = Array.from({ length: 300 }, (_, index) => index + 1)
  await load_contents(
    ids.map((id) => build_work_line({ id, title: 'Poems', author_ids: [id], revision: id === 150 ? 40 : 1 })),
    ids.map((id) => build_author_line({ id, name: `Ivo Brandt${id}` }))
  )
  assert.equal((await search_cover_ids('Poems'))[0], 150)
  assert.equal((await search_cover_ids('Poems (Brandt277)'))[0], 277)
})

test('recordings follow the starter titles once each, and replace only their own source', async () => {
  await load_contents(build_salt_road_line(1))
  const list_funny_titles = async () => {
    const pages = await Promise.all([1, 2, 3, 4].map((page) => catalog_store.list_suggestions({ mood: 'Funny', page })))
    return pages.flat().map(({ title }) => title)
  }
  const starter_titles = await list_funny_titles()
  const books = [
    { id: 1, title: 'Geese \\N "Ganders"' },
    { id: 2, title: 'Geese \\N "Ganders" (version 2)' },
    { id: 3, title: 'Emma (version 9)', authors: [{ first_name: 'Jane', last_name: 'Austen' }] }
  ].map((fields) => build_recording({ ...fields, genre_ids: [19] }))
  await load_contents(JSON.stringify({ books }))
  // A restart of the server keeps loaded books.
  await prepare_database()

  assert.deepEqual(await list_funny_titles(), [...starter_titles, 'Geese \\N "Ganders"'])
  assert.deepEqual(await search_cover_ids('Geese Winterbourne'), ['https://images.test/1.jpg', 'https://images.test/2.jpg'])
  assert.deepEqual(await search_cover_ids('Salt Road'), [1])
})

test('a bad file is named with its cause, and the previous catalog stays', async () => {
  await load_contents(build_salt_road_line(1))
  const line = build_salt_road_line(2)
  for (const [content, expected_message] of [
    ['', /input-1: the file holds no records/],
    [gzipSync(''), /input-1: the file holds no records/],
    [gzipSync(line).subarray(0, -12), /input-1: the gzip data is truncated/],
    ['<html>\n<title>Not found</title>', /input-1: 2 of 2 records are malformed/],
    ['{"error":"Audiobooks could not be found"}', /input-1: the file holds no records/],
    ['{"books":[{"id":"1"},', /input-1: invalid or truncated JSON/]
  ]) await assert.rejects(load_contents(line, content), expected_message)
  await assert.rejects(load_contents(build_salt_road_line(2, { covers: [] })), /Every record was skipped/)
  await assert.rejects(load_catalog({ database_url, paths: [join(input_directory, 'absent')] }), /absent: no such file/)
  await assert.rejects(load_catalog({ database_url, paths: [input_directory] }), /found a directory/)
  assert.deepEqual(await search_cover_ids('Salt Road'), [1])
})

test('every search during a load sees either the old or the new catalog', async () => {
  await load_contents(build_salt_road_line(1))
  const answers = new Set()
  const search_until_replaced = async () => {
    while (!answers.has('2')) answers.add(String(await search_cover_ids('Salt Road')))
  }
  await Promise.all([search_until_replaced(), search_until_replaced(), load_contents(build_salt_road_line(2))])
  assert.deepEqual([...answers], ['1', '2'])
})

test('a load builds exactly the indexes of the schema, so the exchange builds none under its lock', async () => {
  await load_contents(build_salt_road_line(1))
  const list_indexes = (table) =>
    query_database({ database_url, text: 'SELECT indexname FROM pg_indexes WHERE tablename = $1', values: [table] })
  const indexes = await list_indexes('catalog_books_openlibrary')
  assert.equal(indexes.length, (await list_indexes('catalog_books')).length)
  for (const { indexname } of indexes) assert.match(indexname, /_next_/)
})

test('a waiting load blocks no search, excludes a second load, and changes nothing when it is killed', async (test_context) => {
  await load_contents(build_salt_road_line(1))
  const reader = new pg.Client(database_url)
  await reader.connect()
  test_context.after(() => reader.end())
  await reader.query('BEGIN; SELECT count(*) FROM catalog_books')

  const load = run_script(await write_inputs([build_salt_road_line(2)]))
  test_context.after(() => load.child.kill())
  await Promise.race([load, new Promise((resolve) => load.child.stderr.on('data', (text) => { if (text.includes('Waiting')) resolve() }))])
  assert.deepEqual(await search_cover_ids('Salt Road'), [1])
  await assert.rejects(load_contents(build_salt_road_line(3)), /Another catalog load is running/)

  load.child.kill('SIGKILL')
  await assert.rejects(load, { signal: 'SIGKILL' })
  await reader.query('COMMIT')
  assert.deepEqual(await search_cover_ids('Salt Road'), [1])
  await wait_until(() => load_contents(build_salt_road_line(3)).catch(() => false))
  assert.deepEqual(await search_cover_ids('Salt Road'), [3])
})

test('the command shows progress, reports skipped lines, and fails with a message', async () => {
  const lines = [build_salt_road_line(1), '', build_salt_road_line(2, { covers: [] }), build_salt_road_line(3).slice(0, -1)]
  const { stdout, stderr } = await run_script(await write_inputs([lines]))
  assert.match(stderr, /Reading input-0: 100%/)
  assert.deepEqual(stdout.trim().split('\n'), [
    'input-0: 3 read, 2 skipped',
    '  kept 1: work',
    '  skipped 1: work without a cover; first at record 3',
    '  skipped 1: invalid JSON; first at record 4',
    'Replaced openlibrary: 1 books, 1 without a known author'
  ])
  await assert.rejects(run_script(await write_inputs([''])), { code: 1, stderr: /Nothing was loaded.*input-0: the file holds no records/ })
})
