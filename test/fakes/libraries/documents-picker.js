// The native module of @react-native-documents/picker, after DocPicker.swift and RNDocumentPickerModule.kt.

import { statSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

import { NativeModules } from 'react-native'

import { create_files, create_native_error, grant_access, IS_IOS, revoke_access } from './phone-storage.js'

let selection = null
let is_presenting = false

/** Sets what the user picks next, and returns its paths; null cancels. Without `has_metadata`, names and sizes are null. */
export const select_documents = (content_by_path, { has_metadata = true } = {}) => {
  selection = content_by_path && { paths: create_files(content_by_path), has_metadata }
  return selection?.paths
}

const present_picker = async () => {
  if (is_presenting) throw create_native_error('ASYNC_OP_IN_PROGRESS', 'Warning: previous promise did not settle')
  is_presenting = true
  await new Promise((resolve) => setImmediate(resolve))
  is_presenting = false
  if (selection === null) throw create_native_error('OPERATION_CANCELED', 'user canceled the document picker')
  return selection
}

NativeModules.RNDocumentPicker = {
  pick: async ({ mode, allowMultiSelection }) => {
    if (mode !== 'open') throw new Error(`mode ${mode} copies every selected file before it resolves`)
    const { paths, has_metadata } = await present_picker()
    return paths.slice(0, allowMultiSelection ? Infinity : 1).map((path) => ({
      uri: grant_access(path),
      name: has_metadata ? basename(path) : null,
      size: has_metadata ? statSync(path).size : null,
      nativeType: null,
      error: null
    }))
  },
  pickDirectory: async () => ({ uri: grant_access((await present_picker()).paths[0]) }),
  releaseSecureAccess: async (uris) => {
    if (IS_IOS) for (const uri of uris) revoke_access(fileURLToPath(uri))
  }
}
