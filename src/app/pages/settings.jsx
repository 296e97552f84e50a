import { Page } from '#app/components/layout/page.jsx'
import { AboutSettings } from '#app/components/settings/about-settings.jsx'
import { AppearanceSettings } from '#app/components/settings/appearance-settings.jsx'

export const SettingsPage = () => (
  <Page title='Settings'>
    <AppearanceSettings />
    <AboutSettings />
  </Page>
)
