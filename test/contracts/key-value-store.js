// Subject: an empty `key_value_store`. Opening an instance again stands for a restart.

import { assert } from 'chai'

export const contract = {
  'a write is readable at once, and an absent key is null': async ({ key_value_store }) => {
    const instance = await key_value_store.open_instance({ name: 'library' })
    assert.isEmpty(instance.initial_keys)
    assert.isNull(instance.get_item('books/1'))
    instance.set_item('books/1', '{"title":"é本📚"}')
    assert.equal(instance.get_item('books/1'), '{"title":"é本📚"}')
    instance.remove_item('books/1')
    instance.remove_item('books/1')
    assert.isNull(instance.get_item('books/1'))
  },

  'a reopened instance has exactly the keys that were left in it': async ({ key_value_store }) => {
    const instance = await key_value_store.open_instance({ name: 'library' })
    for (const key of ['schema_version', 'books/1', 'books/2']) instance.set_item(key, 'first')
    instance.set_item('books/1', 'second')
    instance.remove_item('books/2')
    const reopened_instance = await key_value_store.open_instance({ name: 'library' })
    assert.sameMembers(reopened_instance.initial_keys, ['schema_version', 'books/1'])
    assert.equal(reopened_instance.get_item('books/1'), 'second')
  },

  'instances share no keys': async ({ key_value_store }) => {
    const library = await key_value_store.open_instance({ name: 'library' })
    library.set_item('books/1', 'text')
    const checkpoints = await key_value_store.open_instance({ name: 'checkpoints' })
    assert.isNull(checkpoints.get_item('books/1'))
  }
}
