module.exports = {
  dependencies: {
    // Only the Android adapters import it.
    'react-native-file-access': { platforms: { ios: null } }
  }
}
