// Reads responses of the LibriVox API, `{"books":[…]}`: one to a file, or several concatenated.

import { JSONParser } from '@streamparser/json'
import { z } from 'zod'

import { normalize_author, normalize_title, split_words } from '#server/catalog/search-text.js'
import { MOODS, web_url_schema } from '#shared/catalog-api.js'

// Genre names repeat, so genres map by id. Genre 4, "Classics", is Greek and Latin antiquity and not this app's Classic.
const GENRE_IDS_BY_MOOD = {
  Classic: [20, 52, 53], // Literary Fiction; general fiction published before 1800, and from 1800 to 1900
  Adventure: [3, 23, 35], // Action & Adventure Fiction; Nautical & Marine Fiction; Westerns
  Mystery: [5, 22], // Crime & Mystery Fiction; Detective Fiction
  Romance: [27],
  Thoughtful: [98, 123, 124, 125, 126, 127], // Philosophy and its periods
  Funny: [19, 29, 89] // Humorous Fiction; Satire; Humor
}

// Distinguishes recordings of one book, as in "(version 2)" and ", Version 2".
const RECORDING_NOTE_PATTERN = /\s*[([](?:ver(?:sion|\.)? ?\d|dramatic reading)[^)\]]*[)\]]|(?:,| -)? version \d+\b/gi

const text_schema = z.string().max(2000).catch('').transform((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())

// Phones refuse images over plain HTTP, and the catalog's hosts all serve HTTPS.
const url_schema = text_schema.transform((url) => url.replace(/^http:/i, 'https:').replaceAll(' ', '%20')).pipe(web_url_schema).catch(null)

const book_schema = z.object({
  title: text_schema,
  title_prefix: text_schema,
  language: text_schema,
  url_librivox: url_schema,
  coverart_jpg: url_schema,
  coverart_thumbnail: url_schema,
  authors: z.array(z.object({ first_name: text_schema, last_name: text_schema })).catch([]),
  genres: z.array(z.object({ id: z.coerce.number() })).catch([])
})

const format_title = ({ title, title_prefix }) => {
  const prefix = title_prefix.endsWith("'") ? title_prefix : `${title_prefix} `
  return (title.startsWith(prefix) ? title : prefix + title).replace(RECORDING_NOTE_PATTERN, '').trim()
}

/** Discover is in English; recordings in other languages serve cover search only. */
const list_moods = ({ language, genres }) => split_words(language).every((word) => word === 'english')
  ? MOODS.filter((mood) => genres.some(({ id }) => GENRE_IDS_BY_MOOD[mood].includes(id)))
  : []

/** Returns `{ row }` for the staging table, or `{ skip_reason, is_malformed? }`. */
export const parse_librivox_book = (value) => {
  const { data: book, success } = book_schema.safeParse(value)
  if (!success) return { skip_reason: 'recording that is not a JSON object', is_malformed: true }
  // An unfinished project has no status field, only a missing link or cover.
  if (book.url_librivox === null) return { skip_reason: 'recording without a link' }
  const image_url = book.coverart_jpg ?? book.coverart_thumbnail
  if (image_url === null) return { skip_reason: 'recording without a cover (unfinished, or requested without coverart=1)' }
  const title = format_title(book)
  const normalized_title = normalize_title({ title })
  if (book.title === '' || normalized_title.title_key === '') return { skip_reason: 'recording without a title' }
  const author = book.authors.map(({ first_name, last_name }) => `${first_name} ${last_name}`.trim()).filter(Boolean).join(', ')
  return {
    row: {
      kind: 'recording',
      ...normalized_title,
      ...normalize_author(author),
      image_url,
      thumbnail_url: book.coverart_thumbnail ?? image_url,
      title,
      author,
      link: book.url_librivox,
      moods: list_moods(book)
    }
  }
}

/** Yields arrays of `parse_librivox_book` results, each with its 1-based index in the file as `position`. */
export async function * read_librivox_batches (text_chunks) {
  const parser = new JSONParser({ paths: ['$.books.*'], keepStack: false, separator: '' })
  const results = []
  let position = 0
  parser.onValue = ({ value }) => results.push({ ...parse_librivox_book(value), position: (position += 1) })
  parser.onError = (cause) => { throw new Error(`invalid or truncated JSON after ${position} books: ${cause.message}`, { cause }) }
  for await (const text of text_chunks) {
    parser.write(text)
    yield results.splice(0)
  }
  parser.end()
}
