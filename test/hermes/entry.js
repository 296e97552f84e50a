// The entry point that Metro bundles for the Hermes VM. It prints the results as one line of JSON.

import '#native/polyfills.js'

import { run_checks } from './checks.js'

run_checks(globalThis.base64_by_name).then((results) => globalThis.print(JSON.stringify(results)))
