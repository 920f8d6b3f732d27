// A fake BillingService. It knows the free plan, and fails a purchase on demand.

import { freeBilling } from '#core/billing/free-billing.js'

export function createBillingStandIn () {
  let failsNextPurchase = false

  function purchase (planId) {
    if (!failsNextPurchase) return freeBilling.purchase(planId)

    failsNextPurchase = false
    throw new Error('The purchase failed')
  }

  return {
    open: (run) => run.nativeCalls({ ...freeBilling, purchase }),
    controls: { failNextPurchase () { failsNextPurchase = true } }
  }
}
