// The texts of uploads: their list, their strip, their failures and the question about duplicates.

import { connectionStrings } from './connection.js'
import { errorText } from './errors.js'
import { quoted } from './format.js'
import { plural } from './plural.js'

const WAITS = { offline: connectionStrings.waiting, serverDown: connectionStrings.waitingForServer }
const CHANGED = 'تغيّر الملف أثناء رفعه'
const CUT = 'انقطع الرفع مرارًا'

const FAILURES = {
  unreadable: 'تعذّرت قراءة الملف',
  not_copied: 'تعذّرت قراءة الملف. اختره من جديد.',
  vanished: 'تعذّر العثور على الملف في الهاتف',
  changed: CHANGED,
  hash_mismatch: CHANGED,
  size_mismatch: CHANGED,
  stalled: CUT,
  network: CUT,
  gateway: 'رفضت الشبكة تمرير الملف',
  folder_locked: 'أعد المحاولة لتُدخل كلمة المرور'
}

export const uploadOf = (count) => plural(count, {
  one: 'رفع ملف واحد',
  two: 'رفع ملفين',
  few: 'رفع # ملفات',
  many: 'رفع # ملفًا',
  other: 'رفع # ملف'
})

export const transferStrings = {
  title: 'عمليات الرفع',
  empty: 'لا توجد عمليات رفع جارية',
  emptyHint: 'ارفع ملفًا من «الملفات» لتتابع تقدّمه هنا.',
  summary: ({ openCount, waitReason }) => waitReason ? `الرفع ${WAITS[waitReason]}` : `جارٍ ${uploadOf(openCount)}`,
  finished: (count) => `اكتمل ${uploadOf(count)}`,
  failed: (count) => `تعذّر ${uploadOf(count)}`,
  showCauses: 'عرض الأسباب',
  failure: (code) => FAILURES[code] ?? errorText({ code }),
  ownerIsFull: `${errorText({ code: 'storage_full' })} لدى مالك المجلد`,
  waiting: (waitReason) => WAITS[waitReason] ?? 'بانتظار دوره',
  preparing: 'جارٍ التجهيز',
  retrying: 'ستُعاد المحاولة بعد قليل',
  awaitsAnswer: 'بانتظار اختيارك',

  kindOf: (asset) => asset.isVideo ? 'مقطع فيديو' : 'صورة',
  lockedFile: 'ملف في مجلد محمي',
  cancelOne: (name) => `إلغاء رفع ${name}`,
  retryOne: (name) => `إعادة محاولة رفع ${name}`,
  retryAll: 'إعادة المحاولة للكل',
  cancelAll: 'إلغاء الكل',
  cancelAllTitle: 'إلغاء كل عمليات الرفع؟',
  cancelAllMessage: 'ما اكتمل رفعه يبقى في ملفاتك، ولن يُرفع الباقي.',
  confirmCancelAll: 'إلغاء الرفع',
  keepUploading: 'متابعة الرفع',
  unlock: 'فتح المجلد لإكمال الرفع',

  duplicateTitle: 'ملف مكرر',
  duplicate: (name) => `في المجلد الذي ترفع إليه نسخة مطابقة من ${quoted(name)}.`,
  sameForAll: 'الاختيار نفسه لكل ملف مكرر',
  keepBoth: 'الاحتفاظ بالاثنين',
  skip: 'التخطّي'
}
