// Resolves as Metro does: a package that exports only ES modules is loadable too.

const resolve_request = require('react-native-worklets/jest/resolver.js')

module.exports = (request, options) => {
  try {
    return resolve_request(request, options)
  } catch {
    return resolve_request(request, { ...options, conditions: [...options.conditions ?? [], 'import'] })
  }
}
