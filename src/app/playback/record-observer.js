// Keeps the speed and the lock screen consistent with the loaded book's records and the settings.

import { format_author } from '#app/common/format.js'

import { get_book_speed } from './limits.js'
import { find_chapter, locate_position } from './timeline.js'

const describe_now_playing = ({ storage, book, position_ms }) => {
  const chapter = find_chapter({ chapters: storage.chapters.get(book.id), position_ms })
  return {
    track_index: locate_position({ tracks: storage.tracks.get(book.id), position_ms }).track_index,
    // Lock screens show two lines, the title and the artist.
    title: chapter?.title ?? book.title,
    artist: chapter === null ? format_author(book.author) : [book.title, book.author].filter(Boolean).join(' · '),
    album: book.title,
    artwork_path: book.coverPath
  }
}

export const observe_records = ({ storage, get_state, set_state, subscribe, transport }) => {
  const { engine } = transport

  const update_engine_options = () => {
    const { book_id, position_ms, speed } = get_state()
    const book = storage.books.get(book_id)
    if (book === null || !engine.has_queue()) return
    const { skipBackSec, skipForwardSec } = storage.settings.get()
    const skip_intervals = { back_sec: skipBackSec, forward_sec: skipForwardSec }
    engine.set_options({ speed, skip_intervals, now_playing: describe_now_playing({ storage, book, position_ms }) })
  }

  const handle_record_change = () => {
    const book = storage.books.get(get_state().book_id)
    if (!book?.hasAudio) {
      engine.release_queue()
      transport.pause_playback()
    }
    if (book === null) return transport.load_book(null)
    const speed = get_book_speed({ book, settings: storage.settings.get() })
    if (speed !== get_state().speed) engine.flush_progress()
    set_state({ speed })
    update_engine_options()
  }

  let observed_book_id = null
  subscribe(({ book_id }) => {
    if (book_id === observed_book_id) return update_engine_options()
    observed_book_id = book_id
    handle_record_change()
  })
  storage.books.subscribe((book_id) => { if (book_id === observed_book_id) handle_record_change() })
  storage.settings.subscribe(handle_record_change)
}
