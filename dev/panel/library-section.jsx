// The dev panel's section that fills the library with generated books and history.

import { useState } from 'react'

import { generate_library } from '#dev/large-library.js'

const LIBRARY_PRESETS = [
  { label: 'Add 40 books, 1 year', book_count: 40, week_count: 52 },
  { label: 'Add 5,000 books, 10 years', book_count: 5000, week_count: 522 }
]

export const LibrarySection = ({ get_device }) => {
  const [is_generating, set_is_generating] = useState(false)

  const add_books = ({ book_count, week_count }) => {
    set_is_generating(true)
    // Generation blocks the thread, so it starts after the disabled state is painted.
    requestAnimationFrame(() => setTimeout(() => {
      try {
        generate_library({ storage: get_device().context.storage, seed: Date.now(), book_count, week_count })
      } finally {
        set_is_generating(false)
      }
    }))
  }

  return (
    <fieldset disabled={is_generating}>
      <legend>Generated library</legend>
      {LIBRARY_PRESETS.map((preset) => <button key={preset.label} onClick={() => add_books(preset)}>{preset.label}</button>)}
      <p role='status'>{is_generating ? 'Generating…' : 'Books with notes, ratings and listening history, but no audio.'}</p>
    </fieldset>
  )
}
