// Puts records and files on a device in Chromium without going through the screens.

import { open_storage } from '#app/storage/open-storage.js'
import { get_audio_directory } from '#app/storage/paths.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

export const restart_app = async (page) => {
  await page.reload()
  await page.waitForFunction(() => window.flyleaf !== undefined)
}

const write_device_data = async ({ items_json, directories, files }) => {
  const { key_value_store, file_system } = window.flyleaf.context
  await Promise.all(directories.map((path) => file_system.create_directory({ path })))
  for (const [path, base64] of files) {
    await file_system.write_file({ path, content: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)) })
  }
  for (const [name, items] of JSON.parse(items_json)) {
    const instance = await key_value_store.open_instance({ name })
    for (const [key, text] of items) instance.set_item(key, text)
    // Opening reads the database, which waits for the pending write.
    await key_value_store.open_instance({ name })
  }
}

/** Writes stored text, `directories` and `[path, Buffer]` `files` to the device of `page`, and restarts the app. */
export const copy_to_device = async ({ page, items_by_instance, directories, files }) => {
  await page.evaluate(write_device_data, {
    // One string crosses to the page much faster than thousands of entries.
    items_json: JSON.stringify(Object.entries(items_by_instance).map(([name, items]) => [name, [...items]])),
    directories,
    files: files.map(([path, content]) => [path, content.toString('base64')])
  })
  await restart_app(page)
}

/**
 * Runs `write_records(storage)` in Node, copies the records to the device of `page`, and restarts the app.
 * Each book with audio gets its directory, and with `track_content` each of its tracks is a copy of that Buffer.
 * Resolves with the result of `write_records`.
 */
export const seed_device = async ({ page, write_records, track_content }) => {
  const key_value_store = create_memory_key_value_store()
  const storage = await open_storage({ key_value_store })
  const result = write_records(storage)
  const book_ids = storage.books.list_records().filter((book) => book.hasAudio).map((book) => book.id)
  await copy_to_device({
    page,
    items_by_instance: key_value_store.items_by_instance,
    directories: book_ids.map(get_audio_directory),
    files: track_content ? book_ids.flatMap(storage.tracks.get).map((track) => [track.filePath, track_content]) : []
  })
  return result
}
