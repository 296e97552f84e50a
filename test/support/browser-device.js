// Calls into the storage, the file system and the dev controls of a device in Chromium.

export const read_record = (page, table_name, id) =>
  page.evaluate(([table_name, id]) => window.flyleaf.context.storage[table_name].get(id), [table_name, id])

/** Calls the `FileSystem` function `name` on `path`. */
export const call_file_system = (page, name, path) =>
  page.evaluate(([name, path]) => window.flyleaf.services.file_system[name]({ path }), [name, path])

export const press_back = (page) => page.evaluate(() => window.flyleaf.controls.press_back())

export const set_offline = (page, is_offline) => page.evaluate((is_offline) => window.flyleaf.controls.set_offline(is_offline), is_offline)

export const set_storage_mode = (page, mode) => page.evaluate((mode) => window.flyleaf.controls.set_storage_mode(mode), mode)
