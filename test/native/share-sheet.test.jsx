import { create_share_sheet } from '#native/share-sheet.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { contract } from '#test/contracts/share-sheet.js'
import { read_shared_item, share_dialog } from '#test/fakes/libraries/share.js'

const EXPORT = { file_name: 'Either/Or.md', mime_type: 'text/markdown', text: '# Either/Or' }

declare_contract_tests({ test, contract, create_subject: () => ({ share_sheet: create_share_sheet(), read_shared_item }) })

test('a dismissed sheet resolves', async () => {
  share_dialog.is_dismissed = true
  await expect(create_share_sheet().share_file(EXPORT)).resolves.toBeUndefined()
  await expect(create_share_sheet().share_text(EXPORT)).resolves.toBeUndefined()
})

test('an export has its MIME type and a safe name, and is removed at the next launch', async () => {
  await create_share_sheet().share_file(EXPORT)
  expect([share_dialog.options.type, read_shared_item().file_name]).toEqual(['text/markdown', 'Either_Or.md'])
  create_share_sheet()
  expect(read_shared_item).toThrow('ENOENT')
})
