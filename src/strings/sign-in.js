// The Sign-in screen.

import { isolateLtr } from './format.js'

export const signInStrings = {
  promise: 'صورك وملفاتك محفوظة، حتى لو ضاع هاتفك',
  signIn: 'تسجيل الدخول',

  email: 'البريد الإلكتروني',
  emailExample: 'name@example.com',
  badEmail: `أدخل بريدًا إلكترونيًا كاملًا، مثل ${isolateLtr('name@example.com')}`,
  noPassword: 'سنرسل إليك رمزًا للدخول. لا حاجة إلى كلمة مرور.',

  code: 'رمز الدخول',
  codeSent: (email) => `أرسلنا رمزًا من 8 أرقام إلى ${isolateLtr(email)}`,
  badCode: 'يتكوّن الرمز من 8 أرقام',
  sendAgain: 'إرسال رمز جديد',
  sentAgain: 'أرسلنا رمزًا جديدًا. أدخل رمز أحدث رسالة.',
  changeEmail: 'تغيير البريد'
}
