// `DocumentPicker` and `ImagePicker` for browsers, on a file input.

const INPUT_PROPERTIES = {
  audio: { accept: '.m4b,.m4a,.mp3,.aac,.flac,.zip,.cue,.jpg,.jpeg,.png', multiple: true },
  export: { accept: '.json' }
}

const open_file_input = (properties) => new Promise((resolve) => {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...properties })
  input.onchange = input.oncancel = () => {
    resolve([...input.files])
    input.remove()
  }
  document.body.append(input)
  input.click()
})

export const create_pickers = ({ source_registry }) => {
  const pick_sources = async (properties) => source_registry.register_files(await open_file_input(properties))
  return {
    document_picker: {
      pick_files: ({ kind }) => pick_sources(INPUT_PROPERTIES[kind]),
      pick_directory: () => pick_sources({ webkitdirectory: true }),
      release_sources: async ({ sources }) => source_registry.release_sources(sources)
    },
    image_picker: {
      pick_image: async () => (await pick_sources({ accept: 'image/*' }))[0] ?? null
    }
  }
}
