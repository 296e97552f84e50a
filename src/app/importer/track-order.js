// Reordering the tracks of a draft.

import { count_distinct, list_groups } from '#app/common/collections.js'
import { format_integer } from '#app/common/format.js'
import { create_number_schema } from '#app/common/text-input.js'

export const get_directory_path = ({ directory }) => directory.join('/')

/** True when each of `tracks` has a track or disc number, and no two have the same pair. */
export const has_distinct_numbers = (tracks) =>
  tracks.every(({ tags }) => (tags.track_number ?? tags.disc_number) !== null) &&
  count_distinct(tracks, ({ tags }) => `${tags.disc_number ?? 1}/${tags.track_number ?? 1}`) === tracks.length

const compare_numbers = ({ tags: left }, { tags: right }) =>
  (left.disc_number ?? 1) - (right.disc_number ?? 1) || (left.track_number ?? 1) - (right.track_number ?? 1)

/** Returns `tracks` in the order of their disc and track numbers, or null when that order is ambiguous or already holds. */
export const order_by_track_number = (tracks) => {
  // Discs that were ripped without a disc number restart their track numbers in each directory or album.
  const discs = has_distinct_numbers(tracks) ? [tracks] : list_groups(tracks, (track) => `${get_directory_path(track)}/${track.tags.album}`)
  if (!discs.every(has_distinct_numbers)) return null
  const ordered_tracks = discs.flatMap((disc_tracks) => [...disc_tracks].sort(compare_numbers))
  return ordered_tracks.some((track, index) => track !== tracks[index]) ? ordered_tracks : null
}

export const move_track = ({ tracks, from_index, to_index }) => {
  const next_tracks = [...tracks]
  next_tracks.splice(to_index, 0, ...next_tracks.splice(from_index, 1))
  return next_tracks
}

/** Parses a typed 1-based position among `track_count` tracks; empty text gives null. */
export const create_track_number_schema = ({ track_count }) =>
  create_number_schema({ pattern: /^(\d+)$/, min: 1, max: track_count, message: `Enter a number from 1 to ${format_integer(track_count)}` })
