// The Photos tab.

import { formatMonth } from './dates.js'

export const photosStrings = {
  jump: 'الانتقال إلى شهر',
  jumpFrom: (month) => `${formatMonth(month)}، الانتقال إلى شهر آخر`,
  selectMonth: 'تحديد الشهر',
  selectAllOf: (month) => `تحديد كل صور ${formatMonth(month)}`,
  waiting: 'بانتظار النسخ الاحتياطي',
  emptyTitle: 'لا توجد صور بعد',
  emptyHint: 'شغّل النسخ الاحتياطي لتظهر هنا صورك ومقاطع الفيديو.',
  backingUpTitle: 'لم تُنسخ أي صورة بعد',
  backingUpHint: 'تظهر هنا صورك ومقاطع الفيديو فور نسخها.',
  startBackup: 'إعداد النسخ الاحتياطي'
}
