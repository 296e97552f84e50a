// The app's route patterns.

import { generatePath } from 'react-router-native'

export const ROUTES = {
  shelf: '/',
  journal: '/journal',
  discover: '/discover',
  settings: '/settings',
  storage: '/settings/storage',
  import: '/import',
  player: '/player',
  book_detail: '/books/:book_id',
  book_list: '/books/:book_id/lists/:list_name',
  edit_book: '/books/:book_id/edit',
  cover_search: '/books/:book_id/cover',
  rate_book: '/books/:book_id/rate'
}

export const TAB_PATHS = [ROUTES.shelf, ROUTES.journal, ROUTES.discover, ROUTES.settings]

/** Fills `book_id` into one of the book routes. */
export const get_book_path = (route, book_id) => generatePath(route, { book_id })
