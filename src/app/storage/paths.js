// The layout of the documents directory.

export const BOOKS_DIRECTORY = 'books'
export const COVERS_DIRECTORY = 'covers'
export const TEMPORARY_DIRECTORY = 'tmp'
export const CREDENTIALS_DIRECTORY = 'credentials'

export const get_audio_directory = (book_id) => `${BOOKS_DIRECTORY}/${book_id}`

/** Covers are outside the audio directory so that they outlive "Free up space". */
export const get_cover_directory = (book_id) => `${COVERS_DIRECTORY}/${book_id}`

export const get_thumbnail_path = (cover_path) => cover_path.replace(/\.jpg$/, '-thumbnail.jpg')

/** Runs at each launch: empties the temporary directory and creates the top-level directories. */
export const prepare_directories = async ({ file_system }) => {
  await file_system.remove_path({ path: TEMPORARY_DIRECTORY })
  await Promise.all([
    file_system.create_directory({ path: COVERS_DIRECTORY }),
    ...[BOOKS_DIRECTORY, TEMPORARY_DIRECTORY, CREDENTIALS_DIRECTORY].map((path) => file_system.create_directory({ path, exclude_from_backup: true }))
  ])
}
