import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { format_goodreads_csv, format_ratings_csv } from '#app/journal/export-csv.js'
import { store_completion, store_rating } from '#test/support/journal.js'
import { assert_property } from '#test/support/property.js'
import { build_book, open_memory_storage, store_book } from '#test/support/records.js'

process.env.TZ = 'America/Los_Angeles'

/** Reads by the grammar of RFC 4180, independently of the library that wrote `text`. Returns one object per row. */
const parse_strict_csv = (text) => {
  assert.equal(text[0], '\ufeff')
  const matches = [...text.slice(1).matchAll(/(?:"((?:[^"]|"")*)"|([^",\r\n]*))(,|\r\n)/gy)]
  assert.equal(matches.map(([match]) => match).join(''), text.slice(1))
  const lines = [[]]
  for (const [, quoted_cell, bare_cell, separator] of matches) {
    lines.at(-1).push(quoted_cell?.replaceAll('""', '"') ?? bare_cell)
    if (separator !== ',') lines.push([])
  }
  const [columns, ...rows] = lines.slice(0, -1)
  for (const row of rows) assert.equal(row.length, columns.length)
  return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])))
}

const export_text_cells = async (text) => {
  const storage = await open_memory_storage()
  store_rating({ storage, book: store_book({ storage, title: text, author: text }), review: text })
  const [{ title, author, review }] = parse_strict_csv(format_ratings_csv({ storage }))
  return [title, author, review, parse_strict_csv(format_goodreads_csv({ storage }))[0].Title]
}

test('an empty library exports only the header', async () => {
  const storage = await open_memory_storage()
  assert.equal(format_ratings_csv({ storage }), '\ufefftitle,author,stars,review,rated_at,removed\r\n')
  assert.match(format_goodreads_csv({ storage }), /^\ufeffBook Id,Title,Author,(.+?,){19}Owned Copies\r\n$/)
})

test('the ratings CSV has every rating, oldest first, removed books included', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage })
  store_rating({ storage, book, stars: 3, ratedAt: '2026-01-01T00:00:00.000Z' })
  store_rating({ storage, book, stars: 4.5, review: 'Slow, then "wow"', ratedAt: '2026-03-01T00:00:00.000Z' })
  store_rating({ storage, book: build_book({ title: '灯台守', author: '' }), bookId: null, stars: 0.5, ratedAt: '2026-02-01T00:00:00.000Z' })
  assert.deepEqual(format_ratings_csv({ storage }).split('\r\n').slice(1), [
    'The Salt Road,Ada Winterbourne,3,,2026-01-01T00:00:00.000Z,false',
    '灯台守,,0.5,,2026-02-01T00:00:00.000Z,true',
    'The Salt Road,Ada Winterbourne,4.5,"Slow, then ""wow""",2026-03-01T00:00:00.000Z,false',
    ''
  ])
})

test('cells round-trip with quotes, commas, line breaks and any script', async () => {
  const unit = fc.oneof(
    fc.constantFrom('"', ',', '\n', '\r', '\r\n', ' ', ';', '=', '\ufeff'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  )
  await assert_property(fc.asyncProperty(fc.constantFrom('"', ',', 'ح', ' a', '\na'), fc.string({ unit }), async (prefix, suffix) => {
    assert.deepEqual(await export_text_cells(prefix + suffix), Array(4).fill(prefix + suffix))
  }))
})

test('a cell that a spreadsheet would run as a formula stays text', async () => {
  for (const text of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '  =1', '=1+1\nsecond line', '＝1+1', '="a","b"']) {
    assert.deepEqual(await export_text_cells(text), Array(4).fill(`'${text}`))
  }
})

test('the Goodreads CSV has one row per book, with whole stars, local dates and a shelf', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage, title: 'A', status: 'inProgress' })
  for (const finishedAt of ['2025-06-01T12:00:00.000Z', '2026-03-01T02:00:00.000Z']) store_completion({ storage, book, finishedAt })
  store_rating({ storage, book, stars: 2 })
  store_rating({ storage, book, stars: 4.5, review: 'I <3 it\n\nTruly' })
  store_book({ storage, title: 'B', status: 'inProgress' })
  store_book({ storage, title: 'C' })
  store_rating({ storage, book: build_book({ title: 'D' }), bookId: null, stars: 0.5 })

  const columns = ['Title', 'My Rating', 'Date Read', 'Date Added', 'Exclusive Shelf', 'Read Count', 'My Review', 'Private Notes']
  assert.deepEqual(parse_strict_csv(format_goodreads_csv({ storage })).map((row) => columns.map((column) => row[column])), [
    ['A', '5', '2026/02/28', '2025/12/31', 'read', '2', 'I &lt;3 it<br/><br/>Truly', 'Rated 4.5 stars in Flyleaf'],
    ['B', '0', '', '2025/12/31', 'currently-reading', '0', '', ''],
    ['C', '0', '', '2025/12/31', 'to-read', '0', '', ''],
    ['D', '1', '', '2026/02/01', 'read', '1', '', 'Rated 0.5 stars in Flyleaf']
  ])
})
