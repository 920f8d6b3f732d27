// The texts of the grid from which photos and videos are picked for upload.

import { plural } from './plural.js'

export const pickerStrings = {
  title: 'اختيار من المعرض',
  empty: 'المعرض فارغ',
  emptyHint: 'التقط صورة أو مقطع فيديو ثم عد إلى هنا',
  noPermission: 'لا يمكن فتح المعرض',
  noPermissionHint: 'اسمح بالوصول إلى الصور ومقاطع الفيديو من إعدادات الهاتف',
  limited: 'تظهر هنا الصور التي سمحت بها فقط.',
  upload: (count) => plural(count, {
    zero: 'اختر ما تريد رفعه',
    one: 'رفع ملف واحد',
    two: 'رفع ملفين',
    few: 'رفع # ملفات',
    many: 'رفع # ملفًا',
    other: 'رفع # ملف'
  })
}
