// Maps the keys of ID3v2, MP4, Vorbis, APE and ID3v1 tags to Flyleaf's fields.

const get_first_text = (texts) => texts[0]

const join_names = (texts) => [...new Set(texts)].join(', ')

const create_number_parser = (pattern) => ([text]) => {
  const match = pattern.exec(text)
  return match && Number(match[0].replace(',', '.'))
}

const parse_ordinal = create_number_parser(/^\d{1,9}/)

// The keys of a field are in order of preference. No format defines a series, so taggers also use the movement and TV show keys.
const FIELDS = {
  title: { keys: ['TIT2', '©NAM', 'TITLE'] },
  artist: { keys: ['TPE1', '©ART', 'ARTIST', '©AUT', 'AUTHOR'], parse_texts: join_names },
  album: { keys: ['TALB', '©ALB', 'ALBUM'] },
  album_artist: { keys: ['TPE2', 'AART', 'ALBUMARTIST'], parse_texts: join_names },
  narrator: { keys: ['©NRT', 'NARRATOR', 'NARRATEDBY'], parse_texts: join_names },
  composer: { keys: ['TCOM', '©WRT', 'COMPOSER'], parse_texts: join_names },
  series: { keys: ['SERIES', 'MVNM', '©MVN', 'MOVEMENTNAME', 'TVSH'] },
  series_index: {
    keys: ['SERIESPART', 'SERIESINDEX', 'PART', 'MVIN', '©MVI', 'MOVEMENT', 'TVEN'],
    parse_texts: create_number_parser(/\d{1,9}([.,]\d{1,9})?/)
  },
  year: { keys: ['TDRC', 'TYER', '©DAY', 'DATE', 'YEAR', 'TDRL'], parse_texts: create_number_parser(/[12]\d{3}/) },
  description: { keys: ['LDES', 'DESC', '©DES', 'TDES', 'DESCRIPTION', 'SYNOPSIS', 'COMM', '©CMT', 'COMMENT'] },
  track_number: { keys: ['TRCK', 'TRKN', 'TRACKNUMBER', 'TRACK'], parse_texts: parse_ordinal },
  disc_number: { keys: ['TPOS', 'DISK', 'DISCNUMBER', 'DISC'], parse_texts: parse_ordinal }
}

const select_field = ({ tag_blocks, keys, parse_texts = get_first_text }) => tag_blocks
  .flatMap((tag_block) => keys.filter((key) => tag_block.has(key)).map((key) => parse_texts(tag_block.get(key))))
  .find((value) => value !== null) ?? null

/** Takes each field from the first of `tag_blocks` that has it. An absent field is null. */
export const select_tags = (tag_blocks) =>
  Object.fromEntries(Object.entries(FIELDS).map(([name, field]) => [name, select_field({ tag_blocks, ...field })]))
