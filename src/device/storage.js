// Named stores of JSON values, each an SQLite file. Android refuses a value of more than about
// 2 MB, and older phones take at most 999 keys in a batch.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { createTurns } from '#core/turns.js'

const opened = new Map()

const parse = (text) => JSON.parse(text ?? 'null')

function mapValues (object, change) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]))
}

function createStore (name) {
  const store = createAsyncStorage(name)
  // The library runs calls side by side, so a write could land after the removal that followed it.
  const inTurn = createTurns()

  async function getMany (keys) {
    return mapValues(await inTurn(() => store.getMany(keys)), parse)
  }

  function setMany (values) {
    const texts = mapValues(values, JSON.stringify)

    return inTurn(() => store.setMany(texts))
  }

  const removeMany = (keys) => inTurn(() => store.removeMany(keys))

  return {
    getMany,
    setMany,
    removeMany,
    get: async (key) => (await getMany([key]))[key],
    set: (key, value) => setMany({ [key]: value }),
    remove: (key) => removeMany([key]),
    keys: () => inTurn(() => store.getAllKeys()),
    clear: () => inTurn(() => store.clear())
  }
}

function open (name) {
  if (!opened.has(name)) opened.set(name, createStore(name))

  return opened.get(name)
}

export const storage = { open }
