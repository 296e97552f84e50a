import QuoteIcon from 'lucide-react-native/icons/quote'
import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { NoteRow } from '#app/components/notes/note-row.jsx'
import { useRecords } from '#app/hooks/use-storage.js'
import { list_note_entries } from '#app/journal/entries.js'
import { SPACE } from '#app/styles/metrics.js'

import { BookLink } from './book-link.jsx'
import { EntryList } from './entry-list.jsx'

const PLACEHOLDER = {
  icon: QuoteIcon,
  title: 'No notes yet',
  message: 'Add a bookmark or a quote while you listen. They are all collected here, ready to search and play.'
}

const NoteEntryRow = memo(function NoteEntryRow ({ entry, previous_entry }) {
  return (
    <View>
      {entry.book_id !== previous_entry?.book_id && <BookLink book_id={entry.book_id} style={styles.book} />}
      <Divider />
      <NoteRow kind={entry.kind} note={entry.note} />
    </View>
  )
})

export const NotesSegment = () => {
  const bookmark_lists = useRecords('bookmarks')
  const quote_lists = useRecords('quotes')
  const entries = useMemo(() => list_note_entries({ bookmark_lists, quote_lists }), [bookmark_lists, quote_lists])
  return <EntryList entries={entries} Row={NoteEntryRow} search_label='Search notes' placeholder={PLACEHOLDER} />
}

const styles = StyleSheet.create({
  book: { marginTop: SPACE.md, marginBottom: SPACE.sm }
})
