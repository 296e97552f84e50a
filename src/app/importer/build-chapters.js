// Builds a book's chapter list from its tracks: sorted, gapless, and starting at 0.

import { sum_by } from '#app/common/collections.js'

import { normalize_line } from './detect-details.js'
import { get_stem } from './file-names.js'

const CONTINUATION_SUFFIX_PATTERN = /\((?:\d+(?::\d\d){1,2}|continued)\)$/i

/** Returns the non-empty chapters of `track` that start before its end, in order. */
export const list_track_chapters = (track) => track.chapters
  .map(({ title, start_ms }) => ({ title: normalize_line(title), start_ms: Math.max(0, Math.round(start_ms)) }))
  .filter(({ start_ms }) => start_ms < track.duration_ms)
  .sort((left, right) => left.start_ms - right.start_ms)
  .filter(({ start_ms }, index, chapters) => start_ms !== chapters[index + 1]?.start_ms)

const get_marker_name = (title) => title.replace(CONTINUATION_SUFFIX_PATTERN, '').trim().toLowerCase()

const is_continuation = (chapter, previous_chapter) =>
  chapter.is_overdrive_marker &&
  previous_chapter !== undefined &&
  CONTINUATION_SUFFIX_PATTERN.test(chapter.title) &&
  get_marker_name(chapter.title) === get_marker_name(previous_chapter.title)

/** Names each of `tracks` by its title tag, or by its file name where the tag is absent or all tags are equal. */
export const list_track_titles = (tracks) => {
  const title_tags = tracks.map(({ tags }) => normalize_line(tags.title))
  const present_tags = title_tags.filter(Boolean)
  const are_tags_equal = present_tags.length > 1 && new Set(present_tags).size === 1
  return tracks.map(({ name }, index) => (!are_tags_equal && title_tags[index]) || normalize_line(get_stem(name)))
}

/** Returns `{ title, startMs, endMs, source }` for each chapter of `tracks`; a single track without chapters gives none. */
export const build_chapters = ({ tracks }) => {
  const track_titles = list_track_titles(tracks)
  let next_offset_ms = 0
  const chapters = tracks.flatMap((track, index) => {
    const offset_ms = next_offset_ms
    next_offset_ms += track.duration_ms
    const embedded_chapters = list_track_chapters(track)
    if (embedded_chapters.length === 0 && tracks.length > 1) {
      return { title: track_titles[index], start_ms: offset_ms, source: 'track' }
    }
    const is_overdrive_marker = track.chapter_kind === 'overdrive'
    return embedded_chapters
      .map(({ title, start_ms }) => ({ title, start_ms: offset_ms + start_ms, source: 'embedded', is_overdrive_marker }))
  }).filter((chapter, index, all_chapters) => !is_continuation(chapter, all_chapters[index - 1]))

  return chapters.map(({ title, start_ms, source }, index) => ({
    title: title || `Chapter ${index + 1}`,
    startMs: index === 0 ? 0 : start_ms,
    endMs: chapters[index + 1]?.start_ms ?? sum_by(tracks, ({ duration_ms }) => duration_ms),
    source
  }))
}
