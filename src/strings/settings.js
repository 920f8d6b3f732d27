// The Settings screen.

import { MAX_DISPLAY_NAME_LENGTH } from '@khizana/common/limits.js'

export const settingsStrings = {
  editName: 'تعديل الاسم',
  name: 'الاسم الذي يراه من تشارك معهم',
  nameMissing: 'أدخل اسمًا',
  nameTooLong: `يجب ألا يزيد الاسم على ${MAX_DISPLAY_NAME_LENGTH} حرفًا`,

  yourId: 'معرّفك',
  idHint: 'معرّفك لاستلام المشاركات',
  copyId: 'نسخ المعرّف',
  showIdCode: 'عرض رمز QR للمعرّف',

  storage: 'التخزين',
  security: 'الأمان والخصوصية',
  account: 'الحساب'
}
