// Gives each Jest environment the globals of a phone where Node's differ.

// React Native's signals have no `reason` and no `throwIfAborted`.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller.js'

Object.assign(globalThis, { AbortController, AbortSignal })
