// A book's progress, and the buttons that play it.

import PauseIcon from 'lucide-react-native/icons/pause'
import PlayIcon from 'lucide-react-native/icons/play'
import PlusIcon from 'lucide-react-native/icons/plus'
import VolumeOffIcon from 'lucide-react-native/icons/volume-off'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { format_date, format_percent, format_position, format_speed } from '#app/common/format.js'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useBookProgress } from '#app/hooks/use-book-progress.js'
import { usePlayback, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { format_progress, NO_AUDIO_LABEL } from '#app/library/progress-display.js'
import { ROUTES } from '#app/routes.js'
import { SPACE } from '#app/styles/metrics.js'

const describe_status = ({ book, position_ms, speed }) => {
  if (book.status === 'finished') return book.finishedAt === null ? 'Finished' : `Finished ${format_date(book.finishedAt)}`
  if (position_ms === 0) return 'Not started'
  return `${format_progress({ book, position_ms, speed })}${speed === 1 ? '' : ` at ${format_speed(speed)}`}`
}

const PlayButtons = ({ book, position_ms }) => {
  const navigate = useNavigate()
  const commands = usePlaybackCommands()
  const is_playing = usePlayback((state) => state.book_id === book.id && state.is_playing)
  const can_resume = position_ms > 0 && book.status !== 'finished'

  const start_playback = async (playback_command) => {
    if ((await playback_command({ book_id: book.id })).is_ok) navigate(ROUTES.player)
  }

  const play_label = can_resume ? `Resume at ${format_position(position_ms)}` : 'Play'
  const primary_props = is_playing
    ? { label: 'Pause', icon: PauseIcon, on_press: commands.pause_playback }
    : { label: play_label, icon: PlayIcon, on_press: () => start_playback(commands.play_book) }

  return (
    <ButtonRow>
      <Button {...primary_props} variant='primary' is_icon_filled style={styles.primary_button} />
      {position_ms > 0 && <Button label='Restart' on_press={() => start_playback(commands.restart_book)} style={styles.button} />}
    </ButtonRow>
  )
}

export const ListeningControls = ({ book }) => {
  const navigate = useNavigate()
  const { position_ms, speed, fraction } = useBookProgress(book)
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar label='Progress' fraction={fraction} />
        <View style={styles.progress_labels}>
          <Text variant='secondary' color='text_muted'>{format_percent(fraction)}</Text>
          <Text variant='secondary' color='text_muted'>{describe_status({ book, position_ms, speed })}</Text>
        </View>
      </View>
      {book.hasAudio && <PlayButtons book={book} position_ms={position_ms} />}
      {!book.hasAudio && (
        <Notice icon={VolumeOffIcon} message={NO_AUDIO_LABEL}>
          <Button label='Add audio' icon={PlusIcon} variant='primary' on_press={() => navigate(ROUTES.import)} style={styles.button} />
        </Notice>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.xs },
  progress_labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  primary_button: { flexGrow: 4, paddingHorizontal: SPACE.xs },
  button: { flexGrow: 1, paddingHorizontal: SPACE.sm }
})
