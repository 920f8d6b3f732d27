// A fake BillingService. It knows the free plan, and fails a purchase on demand.

import { FREE_QUOTA_BYTES } from '@khizana/common/limits.js'

const PLAN = { id: 'free', quotaBytes: FREE_QUOTA_BYTES }

export function createBillingStandIn () {
  let failsNextPurchase = false

  function purchase (planId) {
    const fails = failsNextPurchase || planId !== PLAN.id
    failsNextPurchase = false
    if (fails) throw new Error('The purchase failed')

    return PLAN
  }

  return {
    open: (run) => run.nativeCalls({ getPlan: () => PLAN, purchase, restore: () => PLAN }),
    controls: { failNextPurchase () { failsNextPurchase = true } }
  }
}
