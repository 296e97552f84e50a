// Access to the playback controller from screens.

import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { useStore } from 'react-redux'

import { format_duration, format_position } from '#app/common/format.js'
import { find_chapter_index } from '#app/playback/timeline.js'

import { useAppContext } from './use-app-context.js'
import { useCommand } from './use-command.js'
import { useScreenActive } from './use-screen-active.js'
import { useRecord } from './use-storage.js'

/** Returns `select_value(state.playback)`, which must be a primitive or a field. A hidden screen is unsubscribed. */
export const usePlayback = (select_value) => {
  const store = useStore()
  const is_active = useScreenActive()
  const subscribe_store = useCallback((listener) => is_active ? store.subscribe(listener) : () => {}, [store, is_active])
  return useSyncExternalStore(subscribe_store, () => select_value(store.getState().playback))
}

/** Returns the controller's commands, each wrapped by `run_command`. */
export const usePlaybackCommands = () => {
  const { playback } = useAppContext()
  const run_command = useCommand()
  return useMemo(
    () => Object.fromEntries(Object.entries(playback).map(([name, command]) => [name, (params) => run_command(() => command(params))])),
    [playback, run_command]
  )
}

/** Returns the loaded book's `chapters`, the current `chapter_index`, and `chapter`, which is null without chapter navigation. */
export const useCurrentChapter = () => {
  const chapters = useRecord('chapters', usePlayback((state) => state.book_id))
  const chapter_index = usePlayback(({ position_ms }) => find_chapter_index({ chapters, position_ms }))
  return { chapters, chapter_index, chapter: chapters.length > 1 ? chapters[chapter_index] : null }
}

/** Returns the loaded Book record, or null. */
export const useLoadedBook = () => useRecord('books', usePlayback((state) => state.book_id))

/** Returns the listening time that remains in the loaded `book` at its speed, as text. */
export const useTimeLeft = (book) => usePlayback(({ position_ms, speed }) => (
  book.status === 'finished' ? 'Finished' : `${format_duration((book.durationMs - position_ms) / speed)} left`
))

/** Returns the text that describes the running sleep timer, or null. */
export const useSleepStatus = () => usePlayback(({ sleep_timer }) => sleep_timer && `Sleep in ${format_position(sleep_timer.remaining_ms)}`)
