// The texts of the grid from which photos and videos are picked for upload.

import { uploadOf } from './transfers.js'

export const pickerStrings = {
  title: 'اختيار من المعرض',
  empty: 'لا توجد صور لتختار منها',
  emptyHint: 'تظهر هنا صور المعرض ومقاطع الفيديو.',
  noPermission: 'لا يمكن فتح المعرض',
  noPermissionHint: 'اسمح بالوصول إلى الصور ومقاطع الفيديو من إعدادات الهاتف.',
  limited: 'تظهر هنا الصور التي سمحت بها فقط.',
  chooseMore: 'السماح بصور أخرى',
  upload: (count) => count === 0 ? 'اختر ما تريد رفعه' : uploadOf(count)
}
