// `DocumentPicker` on @react-native-documents/picker.

import { errorCodes, pick, pickDirectory } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { get_uri_name } from './absolute-paths.js'
import { describe_source, release_sources } from './sources'

// Providers label M4B as audio, video or binary data, so the filters are broad and content decides. Covers and CUE sheets are included.
const FILE_TYPES = Platform.select({
  ios: { audio: ['public.data'], export: ['public.json'] },
  android: {
    audio: [
      'audio/*', 'video/mp4', 'application/zip', 'application/x-zip-compressed', 'application/x-flac', 'application/x-cue',
      'application/octet-stream', 'image/jpeg', 'image/png'
    ],
    export: ['application/json', 'text/plain', 'application/octet-stream']
  }
})

// A second tap, while the picker is opening, selects nothing; the first call receives the selection.
const handle_picker_error = (error) =>
  [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code) ? [] : Promise.reject(error)

const create_source = ({ uri, name, size }) => ({ uri, name: name ?? get_uri_name(uri), size_bytes: size ?? null, is_directory: false })

export const document_picker = {
  // The default mode makes iOS copy the selection before free space can be checked.
  pick_files: ({ kind }) => pick({ mode: 'open', allowMultiSelection: kind === 'audio', type: FILE_TYPES[kind] })
    .then((documents) => documents.map(create_source), handle_picker_error),
  pick_directory: () => pickDirectory({ requestLongTermAccess: false })
    .then(async ({ uri }) => [{ ...await describe_source(uri), is_directory: true }], handle_picker_error),
  release_sources
}
