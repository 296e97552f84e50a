import { useEffect, useMemo } from 'react'

import { filter_books, precompute_keys, sort_books } from '#app/library/shelf-query.js'

import { useAppContext } from './use-app-context.js'
import { usePlayback } from './use-playback.js'
import { useScreenActive } from './use-screen-active.js'
import { useRecords, useTableValue } from './use-storage.js'

// After the first rows have painted, and in slices short enough not to delay a touch.
const PRECOMPUTE_DELAY_MS = 200
const PRECOMPUTE_SLICE_SIZE = 100

const usePrecomputedKeys = ({ storage, book_count }) => {
  const is_active = useScreenActive()

  useEffect(() => {
    if (!is_active) return
    const run_slice = (start_index) => {
      const end_index = start_index + PRECOMPUTE_SLICE_SIZE
      precompute_keys({ storage, books: storage.books.list_records().slice(start_index, end_index) })
      if (end_index < book_count) timeout_id = setTimeout(run_slice, 0, end_index)
    }
    let timeout_id = setTimeout(run_slice, PRECOMPUTE_DELAY_MS, 0)
    return () => clearTimeout(timeout_id)
  }, [storage, book_count, is_active])
}

/** Returns all `sorted_books`, and the `visible_books` among them that match `filter` and `query`. */
export const useShelfBooks = ({ sort, filter, query }) => {
  const { storage } = useAppContext()
  const books = useRecords('books')
  usePrecomputedKeys({ storage, book_count: books.length })
  const is_playing = usePlayback((state) => state.is_playing)
  // Constant during playback, so that a checkpoint neither sorts the shelf nor moves a book under the finger.
  const positions_revision = useTableValue('positions', (table) => sort === 'progress' && !is_playing ? table.get_revision() : null)

  // eslint-disable-next-line react-hooks/exhaustive-deps -- `sort_books` reads the positions table through `storage`.
  const sorted_books = useMemo(() => sort_books({ storage, books, sort }), [storage, books, sort, positions_revision])
  const visible_books = useMemo(() => filter_books({ books: sorted_books, filter, query }), [sorted_books, filter, query])
  return { sorted_books, visible_books }
}
