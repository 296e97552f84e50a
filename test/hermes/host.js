// The script that precedes the bundle on the Hermes VM: the least of a phone's native side that React Native needs to initialize.

const NATIVE_MODULES = {
  ExceptionsManager: { reportException: ({ message }) => globalThis.print(message) },
  PlatformConstants: { getConstants: () => ({}) },
  SourceCode: { getConstants: () => ({ scriptURL: '' }) },
  NativeReactNativeFeatureFlagsCxx: { enableIntersectionObserverByDefault: () => false, enableMutationObserverByDefault: () => false },
  NativeMicrotasksCxx: { queueMicrotask: (run_task) => { Promise.resolve().then(run_task) } },
  RNGetRandomValues: { getRandomBase64: (length) => btoa(Array.from({ length }, () => String.fromCharCode(Math.random() * 256)).join('')) }
}

const clear_vm_timeout = globalThis.clearTimeout

Object.assign(globalThis, {
  // The VM's own function throws on a missing id, which React Native's ignores.
  clearTimeout: (timer_id) => { if (typeof timer_id === 'number') clear_vm_timeout(timer_id) },
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  nativeLoggingHook: globalThis.print,
  nativeModuleProxy: NATIVE_MODULES
})
