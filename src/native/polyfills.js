// The globals that the app's libraries need and Hermes lacks: `crypto.getRandomValues` and `TextDecoder`.

import 'react-native-get-random-values'

import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

globalThis.TextDecoder ??= TextDecoder
