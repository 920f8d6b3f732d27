// The Photos tab.

import { formatMonth } from './dates.js'

export const photosStrings = {
  backup: 'نسخ المعرض احتياطيًا',
  jump: 'الانتقال إلى شهر',
  jumpFrom: (month) => `${formatMonth(month)}، الانتقال إلى شهر آخر`,
  emptyTitle: 'لا توجد صور بعد',
  emptyHint: 'شغّل النسخ الاحتياطي لتظهر هنا صورك ومقاطع الفيديو.',
  startBackup: 'إعداد النسخ الاحتياطي'
}
