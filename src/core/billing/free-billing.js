// The BillingService of a release that has one plan, and that one free.

import { FREE_QUOTA_BYTES } from '@khizana/common/limits.js'

const FREE_PLAN = { id: 'free', quotaBytes: FREE_QUOTA_BYTES }

export const freeBilling = {
  getPlan: async () => FREE_PLAN,
  restore: async () => FREE_PLAN,

  async purchase (planId) {
    if (planId !== FREE_PLAN.id) throw new Error('There is no such plan')

    return FREE_PLAN
  }
}
