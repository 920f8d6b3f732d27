// The row of Settings that names the plan.

import { useQuery } from '@tanstack/react-query'

import { planStrings } from '#strings/account.js'
import { ListRow } from '#views/components/list-row.jsx'
import { useDevice } from '#views/hooks/use-core.js'

export function PlanRow () {
  const { billing } = useDevice()
  const { data: plan } = useQuery({ queryKey: ['plan'], queryFn: billing.getPlan, meta: { persist: false } })

  return <ListRow title={planStrings.title} detail={plan && planStrings.free(plan.quotaBytes)} />
}
