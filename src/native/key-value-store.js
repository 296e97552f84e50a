// `KeyValueStore` on react-native-mmkv-storage.

import { MMKVLoader } from 'react-native-mmkv-storage'

export const key_value_store = {
  open_instance: async ({ name }) => {
    const instance = new MMKVLoader().withInstanceID(name).disableIndexing().initialize()
    const keys = await instance.indexer.getKeys()
    return {
      // The library marks each instance with a key of its name.
      initial_keys: keys.filter((key) => key !== name),
      get_item: (key) => instance.getString(key),
      set_item: (key, value) => { instance.setString(key, value) },
      remove_item: (key) => { instance.removeItem(key) }
    }
  }
}
