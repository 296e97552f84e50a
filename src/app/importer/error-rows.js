// Turns a failure into the row that Import lists under "Could not import".

import { v4 as create_uuid } from 'uuid'

import { UserError } from '#app/common/user-error.js'
import { ImportError } from '#app/metadata/import-error.js'
import { ServiceError } from '#app/services.js'

import { find_title_index } from './file-names.js'

const SERVICE_ERROR_PARAMS = {
  corrupt_archive: { code: 'corrupt_file' },
  no_space: { code: 'insufficient_space' }
}

const TRANSFER_ERROR_PARAMS = {
  code: 'transfer_failed',
  message: 'This could not be copied. If it is in cloud storage, download it first, then try again.'
}

/** `directory` holds the names of the directories above `name`; `other_file_count` more files of the book failed too. */
export const create_error_row = ({ name, directory = [], error, other_file_count = 0 }) => {
  if (!(error instanceof UserError || error instanceof ServiceError)) console.error(error)
  const { code, message } = error instanceof UserError ? error : new ImportError(SERVICE_ERROR_PARAMS[error.code] ?? TRANSFER_ERROR_PARAMS)
  return { id: create_uuid(), file_name: name, directory, code, message, other_file_count }
}

/** Returns the row for an `error` of the whole book of `files`, which names their ZIP or directory where they have one. */
export const create_book_error_row = ({ files, error }) => {
  const [{ name, directory, archive }] = files
  const title_index = find_title_index(directory)
  const is_whole_archive = archive?.audio_count === files.length
  if (is_whole_archive) return create_error_row({ ...archive, error })
  if (files.length === 1 || directory.length === 0) return create_error_row({ name, directory, error, other_file_count: files.length - 1 })
  return create_error_row({ name: directory[title_index], directory: directory.slice(0, title_index), error })
}
