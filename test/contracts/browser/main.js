// Exposes every contract to test/e2e/contracts.test.js. The subject is the browser stand-ins with their
// controls and device.js, plus the result of `extend_subject` where subjects/ has a file of the contract's name.

import { create_browser_services } from '#dev/browser/create-services.js'

import { create_device } from './device.js'

const contract_modules = import.meta.glob('../*.js', { eager: true })
const subject_modules = import.meta.glob('./subjects/*.js', { eager: true })

window.run_contract_check = async ({ file_name, title }) => {
  const { services, controls } = await create_browser_services({ device_name: crypto.randomUUID() })
  const subject = { ...services, ...controls, ...create_device({ ...services, ...controls }) }
  const extension = await subject_modules[`./subjects/${file_name}`]?.extend_subject(subject)
  await contract_modules[`../${file_name}`].contract[title]({ ...subject, ...extension })
}
