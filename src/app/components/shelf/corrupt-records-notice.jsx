// Names the corrupt records on Shelf until the listener hides the notice. A record is validated on
// its first read, so one that another screen reads is also announced there.

import { useEffect, useEffectEvent, useSyncExternalStore } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Notice } from '#app/components/common/notice.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useCommand } from '#app/hooks/use-command.js'
import { useScreenActive } from '#app/hooks/use-screen-active.js'
import { useRecord } from '#app/hooks/use-storage.js'
import { useToast } from '#app/hooks/use-toast.js'
import { describe_corrupt_keys } from '#app/storage/describe-corruption.js'
import { SPACE } from '#app/styles/metrics.js'

const ADVICE = 'What could be recovered is shown, and nothing was deleted. If you have an export, restore it in Settings.'

export const CorruptRecordsNotice = () => {
  const { storage } = useAppContext()
  const run_command = useCommand()
  const show_toast = useToast()
  const is_active = useScreenActive()
  const dismissed_keys = useRecord('dismissed_corrupt_keys')
  const corrupt_keys = useSyncExternalStore(storage.subscribe_corrupt_keys, storage.list_corrupt_keys)
  const keys = corrupt_keys.filter((key) => !dismissed_keys.includes(key))

  const announce_key = useEffectEvent((key) => {
    if (is_active || dismissed_keys.includes(key)) return
    show_toast({ message: `${describe_corrupt_keys({ storage, keys: [key] })} Nothing was deleted.`, is_error: true })
  })
  useEffect(() => storage.subscribe_corrupt_keys((key) => announce_key(key)), [storage])

  const dismiss_notice = () => run_command(() => storage.dismissed_corrupt_keys.set([...dismissed_keys, ...keys]))

  return keys.length > 0 && (
    <Notice is_error message={`${describe_corrupt_keys({ storage, keys })} ${ADVICE}`} style={styles.notice}>
      <Button label='Hide this notice' on_press={dismiss_notice} />
    </Notice>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.sm }
})
