// The screens that replace the app after a start-up or render failure.

import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy'
import PauseIcon from 'lucide-react-native/icons/pause'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { get_user_message } from '#app/common/user-error.js'
import { Button } from '#app/components/common/button.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'
import { useCommand } from '#app/hooks/use-command.js'
import { usePlayback, usePlaybackCommands } from '#app/hooks/use-playback.js'
import { export_library } from '#app/journal/exports.js'
import { SPACE } from '#app/styles/metrics.js'

import { Page } from './page.jsx'
import { Toast } from './toast.jsx'

const RecoveryPage = (props) => (
  <View role='main' style={StyleSheet.absoluteFill}>
    <Page title='Flyleaf'>
      <Placeholder icon={LifeBuoyIcon} {...props} />
    </Page>
  </View>
)

export const StartErrorScreen = ({ error, on_retry }) => (
  <RecoveryPage title='Your library could not be opened' message={get_user_message(error)}>
    <Button label='Try again' variant='primary' on_press={on_retry} />
  </RecoveryPage>
)

/** It offers the export, because an error on Shelf itself leaves no other way to it. */
export const RenderErrorScreen = ({ resetErrorBoundary }) => {
  const insets = useSafeAreaInsets()
  const run_command = useCommand()
  const { pause_playback } = usePlaybackCommands()
  const is_playing = usePlayback((state) => state.is_playing)
  const message = `Your books, positions and saved notes are safe.${is_playing ? ' Your book is still playing.' : ''}`
  return (
    <>
      <RecoveryPage title='This screen ran into a problem' message={message}>
        <Button label='Back to Shelf' variant='primary' on_press={resetErrorBoundary} />
        {is_playing && <Button label='Pause' icon={PauseIcon} on_press={pause_playback} />}
        <Button label='Export library (JSON)' on_press={() => run_command(export_library)} />
      </RecoveryPage>
      <Toast position_style={{ bottom: insets.bottom + SPACE.md }} />
    </>
  )
}
