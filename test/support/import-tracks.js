import { select_tags } from '#app/metadata/tags.js'

/** Returns an analyzed track for the relative `path`. Other parameters are tags. */
export const build_track = (path, { duration_ms = 10_000, chapters = [], chapter_kind = 'standard', ...tags } = {}) => ({
  name: path.split('/').at(-1),
  directory: path.split('/').slice(0, -1),
  size_bytes: 1000,
  duration_ms,
  is_duration_estimated: false,
  chapters: chapters.map(([title, start_ms]) => ({ title, start_ms })),
  chapter_kind,
  tags: { ...select_tags([]), ...tags }
})
