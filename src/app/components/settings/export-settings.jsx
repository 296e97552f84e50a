import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore'
import { Fragment, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { Divider } from 'react-native-paper'

import { get_user_message } from '#app/common/user-error.js'
import { Button } from '#app/components/common/button.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { RestoreDialog } from '#app/components/journal/restore-dialog.jsx'
import { useAppContext } from '#app/hooks/use-app-context.js'
import { useExportActions } from '#app/hooks/use-export-actions.js'
import { useTokens } from '#app/hooks/use-styles.js'
import { pick_library_export } from '#app/journal/pick-export.js'

const ActionRow = ({ label, is_busy, ...props }) => {
  const { accent } = useTokens()
  return (
    <ListRow
      {...props}
      title={label}
      aria-busy={is_busy}
      is_disabled={is_busy}
      trailing={is_busy && <ActivityIndicator aria-hidden color={accent} />}
    />
  )
}

const RestoreRow = () => {
  const context = useAppContext()
  const [{ is_reading = false, library_export, error }, set_state] = useState({})
  const close_dialog = () => set_state({})

  const pick_export = () => {
    set_state({ is_reading: true })
    pick_library_export(context).then((library_export) => set_state({ library_export }), (error) => set_state({ error }))
  }

  return (
    <>
      <ActionRow
        label='Restore from export'
        description='Adds what a JSON export has and this device lacks'
        icon={ArchiveRestoreIcon}
        is_busy={is_reading}
        on_press={pick_export}
      />
      {library_export && <RestoreDialog library_export={library_export} on_dismiss={close_dialog} />}
      {error && (
        <Dialog
          title='This file cannot be restored'
          message={`${get_user_message(error)}\n\nNothing has been changed.`}
          actions={<Button label='Close' on_press={close_dialog} />}
          on_dismiss={close_dialog}
        />
      )}
    </>
  )
}

export const ExportSettings = () => {
  const { export_actions, busy_label } = useExportActions()
  return (
    <Section label='Export'>
      {export_actions.map((action) => (
        <Fragment key={action.label}>
          <ActionRow {...action} is_busy={action.label === busy_label} />
          <Divider />
        </Fragment>
      ))}
      <RestoreRow />
    </Section>
  )
}
