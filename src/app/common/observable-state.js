import { create_emitter } from './emitter.js'

/** Creates the immutable state of a controller. `set_state` merges its `fields`, and notifies listeners only of a change. */
export const create_observable_state = (initial_state) => {
  const emitter = create_emitter()
  let state = initial_state
  return {
    get_state: () => state,
    // A listener can change the state, so each one receives the state at the time of its call.
    subscribe: (listener) => emitter.subscribe(() => listener(state)),
    set_state: (fields) => {
      if (Object.keys(fields).every((key) => fields[key] === state[key])) return
      state = { ...state, ...fields }
      emitter.emit()
    }
  }
}
