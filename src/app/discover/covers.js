// Online cover search, and the download of a chosen cover.

import { v4 as create_uuid } from 'uuid'

import { create_api_error, REQUEST_TIMEOUT_MS } from '#app/api/create-api-client.js'
import { MAX_COVER_BYTES } from '#app/common/image-size.js'
import { UserError } from '#app/common/user-error.js'
import { set_book_cover } from '#app/library/set-cover.js'
import { ServiceError } from '#app/services.js'
import { TEMPORARY_DIRECTORY } from '#app/storage/paths.js'
import { covers_response_schema, MAX_COVER_QUERY_LENGTH } from '#shared/catalog-api.js'

// About the size of a cover with its thumbnail.
const MIN_FREE_BYTES = 500_000

const DOWNLOAD_ERROR_MESSAGES = {
  aborted: 'That cover took too long to download. Try again.',
  download_failed: 'That cover could not be downloaded. Try again or choose another.',
  too_large: 'That cover is too large. Choose another.'
}

/** Resolves with `{ thumbUrl, imageUrl }` results, best match first. */
export const search_covers = async ({ api_client, text }) => {
  // A lone surrogate, which the cut can leave, cannot be percent-encoded.
  const query = { q: text.slice(0, MAX_COVER_QUERY_LENGTH).replace(/\p{Cs}/gu, '') }
  const { data } = await api_client.send_request({ path: '/covers', query, schema: covers_response_schema })
  return data.results
}

/** Makes the image at `url` the cover of `book_id`. Any failure keeps the previous cover and leaves no file. */
export const download_cover = async (params) => {
  const { network_monitor, file_system, url } = params
  if (!await network_monitor.is_online()) throw create_api_error('offline')

  const path = `${TEMPORARY_DIRECTORY}/${create_uuid()}`
  const abort_controller = new AbortController()
  const timer = setTimeout(() => abort_controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    await file_system.download_file({ url, path, max_bytes: MAX_COVER_BYTES, signal: abort_controller.signal })
  } catch (cause) {
    await file_system.remove_path({ path })
    // A download reports a failed write like a network failure.
    if (await file_system.get_free_bytes() < MIN_FREE_BYTES) {
      throw new ServiceError({ code: 'no_space', message: `No space for ${path}`, cause })
    }
    const message = DOWNLOAD_ERROR_MESSAGES[cause.code]
    throw message ? new UserError({ code: cause.code, message, cause }) : cause
  } finally {
    clearTimeout(timer)
  }
  await set_book_cover({ ...params, path })
}
