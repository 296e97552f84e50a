// Locates and launches the installed Chromium.

import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

import { chromium } from 'playwright-core'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** Returns the executable in CHROMIUM_PATH or on PATH, or undefined when there is none. */
export const find_chromium = () => {
  const path_candidates = process.env.PATH.split(delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
  return (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : path_candidates).find(existsSync)
}

export const launch_chromium = () => chromium.launch({
  executablePath: find_chromium(),
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu-compositing', '--disable-quic', '--disable-sync']
})
