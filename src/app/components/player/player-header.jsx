import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import ClockArrowRightIcon from 'lucide-react-native/icons/clock-arrow-right'
import HistoryIcon from 'lucide-react-native/icons/history'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/button.jsx'
import { ScopeHeading } from '#app/components/common/focus-scope.jsx'
import { useDialog } from '#app/hooks/use-dialog.js'
import { usePlayback } from '#app/hooks/use-playback.js'
import { BAR_MAX_FONT_SCALE, SPACE, TOUCH_TARGET_PT } from '#app/styles/metrics.js'

import { GoToTimeDialog } from './go-to-time-dialog.jsx'
import { HistorySheet } from './history-sheet.jsx'

export const PlayerHeader = ({ book }) => {
  const navigate = useNavigate()
  const is_loading = usePlayback((state) => state.is_loading)
  const { dialog, open_dialog } = useDialog()
  return (
    <View style={styles.header}>
      <View style={styles.side}><IconButton icon={ChevronDownIcon} label='Close player' on_press={() => navigate(-1)} /></View>
      <ScopeHeading aria-level={1} variant='label' color='text_muted' maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.title}>
        {is_loading ? 'Loading…' : 'Now playing'}
      </ScopeHeading>
      <View style={styles.side}>
        {book && <IconButton icon={ClockArrowRightIcon} label='Go to time' on_press={() => open_dialog(GoToTimeDialog, { book })} />}
        {book && <IconButton icon={HistoryIcon} label='Position history' on_press={() => open_dialog(HistorySheet, { book })} />}
      </View>
      {book && dialog}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  side: { width: 2 * TOUCH_TARGET_PT, flexDirection: 'row' },
  title: { flex: 1, textAlign: 'center' }
})
