// Named stores of JSON values, each an SQLite file. Android cannot read back a value of more than
// about 2 MB, and older phones take at most 999 keys in a batch.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

const parse = (text) => JSON.parse(text ?? 'null')

function mapValues (object, change) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]))
}

function open (name) {
  const store = createAsyncStorage(name)

  return {
    get: async (key) => parse(await store.getItem(key)),
    set: (key, value) => store.setItem(key, JSON.stringify(value)),
    remove: (key) => store.removeItem(key),
    getMany: async (keys) => mapValues(await store.getMany(keys), parse),
    setMany: (values) => store.setMany(mapValues(values, JSON.stringify)),
    removeMany: (keys) => store.removeMany(keys),
    keys: () => store.getAllKeys(),
    clear: () => store.clear()
  }
}

export const storage = { open }
