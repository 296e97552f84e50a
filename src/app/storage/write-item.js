// The only write path into a key-value instance.

import { UserError } from '#app/common/user-error.js'

/** Writes `text` under `key`, or removes `key` when `text` is null, and verifies the result by reading it back. */
export const write_item = ({ instance, key, text }) => {
  try {
    if (text === null) instance.remove_item(key)
    else instance.set_item(key, text)
    if (instance.get_item(key) !== text) throw new Error(`Read-back of key ${key} differs from the written value`)
  } catch (cause) {
    throw new UserError({ code: 'storage_write_failed', message: 'Flyleaf could not save that. Free up some storage space and try again.', cause })
  }
}
