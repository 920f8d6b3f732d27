// The Settings screen.

import { MAX_DISPLAY_NAME_LENGTH } from '@khizana/common/limits.js'

export const settingsStrings = {
  editName: 'تعديل الاسم',
  name: 'الاسم الذي يراه من تشاركهم',
  nameMissing: 'أدخل اسمًا',
  nameTooLong: `يجب ألا يزيد الاسم على ${MAX_DISPLAY_NAME_LENGTH} حرفًا`,

  yourId: 'معرّفك',
  idHint: 'معرّفك لاستقبال المشاركات',
  copyId: 'نسخ المعرّف',
  showIdCode: 'عرض رمز QR للمعرّف',

  storage: 'التخزين',
  backup: 'نسخ المعرض احتياطيًا',
  transfers: 'عمليات الرفع',
  offlineFiles: 'الملفات دون اتصال',

  security: 'الأمان والخصوصية',
  lockedFolders: 'المجلدات المحمية',
  devices: 'الأجهزة',
  blocked: 'المحظورون',

  account: 'الحساب',
  downloadAll: 'تنزيل كل ملفاتي',
  signOut: 'تسجيل الخروج',
  deleteAccount: 'حذف الحساب'
}
