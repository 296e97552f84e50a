// Runs every contract of test/contracts against the browser stand-ins, inside Chromium.

import { readdirSync } from 'node:fs'
import { after, describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { build } from 'vite'

import { launch_chromium } from '#test/support/chromium.js'
import { start_contract_server } from '#test/support/contract-server.js'

const CONTRACTS_URL = new URL('../contracts/', import.meta.url)

const bundle_contracts = async () => {
  const lib = { entry: fileURLToPath(new URL('browser/main.js', CONTRACTS_URL)), formats: ['es'] }
  const options = { lib, write: false, minify: false, rolldownOptions: { output: { codeSplitting: false } } }
  const [{ output }] = await build({ configFile: false, logLevel: 'error', build: options })
  return output[0].code
}

const file_names = readdirSync(CONTRACTS_URL).filter((name) => name.endsWith('.js') && name !== 'run-contract.js')
const contracts = await Promise.all(file_names.map(async (file_name) => ({
  file_name,
  ...await import(new URL(file_name, CONTRACTS_URL))
})))
const [script, server, browser] = await Promise.all([bundle_contracts(), start_contract_server(), launch_chromium()])
const page = await browser.newPage()

after(async () => {
  await browser.close()
  server.close()
})

for (const { file_name, contract } of contracts) {
  describe(`browser stand-in, ${file_name}`, () => {
    for (const title of Object.keys(contract)) {
      test(title, async () => {
        await page.goto(server.url)
        await page.addScriptTag({ type: 'module', content: script })
        await page.waitForFunction(() => window.run_contract_check !== undefined)
        await page.evaluate((params) => window.run_contract_check(params), { file_name, title })
      })
    }
  })
}
