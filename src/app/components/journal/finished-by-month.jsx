// Books finished in each month of one year: a block per book.

import { format } from 'date-fns/format'
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import { useMemo, useState } from 'react'
import { View } from 'react-native'

import { sum_by } from '#app/common/collections.js'
import { format_count, format_integer } from '#app/common/format.js'
import { IconButton } from '#app/components/common/button.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useRecords } from '#app/hooks/use-storage.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { count_completions_by_month } from '#app/journal/statistics.js'

const MIN_COLUMN_COUNT = 10
// More blocks than this would be too narrow to count, so each month becomes one bar.
const MAX_COLUMN_COUNT = 16

const MonthRow = ({ date, count, max_count }) => {
  const styles = useStyles()
  const column_count = Math.max(MIN_COLUMN_COUNT, max_count)
  const block_count = column_count > MAX_COLUMN_COUNT ? Math.sign(count) : count
  const width = `${100 * count / column_count / block_count}%`
  return (
    <View accessible role='group' aria-label={`${format(date, 'MMMM yyyy')}: ${format_count(count, 'book')}`} style={styles.month}>
      <Text variant='secondary' color='text_muted'>{format(date, 'MMM')}</Text>
      <View style={styles.blocks}>
        {Array.from({ length: block_count }, (_, index) => <View key={index} style={[styles.block, { width }]} />)}
      </View>
      <Text variant='secondary' color={count === 0 ? 'text_muted' : 'text'}>
        {format_integer(count).padStart(format_integer(max_count).length)}
      </Text>
    </View>
  )
}

export const FinishedByMonth = ({ today }) => {
  const styles = useStyles()
  const completion_lists = useRecords('completions')
  const [selected_year, set_selected_year] = useState(null)
  const counts_by_year = useMemo(() => count_completions_by_month({ completion_lists, today }), [completion_lists, today])
  const years = [...counts_by_year.keys()].sort((left, right) => left - right)
  // A new year without a finished book yet opens on the last year that has one.
  const default_year = years.findLast((candidate) => candidate <= today.getFullYear() && counts_by_year.get(candidate).some(Boolean))
  const year = counts_by_year.has(selected_year) ? selected_year : default_year ?? today.getFullYear()
  const counts = counts_by_year.get(year)

  const get_step_props = (target_year) => ({ is_disabled: target_year === undefined, on_press: () => set_selected_year(target_year) })

  return (
    <Section label='Finished by month'>
      <View style={styles.header}>
        <IconButton icon={ChevronLeftIcon} label='Previous year' {...get_step_props(years.findLast((candidate) => candidate < year))} />
        <Text aria-live='polite' variant='strong' style={styles.year}>{`${year} · ${format_count(sum_by(counts, Number), 'book')}`}</Text>
        <IconButton icon={ChevronRightIcon} label='Next year' {...get_step_props(years.find((candidate) => candidate > year))} />
      </View>
      {counts.map((count, month) => <MonthRow key={month} date={new Date(year, month)} count={count} max_count={Math.max(...counts)} />)}
    </Section>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  year: { flex: 1, textAlign: 'center' },
  month: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 3 },
  blocks: { flex: 1, flexDirection: 'row' },
  block: { height: 14, borderRightWidth: 3, borderColor: tokens.background, backgroundColor: tokens.control_border }
}))
