import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen'
import { useMemo } from 'react'

import { useRecords } from '#app/hooks/use-storage.js'
import { list_history_entries } from '#app/journal/entries.js'

import { EntryList } from './entry-list.jsx'
import { HistoryRow } from './history-row.jsx'

const PLACEHOLDER = {
  icon: NotebookPenIcon,
  title: 'No history yet',
  message: 'Every book that you finish or rate is written here, and stays after its audio is gone.'
}

export const HistorySegment = () => {
  const completion_lists = useRecords('completions')
  const rating_lists = useRecords('ratings')
  const entries = useMemo(() => list_history_entries({ completion_lists, rating_lists }), [completion_lists, rating_lists])
  return <EntryList entries={entries} Row={HistoryRow} search_label='Search history' placeholder={PLACEHOLDER} />
}
