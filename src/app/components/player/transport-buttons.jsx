// Play, pause, skips and chapter steps.

import PauseIcon from 'lucide-react-native/icons/pause'
import PlayIcon from 'lucide-react-native/icons/play'
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw'
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw'
import SkipBackIcon from 'lucide-react-native/icons/skip-back'
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward'
import { View } from 'react-native'

import { IconButton } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useCurrentChapter, usePlayback, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'

export const PlayButton = ({ size, style }) => {
  const styles = useStyles()
  const is_playing = usePlayback((state) => state.is_playing)
  const { toggle_playback } = usePlaybackCommands()
  const size_style = { width: size, height: size, borderRadius: size / 2 }
  return (
    <Touchable
      borderless
      label={is_playing ? 'Pause' : 'Play'}
      on_press={toggle_playback}
      style={[styles.centered, styles.play_button, size_style, style]}
    >
      <Icon icon={is_playing ? PauseIcon : PlayIcon} size={size * 0.4} color='on_accent' is_filled />
    </Touchable>
  )
}

export const SkipButton = ({ is_forward = false, size }) => {
  const styles = useStyles()
  const { skipBackSec, skipForwardSec } = useRecord('settings')
  const { skip_back, skip_forward } = usePlaybackCommands()
  const interval_sec = is_forward ? skipForwardSec : skipBackSec
  return (
    <Touchable
      label={`Skip ${is_forward ? 'forward' : 'back'} ${interval_sec} seconds`}
      on_press={is_forward ? skip_forward : skip_back}
      style={[styles.centered, { width: size, height: size }]}
    >
      <Icon icon={is_forward ? RotateCwIcon : RotateCcwIcon} size={size - 8} />
      <Text variant='caption' allowFontScaling={false} style={[styles.interval, { fontSize: size / 4 }]}>{interval_sec}</Text>
    </Touchable>
  )
}

export const TransportButtons = ({ is_compact }) => {
  const styles = useStyles()
  const { chapters, chapter_index, chapter } = useCurrentChapter()
  const { step_chapter } = usePlaybackCommands()
  const is_last_chapter = chapter_index === chapters.length - 1
  return (
    <View style={[styles.row, chapter === null && styles.short_row]}>
      {chapter && <IconButton icon={SkipBackIcon} size={26} label='Previous chapter' on_press={() => step_chapter({ direction: -1 })} />}
      <SkipButton size={56} />
      <PlayButton size={is_compact ? 64 : 78} style={styles.glow} />
      <SkipButton is_forward size={56} />
      {chapter && (
        <IconButton
          icon={SkipForwardIcon}
          size={26}
          label='Next chapter'
          is_disabled={is_last_chapter}
          on_press={() => step_chapter({ direction: 1 })}
        />
      )}
    </View>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  short_row: { justifyContent: 'space-evenly' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  play_button: { backgroundColor: tokens.accent },
  glow: { boxShadow: `0 0 20px ${tokens.glow}` },
  interval: { position: 'absolute' }
}))
