import { ChoiceChips } from '#app/components/common/choice-chips.jsx'
import { Section } from '#app/components/common/section.jsx'
import { useSettings } from '#app/hooks/use-settings.js'

const APPEARANCE_OPTIONS = [{ value: 'system', label: 'System' }, { value: 'light', label: 'Light' }, { value: 'dark', label: 'Dark' }]

export const AppearanceSettings = () => {
  const { settings, update_settings } = useSettings()
  return (
    <Section label='Appearance'>
      <ChoiceChips
        label='Appearance'
        options={APPEARANCE_OPTIONS}
        min_width={64}
        value={settings.appearance}
        on_change={(appearance) => update_settings({ appearance })}
      />
    </Section>
  )
}
