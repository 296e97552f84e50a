// Shows a pairing code until the other device has used it or it expires.

import { useEffect, useEffectEvent, useState } from 'react'

import { get_user_message } from '#app/common/user-error.js'
import { Button } from '#app/components/common/button.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { ErrorText } from '#app/components/common/notice.jsx'
import { LoadingPlaceholder } from '#app/components/common/placeholder.jsx'
import { BarText, Text } from '#app/components/common/text.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { create_styles_hook } from '#app/hooks/use-styles.js'
import { useToast } from '#app/hooks/use-toast.js'
import { SPACE } from '#app/styles/metrics.js'
import { format_pairing_code } from '#app/sync/link-commands.js'

const PairingCode = ({ code }) => (
  <>
    <Text color='text_muted'>On your other device, turn on position sync in Settings and enter this code.</Text>
    <BarText selectable variant='strong' style={useStyles().code}>{format_pairing_code(code)}</BarText>
    <Text variant='secondary' color='text_muted'>It works once, within 10 minutes.</Text>
  </>
)

export const ShowCodeDialog = ({ on_dismiss }) => {
  const { sync } = useAppContext()
  const show_toast = useToast()
  const [attempt_index, set_attempt_index] = useState(0)
  const [{ code, error }, set_result] = useState({})

  const handle_link = useEffectEvent(() => {
    show_toast({ message: 'Devices linked' })
    on_dismiss()
  })

  useEffect(() => {
    const abort_controller = new AbortController()
    const { signal } = abort_controller
    const show_result = (result) => { if (!signal.aborted) set_result(result) }
    show_result({})
    sync.issue_pairing_code({ signal, on_code: (code) => show_result({ code }) })
      .then((is_linked) => { if (is_linked && !signal.aborted) handle_link() }, (error) => show_result({ error }))
    return () => abort_controller.abort()
  }, [sync, attempt_index])

  const actions = (
    <>
      <Button label='Close' on_press={on_dismiss} />
      {error && <Button label='Get a new code' variant='primary' on_press={() => set_attempt_index(attempt_index + 1)} />}
    </>
  )

  return (
    <Dialog title='Link another device' actions={actions} on_dismiss={on_dismiss}>
      {code && <PairingCode code={code} />}
      {error && <ErrorText message={get_user_message(error)} />}
      {!code && !error && <LoadingPlaceholder label='Getting a code' />}
    </Dialog>
  )
}

const useStyles = create_styles_hook((tokens) => ({
  code: {
    paddingVertical: SPACE.md,
    backgroundColor: tokens.background_inset,
    fontSize: 27,
    lineHeight: 34,
    letterSpacing: 1,
    textAlign: 'center'
  }
}))
