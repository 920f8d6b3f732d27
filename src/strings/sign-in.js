// The Sign-in screen, and the mailed code wherever it is asked for.

import { SIGN_IN_CODE_LENGTH } from '@khizana/common/limits.js'

import { RESTORE_SPAN } from './account.js'
import { isolateLtr } from './format.js'

const EMAIL_EXAMPLE = 'name@example.com'

export const signInStrings = {
  promise: 'صورك وملفاتك محفوظة، حتى لو ضاع هاتفك',
  signIn: 'تسجيل الدخول',
  endedBy: {
    server: 'سُجّل خروج هذا الهاتف من الحساب. سجّل الدخول من جديد للمتابعة.',
    deletion: `حُذف حسابك. يمكنك استعادة ملفاتك إن سجّلت الدخول خلال ${RESTORE_SPAN}.`
  },

  email: 'البريد الإلكتروني',
  emailExample: EMAIL_EXAMPLE,
  badEmail: `أدخل بريدًا إلكترونيًا كاملًا، مثل ${isolateLtr(EMAIL_EXAMPLE)}`,
  noPassword: 'سنرسل إليك رمزًا للدخول. لا حاجة إلى كلمة مرور.',

  code: 'رمز الدخول',
  changeEmail: 'تغيير البريد'
}

export const codeStrings = {
  sent: (email) => `أرسلنا رمزًا من ${SIGN_IN_CODE_LENGTH} أرقام إلى ${isolateLtr(email)}`,
  incomplete: `يتكوّن الرمز من ${SIGN_IN_CODE_LENGTH} أرقام`,
  resend: 'إرسال رمز جديد',
  resent: (email) =>
    `أرسلنا رمزًا جديدًا بدل السابق إلى ${isolateLtr(email)}\nإن لم تجده فابحث في الرسائل غير المرغوب فيها.`
}
