import { UserError } from '#app/common/user-error.js'

// `insufficient_space` and `limit_exceeded` name figures, so their callers pass a `message`.
const DEFAULT_MESSAGES = {
  corrupt_file: 'This file appears damaged or unsupported',
  drm_protected: 'This file is copy-protected and unsupported. Flyleaf plays only DRM-free files.',
  no_audio: 'No audio tracks found',
  encrypted_archive: 'This ZIP needs a password. Unzip it first, then import the folder.',
  insufficient_space: 'There is not enough free space on this device.',
  limit_exceeded: 'This is more than Flyleaf can import at once.'
}

/** The reason that a file or a book cannot be imported. `code` is a key of `DEFAULT_MESSAGES`. */
export class ImportError extends UserError {
  constructor ({ code, message = DEFAULT_MESSAGES[code], cause }) {
    super({ code, message, cause })
    this.name = 'ImportError'
  }
}
