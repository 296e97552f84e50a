// The layout of the documents directory.

export const BOOKS_DIRECTORY = 'books'
export const TEMPORARY_DIRECTORY = 'tmp'
export const CREDENTIALS_DIRECTORY = 'credentials'
const COVERS_DIRECTORY = 'covers'

export const get_audio_directory = (book_id) => `${BOOKS_DIRECTORY}/${book_id}`

/** ASCII, with the extension of the detected `format`, by which iOS selects its parser. */
export const get_track_path = ({ book_id, order, format }) =>
  `${get_audio_directory(book_id)}/${String(order + 1).padStart(4, '0')}.${format}`

/** Covers are outside the audio directory so that they outlive "Free up space". */
export const get_cover_directory = (book_id) => `${COVERS_DIRECTORY}/${book_id}`

export const get_thumbnail_path = (cover_path) => cover_path.replace(/\.jpg$/, '-thumbnail.jpg')

/** Creates the top-level directories, and rejects only when one of them is absent afterwards. */
export const prepare_directories = ({ file_system }) => Promise.all(
  [BOOKS_DIRECTORY, COVERS_DIRECTORY, TEMPORARY_DIRECTORY, CREDENTIALS_DIRECTORY].map(async (path) => {
    try {
      await file_system.create_directory({ path, exclude_from_backup: path !== COVERS_DIRECTORY })
    } catch (error) {
      if (!await file_system.has_path({ path })) throw error
    }
  })
)

/** The directory itself stays, because full storage could prevent creating it again. */
export const clear_temporary_directory = async ({ file_system }) => {
  const entries = await file_system.list_directory({ path: TEMPORARY_DIRECTORY })
  for (const { name } of entries) await file_system.remove_path({ path: `${TEMPORARY_DIRECTORY}/${name}` })
}
