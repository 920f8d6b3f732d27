// What is kept offline: its page and its badge.

import { connectionStrings } from './connection.js'
import { formatNumber, quoted } from './format.js'
import { plural } from './plural.js'

export const offlineStrings = {
  title: 'الملفات المتاحة دون اتصال',
  total: 'المساحة المستخدمة في الهاتف',
  emptyTitle: 'لا توجد ملفات متاحة دون اتصال',
  emptyHint: 'اختر «الإتاحة دون اتصال» من خيارات أي ملف أو مجلد لتفتحه حين ينقطع الاتصال.',
  remove: (name) => `إزالة ${quoted(name)} من الهاتف`,
  retry: (name) => `إعادة محاولة تنزيل ${quoted(name)}`,
  now: (name) => `تنزيل ${quoted(name)} الآن عبر بيانات الهاتف`,

  clear: 'إزالة الكل',
  clearQuestion: 'إزالة كل الملفات المتاحة دون اتصال؟',
  removeQuestion: (name) => `إزالة ${quoted(name)} من الهاتف؟`,
  removeMessage: 'ما تزيله من الهاتف يبقى محفوظًا في حسابك، وتحتاج إلى اتصال لفتحه.',
  confirmRemove: 'إزالة',

  statuses: {
    saved: 'متاح دون اتصال',
    saving: 'جارٍ التنزيل',
    waiting: connectionStrings.waiting,
    waitingForWifi: connectionStrings.waitingForWifi,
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
