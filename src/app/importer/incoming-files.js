// Feeds the files that other apps open with Flyleaf into the importer.

// iOS delivers a multi-file "Open with" as one event per file, and loose tracks group only within one selection.
export const INCOMING_DEBOUNCE_MS = 400

export const subscribe_incoming_imports = ({ url_handler, importer, on_error }) => {
  const pending_sources = []
  let timer = null
  return url_handler.subscribe_incoming_files((sources) => {
    pending_sources.push(...sources)
    clearTimeout(timer)
    timer = setTimeout(() => importer.add_sources({ sources: pending_sources.splice(0) }).catch(on_error), INCOMING_DEBOUNCE_MS)
  })
}
