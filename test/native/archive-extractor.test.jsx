import { create_archive_extractor } from '#native/archive-extractor.js'
import { create_file_system } from '#native/file-system.js'
import { contract, create_archive } from '#test/contracts/archive-extractor.js'
import { assert_service_error, declare_contract_tests } from '#test/contracts/run-contract.js'
import { disk } from '#test/fakes/libraries/phone-storage.js'
import { create_source_directory } from '#test/support/jest/pick-directory.js'

const archive_extractor = create_archive_extractor()
const file_system = create_file_system()

declare_contract_tests({ test, contract, create_subject: () => ({ archive_extractor, file_system, create_source_directory }) })

test('a full disk rejects with no_space, and progress does not return to 0', async () => {
  await file_system.write_file({ path: 'a.zip', content: await create_archive([['1.mp3', 'fits'], ['2.mp3', 'does not fit']]) })
  disk.free_bytes = 5
  const on_progress = jest.fn()
  const params = { path: 'a.zip', entry_names: ['1.mp3', '2.mp3'], output_directory: 'output', on_progress }
  await assert_service_error(archive_extractor.extract_entries(params), 'no_space')
  expect(on_progress.mock.calls).toEqual([[0.5]])
})
