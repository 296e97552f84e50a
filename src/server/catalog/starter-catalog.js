// The titles that ship with the server. Titles, authors, links and cover addresses come from
// the catalog of the LibriVox volunteers; the selection and the moods are model-labelled.

import { readFile } from 'node:fs/promises'

import papaparse from 'papaparse'

import { normalize_author, normalize_title } from './search-text.js'

// Among equal matches, a starter title precedes every loaded book.
const STARTER_PRIORITY = 2_000_000

/** Resolves with rows of the `catalog_books` table. */
export const read_starter_books = async () => {
  const text = await readFile(new URL('starter-catalog.csv', import.meta.url), 'utf8')
  return papaparse.parse(text, { header: true, skipEmptyLines: true }).data.map(({ title, author, moods, link, cover_url }) => ({
    source: 'starter',
    priority: STARTER_PRIORITY,
    ...normalize_title({ title }),
    ...normalize_author(author),
    image_url: cover_url,
    thumbnail_url: cover_url,
    title,
    author,
    link,
    moods: moods.split('|')
  }))
}
