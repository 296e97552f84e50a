// Subject: `document_picker`, `file_system`, and `select_documents(content_by_path)`, which sets what the user picks next; null cancels.

import { assert } from 'chai'

const omit_uri = ({ uri, ...source }) => source

export const contract = {
  'pick_files resolves with readable sources': async ({ document_picker, file_system, select_documents }) => {
    select_documents({ 'Émile 100%.m4b': 'first', 'b.zip': 'second' })
    const sources = await document_picker.pick_files({ kind: 'audio' })
    assert.deepEqual(sources.map(omit_uri), [
      { name: 'Émile 100%.m4b', size_bytes: 5, is_directory: false },
      { name: 'b.zip', size_bytes: 6, is_directory: false }
    ])
    await file_system.copy_source({ uri: sources[0].uri, path: 'copy' })
    await document_picker.release_sources({ sources })
    assert.equal(await file_system.read_text({ path: 'copy' }), 'first')
  },

  'pick_directory resolves with one named directory': async ({ document_picker, select_documents }) => {
    select_documents({ 'Émile 100%/1.mp3': 'audio' })
    const sources = await document_picker.pick_directory()
    assert.lengthOf(sources, 1)
    assert.include(sources[0], { name: 'Émile 100%', is_directory: true })
  },

  'a cancelled picker resolves with no sources': async ({ document_picker, select_documents }) => {
    select_documents(null)
    assert.deepEqual(await document_picker.pick_files({ kind: 'export' }), [])
    assert.deepEqual(await document_picker.pick_directory(), [])
  }
}
