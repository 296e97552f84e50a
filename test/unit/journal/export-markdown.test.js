import assert from 'node:assert/strict'
import { test } from 'node:test'

import { export_journal } from '#app/journal/exports.js'
import { create_fake_clock } from '#test/fakes/clock.js'
import { capture_export, store_completion, store_note, store_rating } from '#test/support/journal.js'
import { build_book, open_memory_storage, store_book } from '#test/support/records.js'

process.env.TZ = 'UTC'

const capture_journal = (params) => capture_export(export_journal, { clock: create_fake_clock(), ...params })

test('the journal of one book has its details, ratings, and notes in book order', async () => {
  const storage = await open_memory_storage()
  const book = store_book({
    storage, series: 'Tidewater', seriesIndex: 0, year: 1999, status: 'finished', track_durations_ms: [600_000, 3_600_000]
  })
  store_book({ storage, title: 'Another Book' })
  store_completion({ storage, book })
  store_rating({ storage, book, stars: 4.5, review: 'First line\nsecond line' })
  store_note({ storage, book, text: 'Later', positionMs: 3_700_000 })
  store_note({ storage, book, text: 'Earlier', positionMs: 61_000 })
  store_note({ storage, book, note: 'For book club', positionMs: 600_000 })

  assert.deepEqual(await capture_journal({ storage, book_ids: [book.id] }), {
    file_name: 'flyleaf-journal-the-salt-road-2026-03-02.md',
    mime_type: 'text/markdown',
    text: [
      '# The Salt Road',
      '- **Author:** Ada Winterbourne\n- **Series:** Tidewater, book 0\n- **Year:** 1999\n- **Length:** 1 h 10 min\n' +
        '- **Status:** Finished\n- **Finished:** 1 Feb 2026',
      '## Ratings',
      '**4.5 stars** · 1 Feb 2026',
      'First line  \nsecond line',
      '## Quotes',
      '> Earlier\n>\n> — Chapter 1 · 1:01',
      '> Later\n>\n> — Chapter 2 · 1:01:40',
      '## Bookmarks',
      '- Chapter 2 · 10:00  \n  For book club\n'
    ].join('\n\n')
  })
})

test('the whole journal lists books by title, removed ones included, and can be empty', async () => {
  const storage = await open_memory_storage()
  assert.equal((await capture_journal({ storage })).text, '# Listening journal\n')
  for (const title of ['Volume 10', 'Volume 2']) store_book({ storage, title })
  store_rating({ storage, book: build_book({ title: 'Émile' }), bookId: null })
  assert.deepEqual(
    (await capture_journal({ storage })).text.match(/^#.*/gm),
    ['# Listening journal', '## Émile', '### Ratings', '## Volume 2', '## Volume 10']
  )
})

test('the listener’s text is never read as markup or as a path', async () => {
  const storage = await open_memory_storage()
  const book = store_book({ storage, title: '../M*A*S*H\n#1' })
  store_rating({ storage, book, review: '# One\n\n    - two\n\n3. <img src=x> ![a](b) &amp; R&D\n\n===' })
  const { file_name, text } = await capture_journal({ storage, book_ids: [book.id] })
  assert.equal(file_name, 'flyleaf-journal-m-a-s-h-1-2026-03-02.md')
  assert.equal(text.split('\n')[0], String.raw`# ../M\*A\*S\*H \#1`)
  assert.deepEqual(text.trim().split('\n\n').slice(-4), ['\\# One', '\\- two', String.raw`3\. \<img src=x\> !\[a\](b) \&amp; R&D`, '\\==='])
})
