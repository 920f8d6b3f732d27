// The limit on how deep folders go, which bounds every walk up the tree.

import { MAX_FOLDER_DEPTH } from '@khizana/common/limits.js'
import { sql } from 'drizzle-orm'

import { depthOf } from '#server/access/lineage.js'
import { ApiError } from '#server/http/api-error.js'

/** Checks that `item` with all beneath it, or else one new folder, fits inside `parentId`. */
export async function requireDepth (tx, { parentId, item }) {
  if (parentId === null || item?.type === 'file') return

  const { rows: [{ depth }] } = await tx.execute(
    sql`select ${depthOf(parentId)} + ${item ? levelsOf(item) : 1} as depth`
  )
  if (depth <= MAX_FOLDER_DEPTH) return

  throw new ApiError('invalid_request', {
    message: `Folders can be at most ${MAX_FOLDER_DEPTH} levels deep`,
    reason: 'tooDeep',
    limit: MAX_FOLDER_DEPTH
  })
}

function levelsOf (folder) {
  return sql`(
    with recursive subtree as (
      select ${folder.id}::uuid as id, 1 as level
      union all
      select child.id, level + 1 from subtree join items child on child.parent_id = subtree.id
      where child.type = 'folder' and child.trash_id is not distinct from ${folder.trashId}
    )
    select max(level) from subtree
  )`
}
