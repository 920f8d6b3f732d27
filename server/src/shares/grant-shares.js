// Gives a share, and changes what a share allows.

import { PERMISSIONS } from '@khizana/common/permissions.js'
import { MINUTE_MS } from '@khizana/common/time.js'
import { and, eq } from 'drizzle-orm'

import { changeItem } from '#server/access/change-item.js'
import { shares } from '#server/db/schema/shares.js'
import { ApiError } from '#server/http/api-error.js'
import { countAttempt } from '#server/http/rate-limit.js'
import { recordShareReceived, sendPush } from '#server/notifications/notifications.js'
import { releaseUploaders, withReshares } from './end-shares.js'
import { requirePerson } from './find-person.js'
import { findShare, requireManagedShare } from './find-share.js'
import { peopleIn } from './participants.js'
import { readShareJson } from './share-json.js'
import { chooseSource, editCeiling, fitToType, isWithin } from './share-rules.js'

const NEW_SHARES = { name: 'new shares', max: 60, windowMs: MINUTE_MS }

/** Sharing again with the same person edits the caller's own share to them. */
export async function shareItem (services, { caller, itemType, itemId, publicId, perms }) {
  await countAttempt(services, { rule: NEW_SHARES, key: caller.uid })

  const request = { caller, itemId, type: itemType, need: 'reshare' }
  const outcome = await changeItem(services, request, async ({ tx, access }) => {
    const grantee = await requirePerson(tx, { caller, publicId })
    if (grantee.uid === caller.uid) throw new ApiError('self_share')
    if (grantee.uid === access.ownerUid) throw new ApiError('share_with_owner')

    const [share] = await tx.select().from(shares).where(and(
      eq(shares.itemId, itemId),
      eq(shares.granteeUid, grantee.uid),
      eq(shares.grantedByUid, caller.uid)
    ))

    const wanted = { caller, access, perms: fitToType(perms, itemType) }
    if (share) return updateShare(tx, { ...wanted, share })

    return insertShare(tx, { ...wanted, grantee, now: services.clock.now() })
  })

  return announce(services, outcome)
}

export async function editShare (services, { caller, shareId, perms }) {
  const { itemId } = await requireManagedShare(services.db, { caller, shareId })

  const outcome = await changeItem(services, { caller, itemId, need: 'view' }, async ({ tx, access }) => {
    const share = await requireManagedShare(tx, { caller, shareId })

    return updateShare(tx, { caller, access, share, perms: fitToType(perms, access.item.type) })
  })

  return announce(services, outcome)
}

async function insertShare (tx, { caller, access, grantee, perms, now }) {
  const [share] = await tx.insert(shares).values({
    ...perms,
    itemId: access.item.id,
    ownerUid: access.ownerUid,
    granteeUid: grantee.uid,
    grantedByUid: caller.uid,
    sourceShareId: access.isOwner ? null : requireSource({ access, perms }).id,
    createdAt: new Date(now)
  }).returning()

  return {
    json: await readShareJson(tx, { caller, shareId: share.id }),
    changed: [share],
    push: await recordShareReceived(tx, { caller, share, itemType: access.item.type })
  }
}

async function updateShare (tx, { caller, access, share, perms }) {
  // A reshare moves to another source only to gain what its present one cannot give. Its own
  // descendants cannot give that either, so it never comes to depend on one of them.
  const source = share.sourceShareId && await findShare(tx, share.sourceShareId)
  const keepsSource = isWithin(perms, editCeiling({ caller, share, source }))
  const sourceShareId = keepsSource ? share.sourceShareId : requireSource({ access, perms }).id

  await tx.update(shares).set({ ...perms, sourceShareId }).where(eq(shares.id, share.id))

  const lost = PERMISSIONS.filter((permission) => share[permission] && !perms[permission])
  const changed = [share, ...await takeFromReshares(tx, { share, lost })]
  if (lost.includes('upload')) await releaseUploaders(tx, changed)

  return { json: await readShareJson(tx, { caller, shareId: share.id }), changed }
}

async function takeFromReshares (tx, { share, lost }) {
  if (lost.length === 0) return []

  return tx.update(shares)
    .set(Object.fromEntries(lost.map((permission) => [permission, false])))
    .where(withReshares(eq(shares.sourceShareId, share.id)))
    .returning()
}

function requireSource ({ access, perms }) {
  const source = chooseSource({ heldShares: access.heldShares, perms })
  if (!source) throw new ApiError('no_access')

  return source
}

function announce (services, { json, changed, push }) {
  if (push) sendPush(services, push)
  services.events.sharesChanged(peopleIn(changed))

  return json
}
