// Runs the contracts of test/contracts against the Node stand-ins.

import { mkdir, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { after, describe, test } from 'node:test'

import { create_archive_extractor } from '#dev/node/archive-extractor.js'
import { create_file_system } from '#dev/node/file-system.js'
import { image_resizer } from '#dev/node/image-resizer.js'
import { contract as archive_extractor_contract } from '#test/contracts/archive-extractor.js'
import { contract as file_system_contract } from '#test/contracts/file-system.js'
import { contract as image_resizer_contract } from '#test/contracts/image-resizer.js'
import { declare_contract_tests } from '#test/contracts/run-contract.js'
import { start_contract_server } from '#test/support/contract-server.js'
import { decode_image } from '#test/support/decode-image.js'
import { create_scratch_directory } from '#test/support/scratch-file-system.js'

const CONTRACTS = {
  archive_extractor: archive_extractor_contract,
  file_system: file_system_contract,
  image_resizer: image_resizer_contract
}

const server = await start_contract_server()
after(server.close)

const create_subject = async (test_context) => {
  const root_directory = await create_scratch_directory(test_context)
  const file_system = create_file_system({ root_directory })
  const archive_extractor = create_archive_extractor({ file_system, root_directory })

  const create_source_directory = async (content_by_path) => {
    const parent_directory = await create_scratch_directory(test_context)
    for (const [path, content] of Object.entries(content_by_path)) {
      await mkdir(dirname(join(parent_directory, path)), { recursive: true })
      await writeFile(join(parent_directory, path), content)
    }
    return (await file_system.list_source_directory({ uri: parent_directory }))[0]
  }

  return { archive_extractor, file_system, image_resizer, create_source_directory, decode_image, server_url: server.url }
}

for (const [name, contract] of Object.entries(CONTRACTS)) {
  describe(`Node stand-in, ${name}`, () => declare_contract_tests({ test, contract, create_subject }))
}
