/** Creates a synchronous single-event emitter. `subscribe` returns the function that unsubscribes. */
export const create_emitter = () => {
  const listeners = new Set()
  return {
    subscribe: (listener) => {
      listeners.add(listener)
      return () => { listeners.delete(listener) }
    },
    emit: (event) => {
      for (const listener of [...listeners]) listener(event)
    }
  }
}
