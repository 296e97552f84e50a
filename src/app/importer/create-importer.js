// The import controller. It lives outside React, so an import survives a remount.

import create_limiter from 'p-limit'

import { create_metadata_reader } from '#app/metadata/metadata-reader.js'

import { create_import_session } from './import-session.js'
import { create_import_state } from './import-state.js'

export const create_importer = ({
  clock,
  storage,
  file_system,
  archive_extractor,
  image_resizer,
  document_picker,
  metadata_reader = create_metadata_reader({ file_system })
}) => {
  const services = { clock, storage, file_system, archive_extractor, image_resizer, document_picker, metadata_reader }
  const import_state = create_import_state()
  const session_params = { services, import_state, run_exclusively: create_limiter(1) }
  let session = create_import_session(session_params)

  return {
    get_state: import_state.get_state,
    subscribe: import_state.subscribe,
    /** Starts an import or joins the current one. Resolves when `sources` have become drafts and error rows. */
    add_sources: async ({ sources }) => { if (sources.length > 0) await session.add_sources({ sources }) },
    /** Answers the checklist with the `indexes` of the chosen candidates. */
    choose_books: (params) => session.choose_books(params),
    /** Takes `draft_id` and any of `title`, `author` and reordered `tracks`. */
    edit_book: (params) => session.edit_book(params),
    set_book_included: (params) => session.set_book_included(params),
    /** Joins the drafts of `draft_ids` in their listed order. Throws when the result exceeds a limit. */
    merge_books: (params) => session.merge_books(params),
    /** Replaces the draft of `draft_id` with one draft per entry of `track_groups`. */
    split_book: (params) => session.split_book(params),
    /** Commits each included draft, and resolves with `{ commits: [{ draft, book }], is_cancelled }`. A failure becomes an error row. */
    confirm_import: () => session.confirm_import(),
    /** Resets the state at once, and resolves when the temporary files are gone. Books that were already committed stay. */
    cancel_import: () => {
      const cancelled_session = session
      session = create_import_session(session_params)
      return cancelled_session.cancel_import()
    }
  }
}
