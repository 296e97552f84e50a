// The speed picker. A change applies at once, so the listener hears it while choosing.

import MinusIcon from 'lucide-react-native/icons/minus'
import PlusIcon from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'

import { format_speed } from '#app/common/format.js'
import { Button, ButtonRow } from '#app/components/common/button.jsx'
import { ChoiceChips } from '#app/components/common/choice-chips.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { SelectField } from '#app/components/common/select-field.jsx'
import { useLoadedBook, usePlayback, usePlaybackCommands, useTimeLeft } from '#app/hooks/use-playback.js'
import { MAX_SPEED_TENTHS, MIN_SPEED_TENTHS, SPEEDS_TENTHS } from '#app/playback/limits.js'

const SPEED_OPTIONS = SPEEDS_TENTHS.map((value) => ({ value, label: format_speed(value / 10) }))
const PRESET_OPTIONS = [1, 1.2, 1.5, 2].map((value) => ({ value, label: format_speed(value) }))

export const SpeedField = ({ value, on_change, ...props }) => (
  <SelectField {...props} options={SPEED_OPTIONS} value={Math.round(value * 10)} on_change={(tenths) => on_change(tenths / 10)} />
)

export const SpeedDialog = ({ on_dismiss }) => {
  const book = useLoadedBook()
  const speed = usePlayback((state) => state.speed)
  const commands = usePlaybackCommands()
  const set_speed = (next_speed) => commands.set_speed({ speed: next_speed })

  const actions = (
    <>
      <Button label='Use default' is_disabled={book.speed === null} on_press={() => set_speed(null)} />
      <Button label='Done' variant='primary' on_press={on_dismiss} />
    </>
  )

  return (
    <Dialog title='Speed' actions={actions} on_dismiss={on_dismiss}>
      <SpeedField label='Speed for this book' description={useTimeLeft(book)} value={speed} on_change={set_speed} />
      <ButtonRow>
        <Button
          label='Slower'
          icon={MinusIcon}
          is_disabled={speed <= MIN_SPEED_TENTHS / 10}
          on_press={() => set_speed(speed - 0.1)}
          style={styles.step}
        />
        <Button
          label='Faster'
          icon={PlusIcon}
          is_disabled={speed >= MAX_SPEED_TENTHS / 10}
          on_press={() => set_speed(speed + 0.1)}
          style={styles.step}
        />
      </ButtonRow>
      <ChoiceChips label='Common speeds' options={PRESET_OPTIONS} min_width={36} value={speed} on_change={set_speed} />
    </Dialog>
  )
}

const styles = StyleSheet.create({ step: { flexGrow: 1 } })
