// Subject: `image_picker`, `file_system`, and `select_image(content)`, which sets what the user picks next; null cancels.

import { assert } from 'chai'

export const contract = {
  'pick_image resolves with a URI that copy_source reads': async ({ image_picker, file_system, select_image }) => {
    select_image('pixels')
    const { uri } = await image_picker.pick_image()
    await file_system.copy_source({ uri, path: 'cover' })
    assert.equal(await file_system.read_text({ path: 'cover' }), 'pixels')
  },

  'a cancelled picker resolves with null': async ({ image_picker, select_image }) => {
    select_image(null)
    assert.isNull(await image_picker.pick_image())
  }
}
