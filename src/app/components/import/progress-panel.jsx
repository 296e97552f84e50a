// The live display of an import: overall progress, and a row for each file.

import CheckIcon from 'lucide-react-native/icons/check'
import { useMemo, useState } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { format_bytes, format_integer, format_percent } from '#app/common/format.js'
import { get_slice_start } from '#app/common/ranges.js'
import { Button } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { ListDialog } from '#app/components/common/list-dialog.jsx'
import { PlayerTheme } from '#app/components/common/player-theme.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useImportField } from '#app/hooks/use-importer.js'
import { create_styles_hook, useTokens } from '#app/hooks/use-styles.js'
import { SPACE } from '#app/styles/metrics.js'

const VISIBLE_ROW_COUNT = 5

const Spinner = () => <ActivityIndicator aria-hidden size='small' color={useTokens().accent} />

const ProgressRow = ({ progress: { items, item_index, fraction }, index }) => {
  const styles = useStyles()
  const { name, size_bytes } = items[index]
  const is_current = index === item_index
  const color = is_current ? 'text' : 'text_muted'
  const size_text = size_bytes === null ? '' : format_bytes(size_bytes)
  const status = is_current ? 'in progress' : index < item_index ? 'done' : 'waiting'
  return (
    <View accessible role='group' aria-label={`${name}, ${status}`} style={styles.row}>
      <View style={styles.status}>
        {is_current ? <Spinner /> : index < item_index && <Icon icon={CheckIcon} size={16} color='success' />}
      </View>
      <Text variant='secondary' color={color} numberOfLines={1} ellipsizeMode='middle' style={styles.fill}>{name}</Text>
      <Text variant='secondary' color={color}>{is_current && fraction > 0 ? format_percent(fraction) : size_text}</Text>
    </View>
  )
}

const TransferProgress = ({ verb, progress }) => {
  const styles = useStyles()
  const [is_list_open, set_is_list_open] = useState(false)
  const { items, item_index, fraction } = progress

  // An item of unknown size weighs one byte, so that a list of them still advances.
  const offsets = useMemo(() => {
    const byte_offsets = [0]
    for (const { size_bytes } of items) byte_offsets.push(byte_offsets.at(-1) + (size_bytes || 1))
    return byte_offsets
  }, [items])
  const total_fraction = (offsets[item_index] * (1 - fraction) + offsets[item_index + 1] * fraction) / offsets.at(-1)
  const first_index = get_slice_start({ index: item_index, slice_length: VISIBLE_ROW_COUNT, item_count: items.length })

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text variant='label' color='text_muted'>{`${verb} ${format_integer(item_index + 1)} of ${format_integer(items.length)}`}</Text>
          <Text numberOfLines={1}>{items[item_index].directory_name ?? items[item_index].name}</Text>
        </View>
        <Text variant='display'>{format_percent(total_fraction)}</Text>
      </View>
      <ProgressBar label='Import progress' fraction={total_fraction} height={6} style={styles.bar} />
      {items.slice(first_index, first_index + VISIBLE_ROW_COUNT).map((item, offset) => (
        <ProgressRow key={offset} progress={progress} index={first_index + offset} />
      ))}
      {items.length > VISIBLE_ROW_COUNT && (
        <Button label={`Show all ${format_integer(items.length)}`} on_press={() => set_is_list_open(true)} style={styles.button} />
      )}
      {is_list_open && (
        <ListDialog
          title={verb}
          data={items}
          renderItem={({ index }) => <ProgressRow progress={progress} index={index} />}
          on_dismiss={() => set_is_list_open(false)}
        />
      )}
    </>
  )
}

const PanelContent = ({ phase }) => {
  const styles = useStyles()
  const progress = useImportField('progress')
  const status_text = phase === 'scanning' ? 'Looking for audiobooks…' : 'Reading chapters and covers…'
  return (
    <View style={styles.panel}>
      {progress === null
        ? <View style={styles.row}><Spinner /><Text role='status' style={styles.fill}>{status_text}</Text></View>
        : <TransferProgress verb={phase === 'saving' ? 'Adding' : 'Copying'} progress={progress} />}
    </View>
  )
}

export const ProgressPanel = ({ phase }) => <PlayerTheme><PanelContent phase={phase} /></PlayerTheme>

const useStyles = create_styles_hook((tokens) => ({
  panel: { padding: 12, borderWidth: 1, borderColor: tokens.border, backgroundColor: tokens.background },
  row: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  status: { width: 20, alignItems: 'center' },
  fill: { flex: 1 },
  bar: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
  button: { marginTop: SPACE.sm }
}))
