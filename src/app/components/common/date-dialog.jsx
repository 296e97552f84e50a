// A calendar for choosing today or an earlier day, in local time.

import { addMonths } from 'date-fns/addMonths'
import { clamp } from 'date-fns/clamp'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { getISODay } from 'date-fns/getISODay'
import { isSameMonth } from 'date-fns/isSameMonth'
import { setDate } from 'date-fns/setDate'
import { startOfDay } from 'date-fns/startOfDay'
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left'
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right'
import ChevronsLeftIcon from 'lucide-react-native/icons/chevrons-left'
import ChevronsRightIcon from 'lucide-react-native/icons/chevrons-right'
import { useState } from 'react'
import { View } from 'react-native'

import { useAppContext } from '#app/hooks/use-app-context.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { IconButton } from './button.jsx'
import { ConfirmDialog } from './dialog.jsx'
import { BarText } from './text.jsx'
import { Touchable } from './touchable.jsx'

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su']
// Always six rows, so that the step buttons stay under the finger from month to month.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5]
const MIN_DATE = new Date(1900, 0, 1)

const MonthGrid = ({ date, max_date, on_change }) => {
  const styles = useStyles()
  const leading_cell_count = getISODay(setDate(date, 1)) - 1

  const render_cell = (cell_index) => {
    const day = cell_index - leading_cell_count + 1
    if (day < 1 || day > getDaysInMonth(date)) return <View key={day} style={styles.cell} />
    const cell_date = setDate(date, day)
    const is_selected = day === date.getDate()
    return (
      <Touchable
        key={day}
        role='radio'
        label={format(cell_date, 'd MMMM yyyy')}
        aria-checked={is_selected}
        is_disabled={startOfDay(cell_date) > max_date}
        on_press={() => on_change(cell_date)}
        style={[styles.cell, is_selected && styles.selected]}
      >
        <BarText variant={is_selected ? 'strong' : 'body'} color={is_selected ? 'on_accent' : 'text'}>{day}</BarText>
      </Touchable>
    )
  }

  return (
    <View role='radiogroup' aria-label='Day'>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_LABELS.map((label) => <BarText key={label} variant='label' color='text_muted' style={styles.label}>{label}</BarText>)}
      </View>
      {WEEK_INDEXES.map((week_index) => (
        <View key={week_index} style={styles.row}>{WEEKDAY_LABELS.map((_, day_index) => render_cell(week_index * 7 + day_index))}</View>
      ))}
    </View>
  )
}

/** `value` is a timestamp, by default now. `on_save` receives the chosen day at the time of day of `value`, never later than now. */
export const DateDialog = ({ title, value, on_save, on_dismiss }) => {
  const styles = useStyles()
  const now = new Date(useAppContext().clock.get_time_ms())
  const clamp_date = (candidate) => clamp(candidate, { start: MIN_DATE, end: now })
  const [date, set_date] = useState(() => clamp_date(value ?? now))
  const select_date = (candidate) => set_date(clamp_date(candidate))

  const get_step_props = (month_count) => ({
    is_disabled: isSameMonth(date, month_count > 0 ? now : MIN_DATE),
    on_press: () => select_date(addMonths(date, month_count))
  })

  return (
    <ConfirmDialog title={title} confirm_label='Save' on_confirm={() => on_save(date.toISOString())} on_dismiss={on_dismiss}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <IconButton icon={ChevronsLeftIcon} label='Previous year' {...get_step_props(-12)} />
          <IconButton icon={ChevronLeftIcon} label='Previous month' {...get_step_props(-1)} />
          <BarText aria-live='polite' variant='strong' style={styles.label}>{format(date, 'MMM yyyy')}</BarText>
          <IconButton icon={ChevronRightIcon} label='Next month' {...get_step_props(1)} />
          <IconButton icon={ChevronsRightIcon} label='Next year' {...get_step_props(12)} />
        </View>
        <MonthGrid date={date} max_date={now} on_change={select_date} />
      </View>
    </ConfirmDialog>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  // Seven touch targets need the dialog's padding too on a small phone.
  calendar: { marginHorizontal: -SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: SPACE.xs, textAlign: 'center' },
  cell: { flex: 1, height: TOUCH_TARGET_PT, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: tokens.accent }
}))
