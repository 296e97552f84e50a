// Parses file, directory and album names: file kinds, disc markers and numbering.

// Audible and Apple FairPlay. They count as audio so that they are reported, but are never staged.
const PROTECTED_EXTENSIONS = ['aa', 'aax', 'aaxc', 'm4p']

const FILE_KINDS = new Map(Object.entries({
  audio: ['m4b', 'm4a', 'mp3', 'aac', 'flac', ...PROTECTED_EXTENSIONS],
  image: ['jpg', 'jpeg', 'png', 'webp', 'gif'],
  cue_sheet: ['cue'],
  archive: ['zip']
}).flatMap(([kind, extensions]) => extensions.map((extension) => [extension, kind])))

// Besides macOS metadata, the recycle bins and thumbnail caches of Windows and of network drives.
const IGNORED_NAME_PATTERN = /^(\.|(__MACOSX|\$RECYCLE\.BIN|#recycle|@eaDir)$)/i
const FORMAT_NAME_PATTERN = /^(mp3|m4b|m4a|aac|flac|audio)s?$/i
// An optional bracket, a keyword that does not end a longer word, the captured number, and an optional "of N".
const DISC_MARKER_PATTERN = /[([{]? ?(?<![\p{Ll}\p{Lu}])(?:dis[ck]|cd|part|pt)[\s._#-]*(\d+)(?:[\s_]*(?:of|\/)[\s_]*\d+)? ?[)\]}]?$/iu
const TRAILING_SEPARATOR_PATTERN = /[\s,;:._–—-]{1,8}$/

export const get_extension = (name) => /\.(\w{1,5})$/.exec(name)?.[1].toLowerCase() ?? ''

export const get_stem = (name) => name.replace(/(?<=.)\.\w{1,5}$/, '')

/** Returns the path segments of a ZIP entry, which Windows tools separate with backslashes. */
export const split_entry_name = (entry_name, separator = /[\\/]/) =>
  entry_name.split(separator).filter((segment) => segment !== '' && segment !== '.')

/** Returns `audio`, `image`, `cue_sheet`, `archive` or null. */
export const get_file_kind = (name) => FILE_KINDS.get(get_extension(name)) ?? null

export const has_mp4_extension = (name) => /\.m4[ab]$/i.test(name)

export const has_protected_extension = (name) => PROTECTED_EXTENSIONS.includes(get_extension(name))

export const is_ignored_name = (name) => IGNORED_NAME_PATTERN.test(name)

const is_format_name = (name) => FORMAT_NAME_PATTERN.test(name.trim())

/** Returns `name` without its disc marker as `base_name`, and the marker's `disc_number` or null. */
export const split_disc_marker = (name) => {
  const trimmed_name = name.trim()
  const match = DISC_MARKER_PATTERN.exec(trimmed_name)
  if (match === null) return { base_name: trimmed_name, disc_number: null }
  const base_name = trimmed_name.slice(0, match.index).replace(TRAILING_SEPARATOR_PATTERN, '')
  // In "Title (Unabridged, Disc 2)" the closing bracket belongs to the base name.
  const closing_bracket = /^[^([{].*([)\]}])$/.exec(match[0])?.[1] ?? ''
  return { base_name: base_name + closing_bracket, disc_number: Number(match[1]) }
}

/** Returns a key that is equal for names that differ only in case, spacing or disc marker. */
export const get_name_key = (name) => split_disc_marker(name).base_name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ')

/** Returns the index of the segment of `directory` that names its book: the last that is no disc marker or format, else 0. */
export const find_title_index = (directory) => Math.max(0, directory.findLastIndex((name) => {
  const { base_name } = split_disc_marker(name)
  return base_name !== '' && !is_format_name(base_name)
}))

/** Returns the text before the first number of a file's stem, which the tracks of a numbered sequence share, or null without a number. */
export const get_sequence_prefix = (name) => /^(\D*)\d/.exec(get_stem(name).toLowerCase())?.[1] ?? null

export const is_numbered_sequence = (files) => {
  const prefix = get_sequence_prefix(files[0].name)
  return prefix !== null && files.every(({ name }) => get_sequence_prefix(name) === prefix)
}
