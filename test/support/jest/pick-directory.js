import { document_picker } from '#native/document-picker.js'
import { select_documents } from '#test/fakes/libraries/documents-picker.js'

/** Creates a directory outside the app's sandbox, picks it, and resolves with its `Source`. */
export const create_source_directory = async (content_by_path) => {
  select_documents(content_by_path)
  return (await document_picker.pick_directory())[0]
}
