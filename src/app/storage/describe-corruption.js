import { format_count } from '#app/common/format.js'

const MAX_NAMED_ITEM_COUNT = 3

// The other tables hold caches and markers.
const LABELS_BY_TABLE = {
  books: 'details',
  tracks: 'track list',
  chapters: 'chapters',
  positions: 'position',
  position_history: 'position history',
  bookmarks: 'bookmarks',
  quotes: 'quotes',
  ratings: 'ratings',
  completions: 'finish dates',
  sessions: 'listening time',
  open_session: 'listening time',
  removed_books: 'details of a removed book',
  settings: 'settings'
}

const describe_key = ({ storage, key }) => {
  const [table_name, id] = key.split('/')
  const label = LABELS_BY_TABLE[table_name] ?? 'app data'
  const book = storage.books.get(id)
  if (book !== null) return `${label} of “${book.title}”`
  return storage.books.has(id) ? `${label} of a book` : label
}

/** Returns the sentence that tells the listener what the corrupt records under `keys` held. */
export const describe_corrupt_keys = ({ storage, keys }) => {
  const names = new Set(keys.slice(0, MAX_NAMED_ITEM_COUNT).map((key) => describe_key({ storage, key })))
  const suffix = keys.length > MAX_NAMED_ITEM_COUNT ? ' and more' : ''
  return `Flyleaf could not read ${format_count(keys.length, 'saved item')}: ${[...names].join(', ')}${suffix}.`
}
