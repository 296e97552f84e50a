import { Divider } from 'react-native-paper'

import { Section } from '#app/components/common/section.jsx'
import { SelectField } from '#app/components/common/select-field.jsx'
import { SpeedField } from '#app/components/player/speed-dialog.jsx'
import { useSettings } from '#app/hooks/use-settings.js'
import { SKIP_INTERVALS_SEC } from '#app/playback/limits.js'

const SKIP_OPTIONS = SKIP_INTERVALS_SEC.map((value) => ({ value, label: `${value} s` }))

export const PlaybackSettings = () => {
  const { settings, update_settings } = useSettings()
  const bind_setting = (name) => ({ value: settings[name], on_change: (value) => update_settings({ [name]: value }) })
  return (
    <Section label='Playback'>
      <SpeedField label='Default speed' description='For books without a speed of their own' {...bind_setting('defaultSpeed')} />
      <Divider />
      <SelectField label='Skip back' options={SKIP_OPTIONS} {...bind_setting('skipBackSec')} />
      <Divider />
      <SelectField label='Skip forward' options={SKIP_OPTIONS} {...bind_setting('skipForwardSec')} />
    </Section>
  )
}
