// Runs a server script, by default that of `npm start`, as a child process on loopback.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

export const SERVER_SCRIPT_PATH = fileURLToPath(import.meta.resolve('#server/main.js'))

const DEFAULT_ENVIRONMENT = { HOST: '', PORT: '0', RATE_LIMIT_PER_MINUTE: '', TRUSTED_PROXIES: '' }

/** Resolves once the server listens. `stop_server` resolves with the exit code, which is null after SIGKILL. */
export const start_server_process = async ({ database_url, environment, script_path = SERVER_SCRIPT_PATH }) => {
  const child = spawn(process.execPath, [script_path], {
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, DATABASE_URL: database_url, ...environment },
    stdio: ['ignore', 'pipe', 'pipe']
  })
  const exit_code = once(child, 'close').then(([code]) => code)
  let output = ''

  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk
        const match = /listening at (http:[^"\s]+)["\s]/.exec(output)
        if (match) resolve(match[1])
      })
    }
    exit_code.then((code) => reject(new Error(`The server exited with code ${code}: ${output}`)), reject)
  })

  const stop_server = (signal = 'SIGTERM') => {
    child.kill(signal)
    return exit_code
  }

  return { url, stop_server, get_output: () => output }
}
