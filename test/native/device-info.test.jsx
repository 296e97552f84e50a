import { device_info } from '#native/device-info.js'
import { contract } from '#test/contracts/device-info.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'

declare_contract_tests({ test, contract, create_subject: () => ({ device_info }) })
