// A failed catalog request, with the action that resolves it. `error` is `{ code, message }`.

import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert'
import ServerIcon from 'lucide-react-native/icons/server'
import WifiOffIcon from 'lucide-react-native/icons/wifi-off'

import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { Placeholder } from '#app/components/common/placeholder.jsx'

const get_error_icon = ({ code }) => ({ offline: WifiOffIcon, no_server_address: ServerIcon })[code] ?? CloudAlertIcon

const ResolveButton = ({ error, variant, on_retry, on_open_settings, settings_label = 'Open Settings' }) => {
  if (error.code === 'no_server_address') return <Button label={settings_label} variant={variant} on_press={on_open_settings} />
  return <Button label='Try again' variant={variant} on_press={on_retry} />
}

/** Replaces the results. */
export const FailurePlaceholder = ({ error, title, offline_message, ...handlers }) => {
  const text_props = error.code === 'offline' ? { title: error.message, message: offline_message } : { title, message: error.message }
  return (
    <Placeholder icon={get_error_icon(error)} {...text_props}>
      <ResolveButton error={error} variant='primary' {...handlers} />
    </Placeholder>
  )
}

/** Precedes cached results. Offline it has no button, because reconnecting retries. */
export const FailureNotice = ({ error, cache_message, ...handlers }) => (
  <Notice icon={get_error_icon(error)} message={`${error.code === 'offline' ? 'You are offline.' : error.message} ${cache_message}`}>
    {error.code !== 'offline' && <ResolveButton error={error} {...handlers} />}
  </Notice>
)
