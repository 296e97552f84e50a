// Pairs imported tracks with the Track records of a book whose audio is being attached.

import { group_by } from '#app/common/collections.js'

const get_seconds = (duration_ms) => Math.round(duration_ms / 1000)

// From the surest evidence to the weakest: a file can have been renamed, tagged again or encoded again.
const KEY_GETTERS = [
  ({ name, size_bytes }) => `${name}/${size_bytes}`,
  ({ name, duration_ms }) => `${name}/${get_seconds(duration_ms)}`,
  ({ size_bytes }) => size_bytes,
  ({ duration_ms }) => get_seconds(duration_ms),
  ({ name }) => name,
  () => null
]

/** Returns `tracks` in the order of `stored_tracks`, with their corrected durations, or unchanged when the counts differ. */
export const match_stored_tracks = ({ tracks, stored_tracks }) => {
  if (tracks.length !== stored_tracks.length) return tracks
  const slots = [...stored_tracks]
    .sort((left, right) => left.order - right.order)
    .map((record) => ({ record, name: record.fileName, size_bytes: record.sizeBytes, duration_ms: record.durationMs, track: undefined }))
  const unmatched_tracks = new Set(tracks)

  for (const get_key of KEY_GETTERS) {
    const tracks_by_key = group_by([...unmatched_tracks], get_key)
    for (const slot of slots.filter(({ track }) => track === undefined)) {
      slot.track = tracks_by_key.get(get_key(slot))?.shift()
      unmatched_tracks.delete(slot.track)
    }
  }

  return slots.map(({ track, record }) => track.is_duration_estimated
    ? { ...track, duration_ms: record.durationMs, is_duration_estimated: record.isDurationEstimated || record.sizeBytes !== track.size_bytes }
    : track)
}
