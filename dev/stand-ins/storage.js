// Stands in for src/device/storage.js, with the limits of SQLite on Android.

const MAX_VALUE_BYTES = 2 * 1024 * 1024
const MAX_BATCH_KEYS = 999

function checkBatch (keys) {
  if (keys.length > MAX_BATCH_KEYS) throw new Error('too many SQL variables')
}

export function createStorageStandIn () {
  const stores = new Map()
  const counts = { writtenBytes: 0 }

  function callsFor (rows) {
    function get (key) {
      return JSON.parse(rows.get(key) ?? 'null')
    }

    function set (key, value) {
      const text = JSON.stringify(value)
      const sizeBytes = new TextEncoder().encode(text).length
      if (sizeBytes > MAX_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow')

      counts.writtenBytes += key.length + sizeBytes
      rows.set(key, text)
    }

    return {
      get,
      set,
      remove (key) { rows.delete(key) },
      keys: () => [...rows.keys()].sort(),
      clear: () => rows.clear(),

      getMany (keys) {
        checkBatch(keys)

        return Object.fromEntries(keys.map((key) => [key, get(key)]))
      },

      setMany (values) {
        checkBatch(Object.keys(values))
        for (const [key, value] of Object.entries(values)) set(key, value)
      },

      removeMany (keys) {
        checkBatch(keys)
        for (const key of keys) rows.delete(key)
      }
    }
  }

  function dump () {
    const valuesOf = (rows) => Object.fromEntries([...rows].map(([key, text]) => [key, JSON.parse(text)]))
    const used = [...stores].filter(([, rows]) => rows.size > 0)

    return Object.fromEntries(used.map(([name, rows]) => [name, valuesOf(rows)]))
  }

  return {
    open: (run) => ({
      open (name) {
        if (!/^[\w.-]+$/.test(name)) throw new Error(`"${name}" cannot name a database file`)
        if (!stores.has(name)) stores.set(name, new Map())

        return run.nativeCalls(callsFor(stores.get(name)))
      }
    }),

    reinstall: () => stores.clear(),
    controls: { counts, dump }
  }
}
