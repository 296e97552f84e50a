// A draft is a staged book under review. These functions return new drafts and touch no file.

import { v4 as create_uuid } from 'uuid'

import { count_distinct, group_by, list_groups, sum_by } from '#app/common/collections.js'
import { author_schema, title_schema } from '#app/library/book-details.js'
import { check_chapter_count } from '#app/metadata/import-error.js'
import { compute_sync_key } from '#app/sync/sync-key.js'

import { build_chapters, list_track_titles } from './build-chapters.js'
import { detect_details } from './detect-details.js'
import { get_album_key } from './group-tracks.js'
import { check_limit, LIMITS } from './limits.js'
import { get_directory_path } from './track-order.js'

/** `details` stay as detected, while `title` and `author` hold the edited text. Throws when the book exceeds a limit. */
export const create_draft = ({ clock, tracks }) => {
  check_limit({ limit: LIMITS.book_tracks, count: tracks.length })
  const chapter_count = build_chapters({ tracks }).length
  check_chapter_count(chapter_count)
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

export const has_detected_details = ({ title, author, details }) => title === details.title && author === details.author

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

/** Gives `draft` the id of the first of `previous_drafts`, and their edited title and author. */
const inherit_edits = ({ draft, previous_drafts }) => {
  const get_field = (name) => (previous_drafts.find((previous) => previous[name] !== previous.details[name]) ?? draft)[name]
  return { ...draft, id: previous_drafts[0].id, title: get_field('title'), author: get_field('author') }
}

export const merge_drafts = ({ clock, drafts }) => {
  const { cover_path, sidecar_image } = drafts.find((draft) => draft.cover_path !== null) ?? drafts[0]
  const draft = create_draft({ clock, tracks: drafts.flatMap(({ tracks }) => tracks) })
  return { ...inherit_edits({ draft, previous_drafts: drafts }), cover_path, sidecar_image }
}

/** The parts have no cover yet, because their tracks can embed different ones. */
export const split_draft = ({ clock, draft, track_groups }) => {
  const parts = track_groups.map((tracks) => ({ ...create_draft({ clock, tracks }), sidecar_image: draft.sidecar_image }))
  const parts_by_title = group_by(parts, ({ title }) => title)
  const track_titles = list_track_titles(track_groups.map(([track]) => track))
  return parts.map((part, index) => {
    // Single tracks that share an album or a directory take their track titles, which are distinct.
    const title = part.tracks.length === 1 && parts_by_title.get(part.title).length > 1 ? track_titles[index] : part.title
    const named_part = { ...part, title, details: { ...part.details, title } }
    return index === 0 ? inherit_edits({ draft: named_part, previous_drafts: [draft] }) : named_part
  })
}
