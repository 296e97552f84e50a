// Builders of journal records, and devices that export and restore.

import { randomUUID } from 'node:crypto'
import { fileURLToPath } from 'node:url'

import { export_library } from '#app/journal/exports.js'
import { parse_library_export } from '#app/journal/parse-export.js'
import { restore_library } from '#app/journal/restore.js'

import { start_player } from './playback.js'

export const VERSION_1_EXPORT_PATH = fileURLToPath(new URL('../fixtures/formats/library-export-v1.json', import.meta.url))

const DEFAULT_TIMESTAMP = '2026-02-01T12:00:00.000Z'

const append_record = ({ table, book, fields }) =>
  table.update(book.id, (records) => [...records, { id: randomUUID(), bookId: book.id, ...fields }]).at(-1)

const describe_book = (book) => ({ originalBookId: book.id, bookTitle: book.title, bookAuthor: book.author })

export const store_rating = ({ storage, book, ...fields }) => append_record({
  table: storage.ratings,
  book,
  fields: { ...describe_book(book), stars: 4, review: null, ratedAt: DEFAULT_TIMESTAMP, removed: fields.bookId === null, ...fields }
})

export const store_completion = ({ storage, book, ...fields }) =>
  append_record({ table: storage.completions, book, fields: { ...describe_book(book), finishedAt: DEFAULT_TIMESTAMP, ...fields } })

/** Stores a quote when `fields` has `text`, and otherwise a bookmark. */
export const store_note = ({ storage, book, ...fields }) =>
  append_record({
    table: 'text' in fields ? storage.quotes : storage.bookmarks,
    book,
    fields: { positionMs: 0, createdAt: DEFAULT_TIMESTAMP, ...fields }
  })

/** `start` and `end` are anything that `Date` accepts. */
export const build_session = ({ start, end, ...fields }) => ({
  id: randomUUID(),
  bookId: 'book',
  startedAt: new Date(start).toISOString(),
  endedAt: new Date(end).toISOString(),
  listenedMs: new Date(end) - new Date(start),
  speed: 1,
  ...fields
})

/** Resolves with a `start_player` result whose library is empty. */
export const start_empty_device = async () => {
  const { book_id, ...device } = await start_player()
  for (const name of ['books', 'tracks', 'chapters']) device.storage[name].remove(book_id)
  return device
}

/** Runs an export command, and resolves with the file that it passes to the share sheet. */
export const capture_export = (run_export, context) => run_export({ ...context, share_sheet: { share_file: async (file) => file } })

export const export_json_text = async (device) => (await capture_export(export_library, device)).text

export const parse_json_text = (text) => parse_library_export(Buffer.from(text))

export const restore_json_text = ({ device, text }) => restore_library({ ...device, library_export: parse_json_text(text) })
