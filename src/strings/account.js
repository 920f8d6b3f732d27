// The account's own screens: its plan, its devices, its deletion and its return.

import { ACCOUNT_RESTORE_DAYS } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'

import { formatTimeSpan } from './dates.js'
import { formatSize, isolate, isolateLtr } from './format.js'

export const RESTORE_SPAN = formatTimeSpan(ACCOUNT_RESTORE_DAYS * DAY_MS)

export const planStrings = {
  title: 'الخطة',
  free: (quotaBytes) => `المجانية · ${formatSize(quotaBytes)}`
}

export const signOutStrings = {
  signOut: 'تسجيل الخروج',
  title: 'تسجيل الخروج من هذا الهاتف؟',
  message: 'تبقى ملفاتك محفوظة في حسابك. سيتوقف الرفع والنسخ الاحتياطي، وتُزال من هذا الهاتف الملفات المتاحة دون اتصال.'
}

export const deviceStrings = {
  title: 'الأجهزة',
  advice: 'إن ضاع أحد أجهزتك فسجّل خروجه من هنا، وغيّر كلمة مرور بريدك إن كان مفتوحًا فيه.',
  current: 'هذا الهاتف',
  history: ({ signedIn, lastUsed }) => `آخر استخدام: ${lastUsed}\nتاريخ الدخول: ${signedIn}`,
  signOutOf: (name) => `تسجيل الخروج من ${isolate(name)}`,
  confirmTitle: (name) => `تسجيل الخروج من ${isolate(name)}؟`,
  confirmMessage: 'سيفقد الجهاز الوصول إلى حسابك فورًا، ويُزال ما حفظه التطبيق فيه عند أول اتصال بالإنترنت. ما رفعته منه يبقى في حسابك.',
  signedOut: 'تم تسجيل خروج الجهاز'
}

export const confirmationStrings = {
  send: 'إرسال رمز التأكيد',
  willSend: (email) => `سنرسل الرمز إلى ${isolateLtr(email)}`,
  code: 'رمز التأكيد'
}

export const deleteAccountStrings = {
  title: 'حذف الحساب',
  stops: {
    title: 'يتوقف كل شيء فورًا',
    detail: 'يُسجَّل خروج أجهزتك كلها، وتنتهي مشاركاتك وتتعطّل روابطك.'
  },
  canReturn: {
    title: `يمكنك التراجع خلال ${RESTORE_SPAN}`,
    detail: 'سجّل الدخول لتستعيد ملفاتك. بعد هذه المدة تُحذف نهائيًا.'
  },
  staysWithOthers: {
    title: 'ما رفعته عند غيرك يبقى',
    detail: 'الملفات التي رفعتها إلى مجلدات الآخرين تبقى لأصحابها.'
  },
  confirm: 'حذف حسابي'
}

export const restoreAccountStrings = {
  title: 'استعادة الحساب',
  heading: 'ما زالت ملفاتك محفوظة',
  until: (when) => `حُذف هذا الحساب، ويمكنك استعادة ملفاته حتى ${when}. لن تعود المشاركات والروابط.`,
  restore: 'استعادة ملفاتي',
  restored: 'تمت استعادة حسابك',
  startOver: 'البدء بحساب فارغ',
  startOverTitle: 'حذف الملفات نهائيًا؟',
  startOverMessage: 'ستُحذف كل ملفات حسابك السابق الآن، وتحصل على معرّف جديد. لا يمكن التراجع عن ذلك.',
  startOverConfirm: 'حذف الملفات والبدء من جديد'
}
