// A draft's tracks in playing order, reordered with buttons. A long list continues in a dialog.

import ArrowDown01Icon from 'lucide-react-native/icons/arrow-down-0-1'
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down'
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up'
import { memo, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import { format_count, format_integer, format_position } from '#app/common/format.js'
import { Button, ButtonRow, IconButton } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/dialog.jsx'
import { ListDialog } from '#app/components/common/list-dialog.jsx'
import { DialogTextField } from '#app/components/common/text-field.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useImporter } from '#app/hooks/use-importer.js'
import { create_track_number_schema, move_track, order_by_track_number } from '#app/importer/track-order.js'
import { TOUCH_TARGET_PT } from '#app/styles/metrics.js'

const INLINE_MAX_TRACK_COUNT = 6
const PREVIEW_TRACK_COUNT = 3

/** Names the track's directory too where the book has several, because file names repeat across discs. */
export const describe_track = ({ track, has_several_directories }) =>
  [format_position(track.duration_ms), has_several_directories && track.directory.at(-1), track.tags.title].filter(Boolean).join(' · ')

const TrackRow = ({ tracks, index, has_several_directories, on_move, on_press }) => {
  const track = tracks[index]
  const get_move_props = (to_index) => ({ size: 20, is_disabled: tracks[to_index] === undefined, on_press: () => on_move(index, to_index) })
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint='Moves the track to another position'
        on_press={() => on_press(index)}
        style={[styles.row, styles.track]}
      >
        <Text variant='secondary' color='text_muted'>{String(index + 1).padStart(String(tracks.length).length, '0')}</Text>
        <View style={styles.fill}>
          <Text numberOfLines={3}>{track.name}</Text>
          <Text variant='secondary' color='text_muted' numberOfLines={1}>{describe_track({ track, has_several_directories })}</Text>
        </View>
      </Touchable>
      <IconButton icon={ChevronUpIcon} label={`Move ${track.name} up`} {...get_move_props(index - 1)} />
      <IconButton icon={ChevronDownIcon} label={`Move ${track.name} down`} {...get_move_props(index + 1)} />
    </View>
  )
}

const MoveDialog = ({ tracks, index, on_move, on_dismiss }) => {
  const [text, set_text] = useState(String(index + 1))
  const [error, set_error] = useState(null)

  const submit_position = () => {
    const result = create_track_number_schema({ track_count: tracks.length }).safeParse(text)
    if (!result.success) return set_error(result.error.issues[0].message)
    if (result.data !== null) on_move(index, result.data - 1)
    on_dismiss()
  }

  return (
    <ConfirmDialog
      title='Move track'
      message={tracks[index].name}
      confirm_label='Move'
      on_confirm={submit_position}
      on_dismiss={on_dismiss}
    >
      <DialogTextField
        label='New position'
        hint={`1 is first and ${format_integer(tracks.length)} is last`}
        error={error}
        value={text}
        on_change={set_text}
        inputMode='numeric'
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit_position}
      />
    </ConfirmDialog>
  )
}

export const TrackList = memo(function TrackList ({ draft_id, tracks, has_several_directories }) {
  const importer = useImporter()
  const [is_list_open, set_is_list_open] = useState(false)
  const [moving_index, set_moving_index] = useState(null)
  const numbered_tracks = useMemo(() => order_by_track_number(tracks), [tracks])
  const is_inline = tracks.length <= INLINE_MAX_TRACK_COUNT

  const set_tracks = (next_tracks) => importer.edit_book({ draft_id, tracks: next_tracks })
  const move_to_index = (from_index, to_index) => set_tracks(move_track({ tracks, from_index, to_index }))
  const row_props = { tracks, has_several_directories, on_move: move_to_index, on_press: set_moving_index }

  return (
    <View>
      {(is_inline ? tracks : tracks.slice(0, PREVIEW_TRACK_COUNT)).map(({ path }, index) => (
        <View key={path}><Divider /><TrackRow {...row_props} index={index} /></View>
      ))}
      <ButtonRow>
        {!is_inline && (
          <Button
            label={`Show all ${format_count(tracks.length, 'track')}`}
            on_press={() => set_is_list_open(true)}
            style={styles.button}
          />
        )}
        {numbered_tracks !== null && (
          <Button label='Order by track number' icon={ArrowDown01Icon} on_press={() => set_tracks(numbered_tracks)} style={styles.button} />
        )}
      </ButtonRow>
      {is_list_open && (
        <ListDialog
          title='Track order'
          message='Use the arrows, or tap a track to move it further.'
          data={tracks}
          keyExtractor={({ path }) => path}
          renderItem={({ index }) => <TrackRow {...row_props} index={index} />}
          on_dismiss={() => set_is_list_open(false)}
        />
      )}
      {moving_index !== null && (
        <MoveDialog tracks={tracks} index={moving_index} on_move={move_to_index} on_dismiss={() => set_moving_index(null)} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1, minHeight: TOUCH_TARGET_PT, gap: 12, paddingVertical: 6 },
  fill: { flex: 1 },
  button: { flexGrow: 1 }
})
