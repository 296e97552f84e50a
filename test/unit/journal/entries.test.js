import assert from 'node:assert/strict'
import { test } from 'node:test'

import { create_entry_search, list_history_entries, list_note_entries } from '#app/journal/entries.js'
import { share_note } from '#app/journal/note-text.js'
import { store_completion, store_note, store_rating } from '#test/support/journal.js'
import { open_memory_storage, store_book } from '#test/support/records.js'

process.env.TZ = 'UTC'

test('History lists every listen and every rating, newest first, and joins a rating to a finish on the same day', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage })
  for (const finishedAt of ['2026-02-01T20:00:00.000Z', '2024-05-01T08:00:00.000Z']) store_completion({ storage, book, finishedAt })
  store_rating({ storage, book, stars: 3, ratedAt: '2024-05-02T08:00:00.000Z' })
  store_rating({ storage, book, stars: 4, ratedAt: '2026-02-01T20:05:00.000Z' })
  store_rating({ storage, book, stars: 5, ratedAt: '2026-02-01T21:00:00.000Z' })

  const entries = list_history_entries({
    completion_lists: storage.completions.list_records(),
    rating_lists: storage.ratings.list_records()
  })
  assert.deepEqual(
    entries.map((entry) => [entry.listen_number, entry.rating?.stars]),
    [[undefined, 5], [2, 4], [undefined, 3], [1, undefined]]
  )
})

test('note search covers text, title and author, without case, accents or word order', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage, title: 'Café Lune', author: 'Zoë Varga' })
  store_note({ storage, book, id: 'quote', text: 'The sea returns everything', createdAt: '2026-01-03T00:00:00.000Z' })
  store_note({ storage, book, id: 'plain', note: null, createdAt: '2026-01-02T00:00:00.000Z' })
  store_note({ storage, book: store_book({ storage }), id: 'other', note: 'At SEA', createdAt: '2026-01-01T00:00:00.000Z' })

  const entries = list_note_entries({ bookmark_lists: storage.bookmarks.list_records(), quote_lists: storage.quotes.list_records() })
  const search_entries = create_entry_search({ storage, entries })
  const results = [' ', 'sea', 'everything cafe', 'ZOE', 'null'].map((query) => search_entries(query).map((entry) => entry.id))
  assert.deepEqual(results, [['quote', 'plain', 'other'], ['quote', 'other'], ['quote'], ['quote', 'plain'], []])
})

test('a shared note names its book, its chapter where there are chapters, and its time', async () => {
  const storage = await open_memory_storage()
  const context = { storage, share_sheet: { share_text: ({ text }) => text } }
  const book = store_book({ storage, track_durations_ms: [60_000, 60_000] })
  const quote = store_note({ storage, book, text: 'Go on', positionMs: 60_000 })
  const bookmark = store_note({ storage, book: store_book({ storage, author: '' }), note: null, positionMs: 5000 })
  assert.equal(share_note({ ...context, kind: 'quote', note: quote }), '“Go on”\n— The Salt Road, Ada Winterbourne (Chapter 2 · 1:00)')
  assert.equal(share_note({ ...context, kind: 'bookmark', note: bookmark }), 'The Salt Road (0:05)')
})
