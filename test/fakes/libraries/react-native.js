// Behavior for the AppState and Linking stubs of React Native's Jest preset, and Android's back button.

import { join } from 'node:path'

import { AppState, DeviceEventEmitter, Linking, NativeModules } from 'react-native'

import { create_files, DOCUMENTS_DIRECTORY, grant_access, IS_IOS } from './phone-storage.js'

let has_exited = false

const set_app_state = (app_state) => {
  AppState.currentState = app_state
  DeviceEventEmitter.emit('AppState.change', app_state)
}

/** iOS passes through `inactive` in both directions. */
export const set_foreground = (is_foreground) => {
  if (IS_IOS) set_app_state('inactive')
  set_app_state(is_foreground ? 'active' : 'background')
}

/** Returns false when no listener consumed the press, so that the activity closed. */
export const press_back = () => {
  has_exited = false
  DeviceEventEmitter.emit('hardwareBackPress')
  return !has_exited
}

/** Returns the URIs of files opened with the app. iOS copies them to the app's Inbox, and Android grants access. */
export const create_incoming_files = (content_by_name) =>
  create_files(content_by_name, IS_IOS ? join(DOCUMENTS_DIRECTORY, 'Inbox') : undefined).map(grant_access)

export const emit_url = (url) => DeviceEventEmitter.emit('url', { url })

NativeModules.DeviceEventManager = { invokeDefaultBackPressHandler: () => { has_exited = true } }
AppState.addEventListener.mockImplementation((type, listener) => DeviceEventEmitter.addListener(`AppState.${type}`, listener))
Linking.addEventListener.mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener))

beforeEach(() => {
  AppState.currentState = 'active'
  Linking.getInitialURL.mockResolvedValue(null)
  DeviceEventEmitter.removeAllListeners('url')
})
