// The only write path into a key-value instance.

import { UserError } from '#app/common/user-error.js'

const WRITE_FAILURE_MESSAGE = 'Flyleaf could not save to this device. Free up some storage space and try again.'

/** Writes `text` under `key`, or removes `key` when `text` is null, and verifies the result by reading it back. */
export const write_item = ({ instance, key, text }) => {
  try {
    if (text === null) instance.remove_item(key)
    else instance.set_item(key, text)
    if (instance.get_item(key) !== text) throw new Error(`Read-back of key ${key} differs from the written value`)
  } catch (cause) {
    throw new UserError({ code: 'storage_write_failed', message: WRITE_FAILURE_MESSAGE, cause })
  }
}

/** Copies the text under `key` to a quarantine key, so that `key` can be reused without destroying it. */
export const quarantine_item = ({ instance, key }) => {
  const text = instance.get_item(key)
  const get_copy_key = (copy_index) => `quarantine/${key}/${copy_index}`
  let copy_index = 0
  // A write that fails repeatedly must not add a copy each time.
  while (![null, text].includes(instance.get_item(get_copy_key(copy_index)))) copy_index += 1
  write_item({ instance, key: get_copy_key(copy_index), text })
}
