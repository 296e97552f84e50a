// The loaded book's position history.

import { StyleSheet, View } from 'react-native'

import { format_date_time, format_position } from '#app/common/format.js'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { BarText, Text } from '#app/components/common/text.jsx'
import { usePlaybackCommands } from '#app/hooks/use-playback.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { useWindowClass } from '#app/hooks/use-window-class.js'
import { find_chapter } from '#app/playback/timeline.js'
import { SPACE } from '#app/styles/metrics.js'

import { SheetList, SheetRow } from './sheet-list.jsx'

const REASON_LABELS = {
  play: 'Started playing',
  scrub: 'Before scrubbing',
  skip: 'Before a skip',
  chapter: 'Before a chapter jump',
  bookmark: 'Before playing a note',
  restart: 'Before restarting',
  finish: 'Before marking finished',
  sync: 'Replaced in a sync',
  restore: 'Replaced in a restore',
  sleepTimer: 'Sleep timer started'
}

const HistoryLine = ({ left_text, right_text, left_variant, right_variant, color }) => (
  <View style={styles.line}>
    <Text variant={left_variant} color={color} numberOfLines={1} style={styles.fill}>{left_text}</Text>
    <BarText variant={right_variant} color={color}>{right_text}</BarText>
  </View>
)

const HistoryRow = ({ entry, chapters, on_press }) => {
  const position_text = format_position(entry.positionMs)
  const reason_text = REASON_LABELS[entry.reason] ?? 'Before a jump'
  const date_text = format_date_time(entry.createdAt)
  const chapter = find_chapter({ chapters, position_ms: entry.positionMs })
  if (useWindowClass().is_stacked) {
    return (
      <SheetRow label={`${reason_text}, ${position_text}, ${date_text}`} on_press={on_press}>
        <View style={styles.fill}>
          <Text variant='secondary' numberOfLines={1}>{reason_text}</Text>
          <Text variant='strong'>{position_text}</Text>
          <Text variant='caption' color='text_muted' numberOfLines={1}>{date_text}</Text>
        </View>
      </SheetRow>
    )
  }
  return (
    <SheetRow label={[reason_text, position_text, chapter?.title, date_text].filter(Boolean).join(', ')} on_press={on_press}>
      <View style={styles.fill}>
        <HistoryLine left_text={reason_text} right_text={position_text} right_variant='strong' />
        <HistoryLine left_text={chapter?.title} right_text={date_text} left_variant='caption' right_variant='caption' color='text_muted' />
      </View>
    </SheetRow>
  )
}

export const HistorySheet = ({ book, on_dismiss }) => {
  const entries = useRecord('position_history', book.id)
  const chapters = useRecord('chapters', book.id)
  const { return_to_position } = usePlaybackCommands()

  const render_list = (close_sheet) => {
    const select_entry = (entry) => {
      return_to_position({ book_id: book.id, position_ms: entry.positionMs })
      close_sheet()
    }
    return (
      <SheetList
        items={entries}
        render_row={(entry) => <HistoryRow entry={entry} chapters={chapters} on_press={() => select_entry(entry)} />}
      />
    )
  }

  const render_placeholder = () => (
    <View style={styles.placeholder}>
      <Placeholder title='Nothing here yet' message='Each time you press Play or jump, Flyleaf notes where you were, so you can go back.' />
    </View>
  )

  return <Sheet title='Position history' on_dismiss={on_dismiss}>{entries.length > 0 ? render_list : render_placeholder}</Sheet>
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
  placeholder: { paddingHorizontal: SPACE.md }
})
