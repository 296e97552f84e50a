// The Redux store holds transient app state. Stored records are not copied into
// it: screens subscribe to their tables, so a checkpoint costs the same in any library.

import { combineSlices, configureStore } from '@reduxjs/toolkit'

import { catalog_api } from './catalog-api.js'
import { import_slice, playback_slice, sync_slice } from './mirrors.js'
import { toast_slice } from './toast.js'

/** Creates the store, whose thunks receive `context` as their third argument. */
export const create_store = ({ context }) => configureStore({
  reducer: combineSlices(catalog_api, import_slice, playback_slice, sync_slice, toast_slice),
  middleware: (get_default_middleware) => get_default_middleware({
    thunk: { extraArgument: context },
    // A toast carries its action's callback, and an import review can hold thousands of tracks.
    serializableCheck: false,
    immutableCheck: false
  }).concat(catalog_api.middleware)
})
