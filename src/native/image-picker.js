// `ImagePicker` on react-native-image-picker. The system picker needs no permission.

import { launchImageLibrary } from 'react-native-image-picker'

import { ServiceError } from '#app/services.js'

// Scaling here spares the JavaScript thread a full-size decode. A quality below 1 makes iOS convert HEIC to JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: 1200,
  maxHeight: 1200,
  quality: 0.9,
  assetRepresentationMode: 'compatible'
}

export const image_picker = {
  pick_image: async () => {
    const { assets, errorCode, errorMessage } = await launchImageLibrary(PICKER_OPTIONS)
    if (errorCode) throw new ServiceError({ code: 'io_error', message: `pick_image failed with errorCode ${errorCode}: ${errorMessage}` })
    return assets?.length > 0 ? { uri: assets[0].uri } : null
  }
}
