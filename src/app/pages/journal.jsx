// The Journal tab. A segment mounts when it is first selected and then stays mounted.

import ShareIcon from 'lucide-react-native/icons/share'
import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'

import { ActionMenu } from '#app/components/common/action-menu.jsx'
import { IconButton } from '#app/components/common/button.jsx'
import { Segments } from '#app/components/common/segments.jsx'
import { HistorySegment } from '#app/components/journal/history-segment.jsx'
import { NotesSegment } from '#app/components/journal/notes-segment.jsx'
import { StatisticsSegment } from '#app/components/journal/statistics-segment.jsx'
import { Layer } from '#app/components/layout/layer.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useExportActions } from '#app/hooks/use-export-actions.js'
import { usePageLayout } from '#app/hooks/use-page-layout.js'
import { ScreenActiveContext, useScreenActive } from '#app/hooks/use-screen-active.js'

const SEGMENTS = [
  { value: 'history', label: 'History', element: <HistorySegment /> },
  { value: 'statistics', label: 'Statistics', element: <StatisticsSegment /> },
  { value: 'notes', label: 'Notes', element: <NotesSegment /> }
]

const ExportButton = () => {
  const { export_actions, busy_label } = useExportActions()
  const [is_menu_open, set_is_menu_open] = useState(false)
  return (
    <>
      <IconButton icon={ShareIcon} label='Export' is_disabled={busy_label !== null} on_press={() => set_is_menu_open(true)} />
      {is_menu_open && <ActionMenu title='Export' items={export_actions} on_dismiss={() => set_is_menu_open(false)} />}
    </>
  )
}

export const JournalPage = () => {
  const is_active = useScreenActive()
  const [selected_value, set_selected_value] = useState(SEGMENTS[0].value)
  const [visited_values, set_visited_values] = useState([selected_value])

  const select_segment = (value) => {
    Keyboard.dismiss()
    set_selected_value(value)
    if (!visited_values.includes(value)) set_visited_values([...visited_values, value])
  }

  return (
    <Page title='Journal' actions={<ExportButton />} is_scrollable={false}>
      <View style={usePageLayout().margin_style}>
        <Segments label='Journal sections' options={SEGMENTS} value={selected_value} on_change={select_segment} />
      </View>
      <View style={styles.segments}>
        {SEGMENTS.filter(({ value }) => visited_values.includes(value)).map(({ value, element }) => (
          <Layer key={value} role='tabpanel' is_visible={value === selected_value}>
            <ScreenActiveContext value={is_active && value === selected_value}>{element}</ScreenActiveContext>
          </Layer>
        ))}
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  segments: { flex: 1 }
})
