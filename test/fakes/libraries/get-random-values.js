// The native module of react-native-get-random-values.

import { randomBytes } from 'node:crypto'

import { NativeModules } from 'react-native'

NativeModules.RNGetRandomValues = { getRandomBase64: (byte_count) => randomBytes(byte_count).toString('base64') }
