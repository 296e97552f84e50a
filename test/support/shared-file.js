import { readFile } from 'node:fs/promises'

/** Resolves with the `file_name` and `text` that `run_action` passes to the browser's share sheet. */
export const capture_shared_file = async (page, run_action) => {
  const [download] = await Promise.all([page.waitForEvent('download'), run_action()])
  return { file_name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') }
}
