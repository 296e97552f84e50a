import { readFileSync } from 'node:fs'

import { document_picker } from '#native/document-picker.js'
import { create_file_system } from '#native/file-system.js'
import { contract } from '#test/contracts/document-picker.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { select_documents } from '#test/fakes/libraries/documents-picker.js'
import { IS_IOS } from '#test/fakes/libraries/phone-storage.js'

const file_system = create_file_system()
const pick_audio = () => document_picker.pick_files({ kind: 'audio' })

declare_contract_tests({ test, contract, create_subject: () => ({ document_picker, file_system, select_documents }) })

test('a document without metadata is named after its URI', async () => {
  select_documents({ 'My Book.m4b': 'audio' }, { has_metadata: false })
  expect(await pick_audio()).toMatchObject([{ name: expect.stringMatching(IS_IOS ? /^My Book\.m4b$/ : /^msf:\d+$/), size_bytes: null }])
})

test('a second call while the picker is open selects nothing', async () => {
  select_documents({ 'a.m4b': 'audio' })
  expect(await Promise.all([pick_audio(), pick_audio()])).toMatchObject([[{ name: 'a.m4b' }], []])
})

test('release_sources ends access on iOS, and leaves the original untouched', async () => {
  const [original_path] = select_documents({ 'a.m4b': 'audio' })
  const sources = await pick_audio()
  await document_picker.release_sources({ sources })
  const is_readable = await file_system.copy_source({ uri: sources[0].uri, path: 'copy' }).then(() => true, () => false)
  expect(is_readable).toBe(!IS_IOS)
  expect(readFileSync(original_path, 'utf8')).toBe('audio')
})
