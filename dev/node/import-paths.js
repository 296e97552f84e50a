// Runs the import pipeline on Node, for `npm run inspect`, tests and benchmarks.

import { resolve } from 'node:path'

import { system_clock } from '#app/common/clock.js'
import { create_importer } from '#app/importer/create-importer.js'
import { recover_imports } from '#app/importer/recover-import.js'
import { open_storage } from '#app/storage/open-storage.js'
import { clear_temporary_directory, prepare_directories } from '#app/storage/paths.js'
import { create_memory_key_value_store } from '#test/fakes/key-value-store.js'

import { create_archive_extractor } from './archive-extractor.js'
import { create_file_system, describe_source } from './file-system.js'
import { image_resizer } from './image-resizer.js'

/** Returns the services that an import needs, with files in `root_directory` and records in memory. */
export const create_node_services = ({ root_directory }) => {
  const file_system = create_file_system({ root_directory })
  return {
    clock: system_clock,
    file_system,
    archive_extractor: create_archive_extractor({ file_system, root_directory }),
    image_resizer,
    key_value_store: create_memory_key_value_store(),
    document_picker: { release_sources: async () => {} }
  }
}

/** Starts the importer as a launch of the app does. Resolves with `services` plus `storage` and `importer`. */
export const start_import_context = async (services) => {
  const context = { ...services, storage: await open_storage(services) }
  await prepare_directories(context)
  await clear_temporary_directory(context)
  await recover_imports(context)
  return { ...context, importer: create_importer(context) }
}

export const describe_paths = (paths) => Promise.all(paths.map((path) => describe_source(resolve(path))))

/** Picks `paths` together and chooses every book of the checklist. Resolves with the importer's state at review. */
export const stage_paths = async ({ importer, paths }) => {
  const unsubscribe = importer.subscribe(({ checklist }) => checklist && importer.choose_books({ indexes: checklist.candidates.keys() }))
  await importer.add_sources({ sources: await describe_paths(paths) })
  unsubscribe()
  return importer.get_state()
}

/** Imports every book in `paths`, duplicates included. Resolves with the `commits` of `confirm_import` and all `error_rows`. */
export const import_paths = async ({ importer, paths }) => {
  const { drafts, error_rows } = await stage_paths({ importer, paths })
  for (const { id, is_included } of drafts) if (!is_included) importer.set_book_included({ draft_id: id, is_included: true })
  const { commits } = await importer.confirm_import()
  const all_error_rows = [...new Set([...error_rows, ...importer.get_state().error_rows])]
  await importer.cancel_import()
  return { commits, error_rows: all_error_rows }
}
