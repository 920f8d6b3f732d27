// The texts of public links: their list, and the sheet that makes and manages one.

import { isolateLtr, quoted } from './format.js'
import { plural } from './plural.js'

// Without its scheme, as a browser shows it, a link fits on one line of a small phone.
export function linkText (url) {
  return isolateLtr(url.replace(/^https?:\/\//, ''))
}

export const linkStrings = {
  title: (name) => `رابط عام للملف ${quoted(name)}`,
  whoCanSee: 'يستطيع كل من يملك الرابط مشاهدة الملف وتنزيله، دون حساب.',
  whatIsRemoved: 'ننشر نسخة خالية من الموقع الجغرافي وبيانات الكاميرا، ويبقى الأصل كما هو.',
  create: 'إنشاء الرابط',

  expiry: 'مدة الرابط',
  neverExpires: 'بلا انتهاء',
  oneDay: 'يوم واحد',
  oneWeek: 'أسبوع',
  oneMonth: '30 يومًا',
  expires: (date) => `ينتهي ${date}`,

  preparing: 'قيد التجهيز',
  preparingHint: 'نجهّز النسخة العامة الآن، وسيعمل الرابط فور اكتمالها.',
  failed: 'تعذّر التجهيز',
  failedHint: 'تعذّر تجهيز نسخة عامة من هذا الملف، لذا لا يعمل الرابط ولم يُنشر شيء.',
  views: (count) => plural(count, {
    zero: 'لا مشاهدات',
    one: 'مشاهدة واحدة',
    two: 'مشاهدتان',
    few: '# مشاهدات',
    many: '# مشاهدة',
    other: '# مشاهدة'
  }),

  copy: 'نسخ الرابط',
  copyOf: (name) => `نسخ رابط ${quoted(name)}`,
  actionsOf: (name) => `خيارات رابط ${quoted(name)}`,
  send: 'الإرسال إلى تطبيق آخر',
  qrCode: 'رمز QR',
  disable: 'تعطيل الرابط',
  disableTitle: 'تعطيل هذا الرابط؟',
  disableMessage: 'سيتوقف فورًا عند كل من يملكه، ولا يمكن تفعيله من جديد.',
  disableConfirm: 'تعطيل',
  disabled: 'تم تعطيل الرابط',

  emptyTitle: 'لا توجد روابط عامة',
  emptyHint: 'اضغط مطوّلًا على صورة أو مقطع فيديو في «الملفات» لتنشئ رابطًا يفتحه أي شخص.'
}
