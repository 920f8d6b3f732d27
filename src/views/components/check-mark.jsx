// Shows whether something is among those selected.

import { Icon } from './icon.jsx'

export function CheckMark ({ checked }) {
  return checked ? <Icon name='checkbox-marked' tone='accent' /> : <Icon name='checkbox-blank-outline' />
}
