import { Page } from '#app/components/layout/page.jsx'
import { AboutSettings } from '#app/components/settings/about-settings.jsx'
import { AppearanceSettings } from '#app/components/settings/appearance-settings.jsx'
import { ExportSettings } from '#app/components/settings/export-settings.jsx'
import { PlaybackSettings } from '#app/components/settings/playback-settings.jsx'
import { StorageSettings } from '#app/components/settings/storage-settings.jsx'
import { SyncSettings } from '#app/components/settings/sync-settings.jsx'

export const SettingsPage = () => (
  <Page title='Settings'>
    <PlaybackSettings />
    <SyncSettings />
    <ExportSettings />
    <StorageSettings />
    <AppearanceSettings />
    <AboutSettings />
  </Page>
)
