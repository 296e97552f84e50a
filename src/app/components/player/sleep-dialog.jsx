// Starts, extends or cancels the sleep timer. Choosing a length starts it.

import { Button } from '#app/components/common/button.jsx'
import { ChoiceChips } from '#app/components/common/choice-chips.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { useCurrentChapter, usePlaybackCommands, useSleepStatus } from '#app/hooks/use-playback.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { END_OF_CHAPTER, SLEEP_DURATIONS_MIN } from '#app/playback/limits.js'

const DURATION_OPTIONS = SLEEP_DURATIONS_MIN.map((value) => ({ value, label: `${value} min` }))

export const SleepDialog = ({ on_dismiss }) => {
  const { start_sleep_timer, extend_sleep_timer, cancel_sleep_timer } = usePlaybackCommands()
  const { sleepChoice } = useRecord('player')
  const status = useSleepStatus()
  const options = [...DURATION_OPTIONS, { value: END_OF_CHAPTER, label: useCurrentChapter().chapter ? 'End of chapter' : 'End of book' }]

  const start_timer = (choice) => start_sleep_timer({ choice }).then(on_dismiss)

  const actions = status === null
    ? (
      <>
        <Button label='Cancel' on_press={on_dismiss} />
        <Button label='Start' variant='primary' on_press={() => start_timer(sleepChoice)} />
      </>
      )
    : (
      <>
        <Button label='Turn off' on_press={() => cancel_sleep_timer().then(on_dismiss)} />
        <Button label='+5 min' on_press={extend_sleep_timer} />
        <Button label='Done' variant='primary' on_press={on_dismiss} />
      </>
      )

  return (
    <Dialog title='Sleep timer' message={status ?? 'Playback fades out and pauses.'} actions={actions} on_dismiss={on_dismiss}>
      <ChoiceChips label='Length' options={options} min_width={78} value={sleepChoice} on_change={start_timer} />
    </Dialog>
  )
}
