// What can be done to files and folders, one at a time or many at once.

import { formatNumber, isolateLtr, quoted } from './format.js'
import { plural } from './plural.js'

// In the genitive, to follow a verbal noun: حذف عنصرين.
const COUNTED_ITEMS = { one: 'عنصر واحد', two: 'عنصرين', few: '# عناصر', many: '# عنصرًا', other: '# عنصر' }

const named = (items) => (items.length === 1 ? quoted(items[0].name) : plural(items.length, COUNTED_ITEMS))

export const actionStrings = {
  share: 'مشاركة',
  makeLink: 'إنشاء رابط عام',
  keep: 'الإتاحة دون اتصال',
  stopKeeping: 'إزالة من الهاتف',
  export: 'تنزيل أو إرسال',
  archive: 'تنزيل المجلد',
  rename: 'إعادة التسمية',
  move: 'نقل',
  setPassword: 'حماية بكلمة مرور',
  managePassword: 'إدارة كلمة المرور',
  select: 'تحديد',
  delete: 'حذف',

  stop: 'إيقاف',
  progress: ({ count, total }) => `${formatNumber(count)} من ${formatNumber(total)}`,
  andMore: (count) => plural(count, {
    one: 'وعنصر آخر',
    two: 'وعنصران آخران',
    few: 'و# عناصر أخرى',
    many: 'و# عنصرًا آخر',
    other: 'و# عنصر آخر'
  })
}

export const nameStrings = {
  newFolder: 'مجلد جديد',
  create: 'إنشاء',
  label: { folder: 'اسم المجلد', file: 'اسم الملف' },
  problems: {
    empty: () => 'أدخل اسمًا',
    reserved: () => 'لا يصلح اسم من نقطة أو نقطتين فقط',
    forbidden: ({ character }) => `لا يمكن أن يحتوي الاسم على العلامة ${isolateLtr(character)}`,
    tooLong: ({ limit }) => `يجب ألا يزيد الاسم على ${limit} حرفًا`
  }
}

export const moveStrings = {
  title: (items) => `نقل ${named(items)}`,
  here: 'نقل إلى هنا',
  noFolders: 'لا توجد مجلدات هنا',
  running: 'جارٍ النقل',
  done: (items) => `تم نقل ${named(items)}`,
  failed: (items) => `تعذّر نقل ${named(items)}`,
  linksDisabled: (count) => plural(count, {
    one: 'عُطّل رابط عام واحد لأن المجلد محمي',
    two: 'عُطّل رابطان عامّان لأن المجلد محمي',
    few: 'عُطّلت # روابط عامة لأن المجلد محمي',
    many: 'عُطّل # رابطًا عامًّا لأن المجلد محمي',
    other: 'عُطّل # رابط عام لأن المجلد محمي'
  })
}

export const deleteStrings = {
  question: (items) => `حذف ${named(items)}؟`,
  endsShares: 'ستنتهي المشاركة فورًا، ولن تعود إذا استعدت ما حذفته.',
  endsLinks: 'ستتعطّل الروابط العامة لما تحذفه فورًا، ولن تعود إذا استعدته.',
  endsBoth: 'ستنتهي المشاركة وتتعطّل الروابط العامة فورًا، ولن يعود شيء منها إذا استعدت ما حذفته.',
  notYours: 'سينتقل ما تحذفه إلى سلة محذوفات المالك، وهو وحده من يستطيع استعادته.',
  running: 'جارٍ الحذف',
  done: (items) => `تم حذف ${named(items)}`,
  failed: (items) => `تعذّر حذف ${named(items)}`
}

export const restoreStrings = {
  running: 'جارٍ الاستعادة',
  done: (items) => `تمت استعادة ${named(items)}`,
  failed: (items) => `تعذّرت استعادة ${named(items)}`
}

export const keepStrings = {
  running: 'جارٍ التجهيز للتنزيل',
  done: (items) => `بدأ تنزيل ${named(items)}`,
  failed: (items) => `تعذّرت إتاحة ${named(items)} دون اتصال`,
  removed: (item) => `تمت إزالة ${quoted(item.name)} من الهاتف`
}
