// One entry of History: a finish, a rating, or both. The first entry of a month carries its heading.

import { format } from 'date-fns/format'
import { isSameMonth } from 'date-fns/isSameMonth'
import CalendarIcon from 'lucide-react-native/icons/calendar'
import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { format_date } from '#app/common/format.js'
import { Stars } from '#app/components/book/star-rating.jsx'
import { IconButton } from '#app/components/common/button.jsx'
import { DateDialog } from '#app/components/common/date-dialog.jsx'
import { ExpandableText } from '#app/components/common/expandable-text.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { useToast } from '#app/hooks/use-toast.js'
import { set_completion_date } from '#app/journal/completions.js'
import { SPACE } from '#app/styles/metrics.js'

import { BOOK_LINK_INDENT_PT, BookLink } from './book-link.jsx'

const FinishDateButton = ({ completion }) => {
  const run_command = useCommand()
  const show_toast = useToast()
  const [is_editing, set_is_editing] = useState(false)

  const save_date = async (finished_at) => {
    const { is_ok } = await run_command(set_completion_date, {
      book_id: completion.originalBookId,
      completion_id: completion.id,
      finished_at
    })
    if (!is_ok) return
    set_is_editing(false)
    // The entry can move out of view.
    show_toast({ message: `Finish date set to ${format_date(finished_at)}` })
  }

  return (
    <>
      <IconButton
        icon={CalendarIcon}
        size={18}
        color='text_muted'
        label={`Edit finish date of ${completion.bookTitle}`}
        on_press={() => set_is_editing(true)}
      />
      {is_editing && (
        <DateDialog title='Finish date' value={completion.finishedAt} on_save={save_date} on_dismiss={() => set_is_editing(false)} />
      )}
    </>
  )
}

export const HistoryRow = memo(function HistoryRow ({
  entry: { book_id, timestamp, completion, listen_number, rating, text }, previous_entry
}) {
  const is_first_of_month = previous_entry === undefined || !isSameMonth(timestamp, previous_entry.timestamp)
  const event_label = completion === undefined ? 'Rated' : listen_number > 1 ? 'Finished again' : 'Finished'
  return (
    <View>
      {is_first_of_month && (
        <Text role='heading' aria-level={2} variant='display' style={styles.month}>{format(timestamp, 'MMMM yyyy')}</Text>
      )}
      <Divider />
      <View style={styles.header}>
        <BookLink book_id={book_id} style={styles.link} />
        {completion && <FinishDateButton completion={completion} />}
      </View>
      <View style={styles.body}>
        <View style={styles.event}>
          <Text variant='secondary' color='text_muted'>{`${event_label} ${format_date(timestamp)}`}</Text>
          {rating && <Stars value={rating.stars} size={14} />}
        </View>
        {Boolean(text) && <ExpandableText variant='secondary' text={text} />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  month: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  header: { flexDirection: 'row', paddingTop: 12 },
  link: { flex: 1 },
  body: { gap: SPACE.sm, paddingLeft: BOOK_LINK_INDENT_PT, paddingBottom: 12 },
  event: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 }
})
