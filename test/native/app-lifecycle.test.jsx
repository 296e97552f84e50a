import { Platform } from 'react-native'

import { app_lifecycle } from '#native/app-lifecycle.js'
import { contract, foreground_contract } from '#test/contracts/app-lifecycle.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { press_back, set_foreground } from '#test/fakes/libraries/react-native.js'

declare_contract_tests({
  test,
  contract: Platform.select({ ios: foreground_contract, android: contract }),
  create_subject: () => ({ app_lifecycle, press_back, set_foreground })
})
