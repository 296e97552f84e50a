// Builders of catalog input, with invented books.

export const build_dump_line = ({ type, key, revision = 1, ...fields }) =>
  [`/type/${type}`, key, revision, '2026-01-01T00:00:00.000000', JSON.stringify({ key, ...fields })].join('\t')

export const get_author_key = (id) => `/authors/OL${id}A`

/** The work's only cover has the work's `id`. */
export const build_work_line = ({ id, author_ids = [], ...fields }) => build_dump_line({
  type: 'work',
  key: `/works/OL${id}W`,
  covers: [id],
  authors: author_ids.map((author_id) => ({ author: { key: get_author_key(author_id) } })),
  ...fields
})

export const build_author_line = ({ id, ...fields }) => build_dump_line({ type: 'author', key: get_author_key(id), ...fields })

export const build_redirect_line = ({ id, target_id, ...fields }) =>
  build_dump_line({ type: 'redirect', key: get_author_key(id), location: get_author_key(target_id), ...fields })

export const build_recording = ({ id, genre_ids = [], ...fields }) => ({
  id: String(id),
  title: `Recording ${id}`,
  language: 'English',
  url_librivox: `https://recordings.test/${id}/`,
  coverart_jpg: `https://images.test/${id}.jpg`,
  coverart_thumbnail: `https://images.test/${id}_thumb.jpg`,
  authors: [{ id: '1', first_name: 'Ada', last_name: 'Winterbourne' }],
  genres: genre_ids.map((genre_id) => ({ id: String(genre_id), name: 'General' })),
  ...fields
})

/** Returns the Open Library cover id of each search result, or its image address when it has none. */
export const list_cover_ids = (results) => results.map(({ imageUrl }) => Number(/\/b\/id\/(\d+)-L/.exec(imageUrl)?.[1]) || imageUrl)
