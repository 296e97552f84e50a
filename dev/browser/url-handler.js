// `UrlHandler` for browsers: dropping files on the window is "Open with Flyleaf".

import { create_emitter } from '#app/common/emitter.js'

export const create_url_handler = ({ source_registry }) => {
  const emitter = create_emitter()
  const open_files = (files) => emitter.emit(source_registry.register_files(files))

  addEventListener('dragover', (event) => event.preventDefault())
  addEventListener('drop', (event) => {
    event.preventDefault()
    if (event.dataTransfer.files.length > 0) open_files([...event.dataTransfer.files])
  })

  return {
    url_handler: {
      open_url: async ({ url }) => { window.open(url, '_blank', 'noopener') },
      subscribe_incoming_files: emitter.subscribe
    },
    open_files
  }
}
