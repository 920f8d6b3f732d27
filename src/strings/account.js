// The account's own screens: its plan, its devices, its deletion and its return.

import { ACCOUNT_RESTORE_DAYS } from '@khizana/common/limits.js'
import { DAY_MS } from '@khizana/common/time.js'

import { formatTimeSpan } from './dates.js'
import { formatSize, isolate, isolateLtr } from './format.js'

const RESTORE_SPAN = formatTimeSpan(ACCOUNT_RESTORE_DAYS * DAY_MS)

export const planStrings = {
  title: 'الخطة',
  free: (quotaBytes) => `المجانية · ${formatSize(quotaBytes)}`
}

export const signOutStrings = {
  signOut: 'تسجيل الخروج',
  title: 'تسجيل الخروج من هذا الهاتف؟',
  message: 'تبقى ملفاتك محفوظة في حسابك. سيتوقف الرفع والنسخ الاحتياطي، وتُحذف من هذا الهاتف الملفات المتاحة دون اتصال.'
}

export const deviceStrings = {
  title: 'الأجهزة',
  advice: 'إن ضاع أحد هواتفك فسجّل خروجه من هنا. يفقد الوصول فورًا، ويحذف نسخه من ملفاتك عند أول اتصال.',
  current: 'هذا الهاتف',
  lastUsed: (when) => `آخر استخدام: ${when}`,
  signOutOf: (name) => `تسجيل الخروج من ${name}`,
  confirmTitle: (name) => `تسجيل الخروج من ${isolate(name)}؟`,
  confirmMessage: 'سيتوقف النسخ الاحتياطي في ذلك الجهاز، ولن يصل إلى حسابك إلا برمز جديد من بريدك.',
  signedOut: 'تم تسجيل خروج الجهاز'
}

export const mailedCodeStrings = {
  send: 'إرسال رمز التأكيد',
  willSend: (email) => `سنرسل الرمز إلى ${isolateLtr(email)}`,
  code: 'رمز التأكيد'
}

export const deleteAccountStrings = {
  title: 'حذف الحساب',
  consequences: [
    {
      icon: 'link-off',
      title: 'يتوقف كل شيء فورًا',
      detail: 'يُسجَّل خروج أجهزتك كلها، وتنتهي مشاركاتك وروابطك.'
    },
    {
      icon: 'history',
      title: `يمكنك التراجع خلال ${RESTORE_SPAN}`,
      detail: 'سجّل الدخول لتستعيد ملفاتك. بعد هذه المدة تُحذف نهائيًا.'
    },
    {
      icon: 'folder-account-outline',
      title: 'ما رفعته عند غيرك يبقى',
      detail: 'الملفات التي رفعتها إلى مجلدات الآخرين تبقى لأصحابها.'
    }
  ],
  confirm: 'حذف حسابي'
}

export const restoreAccountStrings = {
  title: 'استعادة الحساب',
  heading: 'ما زالت ملفاتك محفوظة',
  until: (when) => `حذفت هذا الحساب، ويمكنك استعادة ملفاته حتى ${when}. لن تعود المشاركات والروابط.`,
  restore: 'استعادة ملفاتي',
  restored: 'تمت استعادة حسابك',
  startOver: 'البدء بحساب فارغ',
  startOverTitle: 'حذف الملفات نهائيًا؟',
  startOverMessage: 'ستُحذف كل ملفات حسابك السابق الآن، وتحصل على معرّف جديد. لا يمكن التراجع عن ذلك.',
  startOverConfirm: 'حذف الملفات والبدء من جديد'
}
