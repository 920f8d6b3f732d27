// Opens the store that the settings name. Every store has the same four calls:
//
//   put({ name, sizeBytes, source })  Resolves once the object is durable, and leaves nothing
//                                     otherwise. An error of the stream `source` comes back as it is.
//   read({ name, start, end })        Yields that range (`end` inclusive), or as much of it as
//                                     there is. A missing object throws DamagedObject.
//   remove(name)                      A missing object is not an error.
//   list(shard)                       Yields the names in one shard, an array at a time.
//
// Anything else that goes wrong throws StoreUnavailable.

import { openDiskStore } from './disk-store.js'
import { createS3Store } from './s3-store.js'

export async function openStore (settings) {
  if (settings.s3) return createS3Store(settings.s3)

  return openDiskStore({ dataDir: settings.dataDir })
}
