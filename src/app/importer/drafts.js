// A draft is a staged book under review. These functions return new drafts and touch no file.

import { v4 as create_uuid } from 'uuid'

import { count_distinct, list_groups, sum_by } from '#app/common/collections.js'
import { author_schema, title_schema } from '#app/library/book-details.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { build_chapters } from './build-chapters.js'
import { detect_details } from './detect-details.js'
import { get_album_key } from './group-tracks.js'
import { check_limit, LIMITS } from './limits.js'
import { get_directory_path } from './track-order.js'

/** `details` stay as detected, while `title` and `author` hold the typed text. Throws when the book is past a limit. */
export const create_draft = ({ clock, tracks }) => {
  check_limit({ limit: LIMITS.book_tracks, count: tracks.length })
  const chapter_count = build_chapters({ tracks }).length
  check_limit({ limit: LIMITS.book_chapters, count: chapter_count })
  const details = detect_details({ clock, tracks })
  const duration_ms = sum_by(tracks, ({ duration_ms }) => duration_ms)
  return {
    id: create_uuid(),
    tracks,
    details,
    title: details.title,
    author: details.author,
    duration_ms,
    size_bytes: sum_by(tracks, ({ size_bytes }) => size_bytes),
    chapter_count,
    has_several_directories: count_distinct(tracks, get_directory_path) > 1,
    detected_sync_key: compute_sync_key({ ...details, duration_ms }),
    cover_path: null,
    sidecar_image: null,
    is_included: true
  }
}

/** Returns the message for an invalid `title` or `author` of `draft`, under that name. */
export const get_field_errors = ({ title, author }) => ({
  title: title_schema.safeParse(title).error?.issues[0].message,
  author: author_schema.safeParse(author).error?.issues[0].message
})

const SPLIT_KEY_GETTERS = { by_directory: get_directory_path, by_album: get_album_key, by_format: ({ format }) => format }

/** Returns `{ name, track_groups }` for each way of splitting that gives several books. */
export const list_split_options = (tracks) => [
  ...Object.entries(SPLIT_KEY_GETTERS)
    .map(([name, get_key]) => ({ name, track_groups: list_groups(tracks, get_key) }))
    .filter(({ track_groups }) => track_groups.length > 1 && track_groups.length < tracks.length),
  { name: 'by_file', track_groups: tracks.map((track) => [track]) }
]

/** Returns the draft of `tracks` that replaces `drafts`, with the first one's id and whatever was typed in them. */
const replace_drafts = ({ clock, drafts, tracks }) => {
  const next_draft = create_draft({ clock, tracks })
  const get_field = (name) => (drafts.find((draft) => draft[name] !== draft.details[name]) ?? next_draft)[name]
  return { ...next_draft, id: drafts[0].id, title: get_field('title'), author: get_field('author') }
}

export const merge_drafts = ({ clock, drafts }) => {
  const { cover_path, sidecar_image } = drafts.find((draft) => draft.cover_path !== null) ?? drafts[0]
  return { ...replace_drafts({ clock, drafts, tracks: drafts.flatMap(({ tracks }) => tracks) }), cover_path, sidecar_image }
}

/** The parts have no cover yet, because their tracks can embed different ones. */
export const split_draft = ({ clock, draft, track_groups }) => {
  const is_directory_shared = count_distinct(track_groups, ([track]) => get_directory_path(track)) < track_groups.length
  return track_groups.map((group_tracks, index) => {
    const tracks = is_directory_shared ? group_tracks.map((track) => ({ ...track, is_directory_shared })) : group_tracks
    const part = index === 0 ? replace_drafts({ clock, drafts: [draft], tracks }) : create_draft({ clock, tracks })
    // The original tracks are kept, so that merging the parts again restores the original details.
    return { ...part, tracks: group_tracks, sidecar_image: draft.sidecar_image }
  })
}
