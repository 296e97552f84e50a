// Subject: `share_sheet`, and `read_shared_item()`, which resolves with the `file_name` and `text` that the recipient gets.

import { assert } from 'chai'

export const contract = {
  'share_file delivers the name and the exact text': async ({ share_sheet, read_shared_item }) => {
    const item = { file_name: 'Émile 100% #1.csv', text: '\uFEFFtitle\r\n本📚\r\n' }
    await share_sheet.share_file({ ...item, mime_type: 'text/csv' })
    assert.include(await read_shared_item(), item)
  },

  'share_text delivers the text': async ({ share_sheet, read_shared_item }) => {
    await share_sheet.share_text({ text: '“Call me Ishmael.”' })
    assert.include(await read_shared_item(), { text: '“Call me Ishmael.”' })
  }
}
