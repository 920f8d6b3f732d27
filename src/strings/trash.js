// The Trash screen.

import { TRASH_DAYS } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'

import { formatTimeSpan } from './dates.js'
import { isolate, quoted } from './format.js'

export const trashStrings = {
  title: 'سلة المحذوفات',
  keptFor: `يمكنك استعادة ما تحذفه خلال ${formatTimeSpan(TRASH_DAYS * DAY_MS)}.`,
  emptyTitle: 'السلة فارغة',
  lockedFoldersNote: 'ما حُذف من مجلد محمي لا يظهر هنا إلا بعد فتح ذلك المجلد.',

  deletedBy: (name) => `حُذف بواسطة ${isolate(name)}`,
  goesIn: (ms) => `يُحذف نهائيًا بعد ${formatTimeSpan(ms)}`,
  restore: 'استعادة',

  purge: 'حذف نهائي',
  purgeQuestion: (name) => `حذف ${quoted(name)} نهائيًا؟`,
  purgeWarning: 'لن تتمكن من استعادته بعد ذلك.',
  purged: 'تم الحذف نهائيًا',

  empty: 'إفراغ السلة',
  emptyQuestion: 'إفراغ سلة المحذوفات؟',
  emptyWarning: 'سيُحذف كل ما يظهر فيها نهائيًا، ولن تتمكن من استعادته.',
  emptied: 'تم إفراغ السلة'
}
