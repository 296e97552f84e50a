// Saving and deleting notes. A note's `kind` is 'bookmark' or 'quote'.

import { v4 as create_uuid } from 'uuid'

import { get_timestamp } from '#app/common/clock.js'
import { format_integer } from '#app/common/format.js'
import { count_characters } from '#app/common/text-input.js'
import { UserError } from '#app/common/user-error.js'
import { require_book } from '#app/library/require-book.js'

const MAX_NOTE_CHARACTER_COUNT = 2000

const NOTE_KINDS = {
  bookmark: { table_name: 'bookmarks', text_field: 'note' },
  quote: { table_name: 'quotes', text_field: 'text' }
}

export const get_note_text = ({ kind, note }) => note?.[NOTE_KINDS[kind].text_field] ?? ''

/** Returns the message that says why `text` cannot be saved, or null. */
export const validate_note_text = ({ kind, text }) => {
  const character_count = count_characters(text.trim())
  if (kind === 'quote' && character_count === 0) return 'Enter the quote.'
  if (character_count <= MAX_NOTE_CHARACTER_COUNT) return null
  return `Use at most ${format_integer(MAX_NOTE_CHARACTER_COUNT)} characters. This has ${format_integer(character_count)}.`
}

/** Replaces the text of the note with `note_id`, or else adds a note at `position_ms`. Returns the stored record. */
export const save_note = ({ storage, clock, kind, book_id, note_id, position_ms, text }) => {
  const message = validate_note_text({ kind, text })
  if (message !== null) throw new UserError({ code: 'invalid_note', message })
  require_book({ storage, book_id })

  const { table_name, text_field } = NOTE_KINDS[kind]
  const notes = storage[table_name].get(book_id)
  const stored_note = notes.find(({ id }) => id === note_id)
  const base_fields = stored_note ?? { id: create_uuid(), bookId: book_id, positionMs: position_ms, createdAt: get_timestamp(clock) }
  const note = { ...base_fields, [text_field]: text.trim() || null }
  storage[table_name].set(book_id, stored_note ? notes.map((entry) => entry === stored_note ? note : entry) : [...notes, note])
  return note
}

export const delete_note = ({ storage, kind, book_id, note_id }) => {
  storage[NOTE_KINDS[kind].table_name].update(book_id, (notes) => notes.filter(({ id }) => id !== note_id))
}
