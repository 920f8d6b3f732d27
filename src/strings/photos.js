// The Photos tab.

import { formatMonth } from './dates.js'

export const photosStrings = {
  jump: 'الانتقال إلى شهر',
  jumpFrom: (month) => `${formatMonth(month)}، الانتقال إلى شهر آخر`,
  selectMonth: 'تحديد الشهر',
  selectAllOf: (month) => `تحديد كل صور ${formatMonth(month)}`,
  waiting: 'لم تُنسخ بعد',
  loadAgain: 'إعادة محاولة تحميل الصور',
  emptyTitle: 'لا توجد صور بعد',
  emptyHint: 'شغّل النسخ الاحتياطي لتظهر هنا صورك ومقاطع الفيديو.',
  backingUpHint: 'تظهر هنا صورك ومقاطع الفيديو فور نسخها.',
  startBackup: 'إعداد النسخ الاحتياطي'
}
