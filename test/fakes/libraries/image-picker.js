// The native module of react-native-image-picker. Cancellation and failure are results, not rejections.

import { pathToFileURL } from 'node:url'

import { NativeModules } from 'react-native'

import { CACHES_DIRECTORY, create_files } from './phone-storage.js'

let next_result = { didCancel: true }

/** Sets the content of the image that the user picks next; null cancels. */
export const select_image = (content) => {
  next_result = content === null
    ? { didCancel: true }
    : { assets: create_files({ 'picked.jpg': content }, CACHES_DIRECTORY).map((path) => ({ uri: pathToFileURL(path).href })) }
}

export const fail_image_picker = () => { next_result = { errorCode: 'others', errorMessage: 'Activity error' } }

NativeModules.ImagePicker = { launchImageLibrary: (options, on_result) => setImmediate(on_result, next_result) }
