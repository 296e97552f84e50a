// The export commands. Each passes one file to the share sheet.

import { format } from 'date-fns/format'

import { UserError } from '#app/common/user-error.js'
import { describe_corrupt_keys } from '#app/storage/describe-corruption.js'
import { fold_text } from '#shared/fold-text.js'

import { format_goodreads_csv, format_ratings_csv } from './export-csv.js'
import { build_library_export } from './export-json.js'
import { format_journal_markdown } from './export-markdown.js'
import { get_journal_book, list_journal_books } from './journal-books.js'

const MIME_TYPES = { json: 'application/json', csv: 'text/csv', md: 'text/markdown' }
const MAX_SUBJECT_LENGTH = 60
const EXPORTED_TABLE_NAMES = [
  'books', 'removed_books', 'tracks', 'chapters', 'pending_track_resize', 'positions',
  'bookmarks', 'quotes', 'ratings', 'completions', 'sessions', 'open_session'
]

const report_omissions = ({ storage, on_error, book_ids }) => {
  const keys = storage.list_corrupt_keys().filter((key) => {
    const [table_name, id] = key.split('/')
    return EXPORTED_TABLE_NAMES.includes(table_name) && (book_ids?.includes(id) ?? true)
  })
  if (keys.length === 0) return
  const message = `${describe_corrupt_keys({ storage, keys })} This export may be incomplete.`
  on_error(new UserError({ code: 'incomplete_export', message }))
}

/** The file name keeps only the ASCII letters and digits of `subject`, which every file system and recipient accepts. */
const share_export = async ({ share_sheet, clock, subject, extension, text, ...context }) => {
  const words = fold_text(subject).slice(0, MAX_SUBJECT_LENGTH).match(/[a-z0-9]+/g)
  const file_name = `${['flyleaf', ...words, format(clock.get_time_ms(), 'yyyy-MM-dd')].join('-')}.${extension}`
  const result = await share_sheet.share_file({ file_name, mime_type: MIME_TYPES[extension], text })
  // The share sheet would cover an earlier message.
  report_omissions(context)
  return result
}

export const export_library = (context) =>
  share_export({ ...context, subject: 'library', extension: 'json', text: `${JSON.stringify(build_library_export(context), null, 2)}\n` })

export const export_ratings = (context) =>
  share_export({ ...context, subject: 'ratings', extension: 'csv', text: format_ratings_csv(context) })

export const export_goodreads = (context) =>
  share_export({ ...context, subject: 'goodreads', extension: 'csv', text: format_goodreads_csv(context) })

/** Exports the books of `book_ids`, or without it every book in the journal. */
export const export_journal = (context) => {
  const { storage, book_ids } = context
  const books = book_ids?.map((book_id) => get_journal_book({ storage, book_id })) ?? list_journal_books({ storage })
  const subject = book_ids?.length === 1 ? `journal ${books[0].title}` : 'journal'
  return share_export({ ...context, subject, extension: 'md', text: format_journal_markdown({ storage, books }) })
}
