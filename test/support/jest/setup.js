// Gives each Jest environment the globals of a phone where Node's differ.

// React Native's signals have no `reason` and no `throwIfAborted`.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller.js'

Object.assign(globalThis, { AbortController, AbortSignal })

// The app runs until its process ends, so a pending timer, such as a cache expiry, must not keep Jest running.
const set_node_timeout = globalThis.setTimeout
globalThis.setTimeout = (...timer_arguments) => set_node_timeout(...timer_arguments).unref()
