// The files that could not be imported, each with its reason.

import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { format_count, format_integer } from '#app/common/format.js'
import { Button } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { ListDialog } from '#app/components/common/list-dialog.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { SPACE } from '#app/styles/metrics.js'

const VISIBLE_ROW_COUNT = 4
const TITLE = 'Could not import'

const ErrorRow = ({ row: { file_name, directory, message, other_file_count }, role }) => (
  <View accessible role={role} style={styles.row}>
    <Icon icon={TriangleAlertIcon} size={20} color='error' />
    <View style={styles.text}>
      <Text numberOfLines={3}>{other_file_count === 0 ? file_name : `${file_name} and ${format_integer(other_file_count)} more`}</Text>
      {directory.length > 0 && (
        <Text variant='secondary' color='text_muted' numberOfLines={2}>{`In ${directory.slice(-3).join(' › ')}`}</Text>
      )}
      <Text variant='secondary' color='error'>{message}</Text>
    </View>
  </View>
)

const render_row = ({ item }) => <ErrorRow row={item} />

export const ErrorList = ({ error_rows }) => {
  const [is_list_open, set_is_list_open] = useState(false)
  return (
    <Section label={TITLE} count={error_rows.length > 1 ? format_integer(error_rows.length) : undefined}>
      {error_rows.slice(-VISIBLE_ROW_COUNT).map((row) => <ErrorRow key={row.id} row={row} role='alert' />)}
      {error_rows.length > VISIBLE_ROW_COUNT && (
        <Button label={`Show all ${format_count(error_rows.length, 'problem')}`} on_press={() => set_is_list_open(true)} />
      )}
      {is_list_open && (
        <ListDialog title={TITLE} data={error_rows} renderItem={render_row} on_dismiss={() => set_is_list_open(false)} />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: SPACE.sm },
  text: { flex: 1 }
})
