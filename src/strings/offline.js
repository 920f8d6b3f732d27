// What is kept offline: its page and its badge.

import { formatNumber, quoted } from './format.js'
import { plural } from './plural.js'

export const offlineStrings = {
  title: 'الملفات دون اتصال',
  total: 'المساحة المستخدمة في الهاتف',
  emptyTitle: 'لا توجد ملفات متاحة دون اتصال',
  emptyHint: 'اختر «الإتاحة دون اتصال» من خيارات أي ملف أو مجلد لتفتحه بلا إنترنت.',
  remove: (name) => `إزالة ${quoted(name)} من الهاتف`,
  retry: (name) => `إعادة محاولة تنزيل ${quoted(name)}`,
  now: (name) => `تنزيل ${quoted(name)} الآن عبر بيانات الهاتف`,

  clear: 'إزالة الكل',
  clearTitle: 'إزالة كل الملفات المتاحة دون اتصال؟',
  clearMessage: 'تُزال من هذا الهاتف فقط، وتبقى محفوظة في خِزانة.',
  clearConfirm: 'إزالة',

  statuses: {
    saved: 'متاح دون اتصال',
    saving: 'جارٍ التنزيل',
    waiting: 'بانتظار الاتصال',
    waitingForWifi: 'بانتظار شبكة Wi-Fi',
    failed: 'تعذّر التنزيل'
  },
  savedOf: ({ savedCount, fileCount }) => `${formatNumber(savedCount)} من ${formatNumber(fileCount)}`,
  failedItems: (count) => plural(count, {
    one: 'تعذّر تنزيل عنصر واحد',
    two: 'تعذّر تنزيل عنصرين',
    few: 'تعذّر تنزيل # عناصر',
    many: 'تعذّر تنزيل # عنصرًا',
    other: 'تعذّر تنزيل # عنصر'
  })
}
