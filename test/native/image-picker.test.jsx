import { create_file_system } from '#native/file-system.js'
import { image_picker } from '#native/image-picker.js'
import { contract } from '#test/contracts/image-picker.js'
import { assert_service_error, declare_contract_tests } from '#test/contracts/run-contract.js'
import { fail_image_picker, select_image } from '#test/fakes/libraries/image-picker.js'

declare_contract_tests({ test, contract, create_subject: () => ({ image_picker, file_system: create_file_system(), select_image }) })

test('a picker failure rejects instead of passing as a cancellation', async () => {
  fail_image_picker()
  await assert_service_error(image_picker.pick_image(), 'io_error')
})
