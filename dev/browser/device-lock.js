// A phone runs one process of the app. Two tabs on one device's storage would overwrite
// each other's records and empty each other's temporary directory.

const WAITING_MESSAGE = 'Flyleaf is open in another tab. It will start here when you close that one.'

/** Resolves when this window holds the lock on the storage of `device_name`. Closing or killing the window releases it. */
export const acquire_device_lock = async ({ device_name }) => {
  const request_lock = (options) => new Promise((resolve) => navigator.locks.request(`flyleaf-${device_name}`, options, (lock) => {
    resolve(lock)
    return lock && new Promise(() => {})
  }))
  if (await request_lock({ ifAvailable: true })) return

  const notice = Object.assign(document.createElement('p'), { className: 'lock-notice', role: 'status', textContent: WAITING_MESSAGE })
  document.getElementById('root').append(notice)
  await request_lock({})
  notice.remove()
}
