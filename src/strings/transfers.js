// The texts of uploads: their list, their strip, their failures and the question about duplicates.

import { errorText } from './errors.js'
import { quoted } from './format.js'
import { plural } from './plural.js'

const WAITS = { offline: 'بانتظار الاتصال', serverDown: 'بانتظار الخادم' }
const CHANGED = 'تغيّر الملف أثناء رفعه'
const CUT = 'انقطع الرفع مرارًا'

const FAILURES = {
  unreadable: 'تعذّرت قراءة الملف',
  not_copied: 'تعذّرت قراءة الملف. اختره من جديد',
  vanished: 'تعذّر العثور على الملف في الهاتف',
  changed: CHANGED,
  hash_mismatch: CHANGED,
  size_mismatch: CHANGED,
  stalled: CUT,
  network: CUT,
  gateway: 'رفضت الشبكة تمرير الملف'
}

const uploading = (count) => plural(count, {
  one: 'جارٍ رفع ملف واحد',
  two: 'جارٍ رفع ملفين',
  few: 'جارٍ رفع # ملفات',
  many: 'جارٍ رفع # ملفًا',
  other: 'جارٍ رفع # ملف'
})

export const transferStrings = {
  title: 'عمليات الرفع',
  empty: 'لا توجد عمليات رفع جارية',
  emptyHint: 'ارفع ملفًا من شاشة الملفات لتتابع تقدّمه هنا',
  summary: ({ openCount, waitReason }) => waitReason ? `الرفع ${WAITS[waitReason]}` : uploading(openCount),
  failed: (count) => plural(count, {
    one: 'تعذّر رفع ملف واحد',
    two: 'تعذّر رفع ملفين',
    few: 'تعذّر رفع # ملفات',
    many: 'تعذّر رفع # ملفًا',
    other: 'تعذّر رفع # ملف'
  }),
  failure: (code) => FAILURES[code] ?? errorText({ code }),
  waiting: (waitReason) => WAITS[waitReason] ?? 'بانتظار دوره',
  preparing: 'جارٍ التحضير',
  retrying: 'ستُعاد المحاولة بعد قليل',
  awaitsAnswer: 'بانتظار اختيارك',

  photo: 'صورة',
  video: 'مقطع فيديو',
  lockedFile: 'ملف في مجلد محمي',
  cancelOne: (name) => `إلغاء رفع ${name}`,
  retryOne: (name) => `إعادة محاولة ${name}`,
  retryAll: 'إعادة محاولة الكل',
  cancelAll: 'إلغاء الكل',
  cancelAllTitle: 'إلغاء كل عمليات الرفع؟',
  cancelAllMessage: 'ما اكتمل رفعه يبقى في ملفاتك، ولن يُرفع الباقي.',
  confirmCancelAll: 'إلغاء الرفع',
  keepUploading: 'متابعة الرفع',
  unlock: 'فتح المجلد لإكمال الرفع',

  duplicateTitle: 'الملف موجود من قبل',
  duplicate: (name) => `في هذا المجلد ملف يطابق محتوى ${quoted(name)}.`,
  sameForAll: 'الاختيار نفسه لكل ملف مكرر',
  keepBoth: 'الاحتفاظ بالاثنين',
  skip: 'التخطّي'
}
