// Validates a JSON export as a whole, and names the cause when it cannot be restored.

import { format_integer } from '#app/common/format.js'
import { UserError } from '#app/common/user-error.js'

import { EXPORT_FORMAT, EXPORT_SCHEMA_VERSION, export_schema } from './export-json.js'

const BOOK_COLLECTIONS = ['tracks', 'chapters', 'positions', 'bookmarks', 'quotes']
const UNIQUE_FIELDS = { books: 'id', positions: 'bookId', bookmarks: 'id', quotes: 'id' }

const create_foreign_file_error = () => new UserError({
  code: 'foreign_export',
  message: 'This file is not a Flyleaf library export. Choose a file made with “Export library (JSON)”.'
})

const create_record_error = ({ path: [collection, index, field], problem }) => {
  const entry_name = index !== undefined && `entry ${format_integer(index + 1)}`
  const location = [field && `“${field}”`, entry_name, `“${collection}”`].filter(Boolean).join(' of ')
  return new UserError({ code: 'invalid_export', message: `This export is damaged: ${location} ${problem}.` })
}

const decode_text = (bytes) => {
  try {
    // With `stream`, a file that is cut inside a character fails as cut JSON and not as another encoding.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true })
  } catch (cause) {
    const message = 'This file is not UTF-8 text. Choose a file made with “Export library (JSON)”, or save it again as UTF-8.'
    throw new UserError({ code: 'export_not_utf8', message, cause })
  }
}

const parse_json = (text) => {
  try {
    return JSON.parse(text)
  } catch (cause) {
    if (!/^\s*(\{|$)/.test(text) && !text.includes(`"${EXPORT_FORMAT}"`)) throw create_foreign_file_error()
    const message = 'This file is incomplete or is not valid JSON. It may have been cut short or edited. Export the library again.'
    throw new UserError({ code: 'malformed_export', message, cause })
  }
}

const check_records = (library_export) => {
  for (const [collection, field] of Object.entries(UNIQUE_FIELDS)) {
    const values = new Set()
    library_export[collection].forEach((record, index) => {
      if (values.has(record[field])) {
        throw create_record_error({ path: [collection, index, field], problem: 'repeats that of an earlier entry' })
      }
      values.add(record[field])
    })
  }
  const untitled_index = library_export.books.findIndex((book) => book.title === '')
  if (untitled_index >= 0) throw create_record_error({ path: ['books', untitled_index, 'title'], problem: 'is empty' })
  const book_ids = new Set(library_export.books.map((book) => book.id))
  for (const collection of BOOK_COLLECTIONS) {
    const index = library_export[collection].findIndex((record) => !book_ids.has(record.bookId))
    if (index >= 0) throw create_record_error({ path: [collection, index], problem: 'belongs to a book that is not in the file' })
  }
}

/** Returns the validated document in `bytes`, or throws a `UserError`. */
export const parse_library_export = (bytes) => {
  const json = parse_json(decode_text(bytes))
  if (json?.format !== EXPORT_FORMAT) throw create_foreign_file_error()
  if (Number.isInteger(json.schemaVersion) && json.schemaVersion > EXPORT_SCHEMA_VERSION) {
    const message = 'This export was made by a newer version of Flyleaf. Update the app to restore it.'
    throw new UserError({ code: 'export_too_new', message })
  }
  const { data: library_export, error } = export_schema.safeParse(json)
  if (error) throw create_record_error({ path: error.issues[0].path, problem: 'is missing or not valid' })
  check_records(library_export)
  return library_export
}
