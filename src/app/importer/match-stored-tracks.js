// Pairs imported tracks with the Track records of a book whose audio is being attached.

import { group_by, sort_by } from '#app/common/collections.js'

const get_seconds = (duration_ms) => Math.round(duration_ms / 1000)

// In descending order of specificity, because a file can have been renamed, retagged or re-encoded.
const KEY_GETTERS = [
  ({ name, size_bytes }) => `${name}/${size_bytes}`,
  ({ name, duration_ms }) => `${name}/${get_seconds(duration_ms)}`,
  ({ size_bytes }) => size_bytes,
  ({ duration_ms }) => get_seconds(duration_ms),
  ({ name }) => name,
  () => null
]

const apply_corrected_duration = ({ track, record }) => {
  if (!track.is_duration_estimated) return track
  const is_duration_estimated = record.isDurationEstimated || record.sizeBytes !== track.size_bytes
  return { ...track, duration_ms: record.durationMs, is_duration_estimated }
}

/** Returns `tracks` in the order of `stored_tracks`, with their corrected durations, or unchanged when the counts differ. */
export const match_stored_tracks = ({ tracks, stored_tracks }) => {
  if (tracks.length !== stored_tracks.length) return tracks
  const slots = sort_by(stored_tracks, ({ order }) => order)
    .map((record) => ({ record, name: record.fileName, size_bytes: record.sizeBytes, duration_ms: record.durationMs, track: undefined }))
  const unmatched_tracks = new Set(tracks)

  for (const get_key of KEY_GETTERS) {
    const tracks_by_key = group_by([...unmatched_tracks], get_key)
    for (const slot of slots.filter(({ track }) => track === undefined)) {
      slot.track = tracks_by_key.get(get_key(slot))?.shift()
      unmatched_tracks.delete(slot.track)
    }
  }

  return slots.map(apply_corrected_duration)
}
