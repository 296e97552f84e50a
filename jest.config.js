// Runs test/native twice under React Native's preset: as iOS and as Android.

import { readdirSync } from 'node:fs'

// Packages that publish only JSX, Flow, TypeScript or ES modules to React Native.
const TRANSFORMED_PACKAGES = [
  '@?react-native', '@borewit', '@dr.pogodin', '@exodus', '@noble', '@reduxjs', '@shopify', '@tokenizer', 'chai', 'file-type', 'immer',
  'lucide-', 'media-typer', 'music-metadata', 'p-limit', 'react-error-boundary', 'react-redux', 'react-router-native', 'strtok3',
  'token-types', 'uint8array-extras', 'uuid', 'win-guid', 'yocto-queue'
]

const LIBRARY_FAKES = readdirSync(new URL('test/fakes/libraries', import.meta.url)).map((name) => `<rootDir>/test/fakes/libraries/${name}`)

const create_project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/native/*.test.jsx'],
  resolver: '<rootDir>/test/support/jest/resolver.cjs',
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js', ...LIBRARY_FAKES],
  // music-metadata loads its parsers with `import()`, which Metro also turns into `require`.
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }] },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`]
})

// Most of a cold run is the transformation of the app, once per platform.
export default { projects: ['ios', 'android'].map(create_project), maxWorkers: 2, testTimeout: 60_000 }
