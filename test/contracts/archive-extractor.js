// Subject: `archive_extractor`, an empty `file_system`, and `create_source_directory` as in file-system.js.

import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js'
import { assert } from 'chai'

import { assert_service_error } from './run-contract.js'

const ENTRIES = [['Émile 100%/1.mp3', 'first'], ['Émile 100%/2.mp3', 'second'], ['notes.txt', 'third']]
const PARAMS = { path: 'a.zip', entry_names: ['Émile 100%/1.mp3', 'Émile 100%/2.mp3'], output_directory: 'output' }

/** Each entry is `[name, text, zip.js options]`. */
export const create_archive = async (entries = ENTRIES) => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false })
  for (const [name, text, options] of entries) await writer.add(name, text && new TextReader(text), options)
  return writer.close()
}

const store_archive = async (file_system, content) => {
  await file_system.write_file({ path: PARAMS.path, content })
  await file_system.create_directory({ path: PARAMS.output_directory })
}

export const contract = {
  'list_entries describes files, directories and encrypted entries': async ({ archive_extractor, file_system }) => {
    const entries = [['本/'], ['本/1.mp3', 'audio'], ['2.mp3', 'secret', { password: 'x', zipCrypto: true }]]
    await store_archive(file_system, await create_archive(entries))
    assert.deepEqual(await archive_extractor.list_entries(PARAMS), [
      { name: '本/', size_bytes: 0, is_directory: true, is_encrypted: false },
      { name: '本/1.mp3', size_bytes: 5, is_directory: false, is_encrypted: false },
      { name: '2.mp3', size_bytes: 6, is_directory: false, is_encrypted: true }
    ])
  },

  'extract_entries writes only the named entries, with progress that ends at 1': async ({ archive_extractor, file_system }) => {
    await store_archive(file_system, await create_archive())
    const fractions = []
    await archive_extractor.extract_entries({ ...PARAMS, on_progress: (fraction) => fractions.push(fraction) })
    assert.equal(await file_system.read_text({ path: 'output/Émile 100%/2.mp3' }), 'second')
    assert.isFalse(await file_system.has_path({ path: 'output/notes.txt' }))
    assert.deepEqual(fractions, [...fractions].sort((first, second) => first - second))
    assert.equal(fractions.at(-1), 1)
  },

  'a source is read in place, or after a copy where can_read_source is false': async ({
    archive_extractor, file_system, create_source_directory
  }) => {
    const source_directory = await create_source_directory({ 'My Books/é 100%.zip': await create_archive() })
    const [{ uri }] = await file_system.list_source_directory(source_directory)
    const archive = await archive_extractor.can_read_source({ uri }) ? { uri } : { path: 'copy.zip' }
    if (archive.path) await file_system.copy_source({ uri, path: archive.path })
    assert.lengthOf(await archive_extractor.list_entries(archive), ENTRIES.length)
    await archive_extractor.extract_entries({ ...archive, entry_names: ['notes.txt'], output_directory: 'output' })
    assert.equal(await file_system.read_text({ path: 'output/notes.txt' }), 'third')
  },

  'names that are not UTF-8 are read as CP437': async ({ archive_extractor, file_system }) => {
    const create_entry = (byte) =>
      [`${byte}`, `${byte}`, { useUnicodeFileNames: false, encodeText: (text) => text ? Uint8Array.of(byte, 0x2E, 0x61) : undefined }]
    await store_archive(file_system, await create_archive([0xA0, 0xA1].map(create_entry)))
    const entry_names = (await archive_extractor.list_entries(PARAMS)).map((entry) => entry.name)
    assert.deepEqual(entry_names, ['á.a', 'í.a'])
    await archive_extractor.extract_entries({ ...PARAMS, entry_names })
    assert.deepEqual(await Promise.all(entry_names.map((name) => file_system.read_text({ path: `output/${name}` }))), ['160', '161'])
  },

  'a symbolic link is listed but not written': async ({ archive_extractor, file_system }) => {
    await store_archive(file_system, await create_archive([...ENTRIES, ['link.mp3', 'notes.txt', { unixMode: 0o120777 }]]))
    await archive_extractor.extract_entries({ ...PARAMS, entry_names: ['notes.txt', 'link.mp3'] })
    assert.lengthOf(await archive_extractor.list_entries(PARAMS), 4)
    assert.isFalse(await file_system.has_path({ path: 'output/link.mp3' }))
  },

  'a truncated archive rejects with corrupt_archive': async ({ archive_extractor, file_system }) => {
    await store_archive(file_system, (await create_archive()).subarray(0, 100))
    await assert_service_error(archive_extractor.list_entries(PARAMS), 'corrupt_archive')
    await assert_service_error(archive_extractor.extract_entries(PARAMS), 'corrupt_archive')
  },

  'extract_entries can be aborted during and before its work': async ({ archive_extractor, file_system }) => {
    await store_archive(file_system, await create_archive())
    const controller = new AbortController()
    const params = { ...PARAMS, signal: controller.signal, on_progress: () => controller.abort() }
    await assert_service_error(archive_extractor.extract_entries(params), 'aborted')
    await assert_service_error(archive_extractor.extract_entries(params), 'aborted')
    assert.isFalse(await file_system.has_path({ path: 'output/Émile 100%/2.mp3' }))
  }
}
