// The texts of the gallery backup: its screen, its strip, its albums and its notification.

import { formatTimeSpan } from './dates.js'
import { formatNumber, isolateLtr } from './format.js'
import { plural } from './plural.js'

const WIFI = isolateLtr('Wi-Fi')

export const backupStrings = {
  title: 'نسخ المعرض احتياطيًا',
  phases: {
    off: 'النسخ الاحتياطي متوقف',
    denied: 'النسخ الاحتياطي يحتاج إلى إذن الصور',
    scanning: 'جارٍ فحص المعرض',
    scanFailed: 'تعذّرت قراءة المعرض',
    running: 'جارٍ النسخ الاحتياطي',
    offline: 'متوقف مؤقتًا: بانتظار الاتصال',
    serverDown: 'متوقف مؤقتًا: بانتظار الخادم',
    needsWifi: `متوقف مؤقتًا: بانتظار شبكة ${WIFI}`,
    storageFull: 'متوقف مؤقتًا: مساحة التخزين ممتلئة',
    incomplete: 'لم تُنسخ بعض الملفات',
    done: 'اكتمل النسخ الاحتياطي'
  },
  hints: {
    off: 'شغّله لتبقى صورك ومقاطع الفيديو محفوظة حتى لو ضاع الهاتف.',
    offline: 'يُستأنف النسخ تلقائيًا عند عودة الاتصال.',
    serverDown: 'الخادم لا يستجيب الآن. يُستأنف النسخ تلقائيًا حين يعود.',
    needsWifi: `تتصل الآن ببيانات الهاتف أو بشبكة محدودة. للنسخ عبرها أوقف خيار «عبر ${WIFI} فقط».`,
    storageFull: 'احذف ما لا تحتاج إليه من ملفاتك، فيُستأنف النسخ تلقائيًا.'
  },
  doneWithSelected: 'نُسخت الصور المحددة فقط',
  turnOn: 'تشغيل',
  copied: 'تم نسخ',
  progress: 'تقدّم النسخ الاحتياطي',
  ofTotal: (totalCount) => `من ${formatNumber(totalCount)}`,
  doneOfTotal: ({ doneCount, totalCount }) => `${formatNumber(doneCount)} من ${formatNumber(totalCount)}`,
  lastRun: (when) => `آخر تشغيل: ${when}`,
  timeLeft: (ms) => `بقي نحو ${formatTimeSpan(ms)}`,

  automatic: 'النسخ الاحتياطي التلقائي',
  everything: 'كل الصور ومقاطع الفيديو',
  chosenAlbumsOnly: 'الألبومات المختارة فقط',
  wifiOnly: 'عبر Wi-Fi فقط',
  noMobileData: 'لا تُستخدم بيانات الهاتف',
  usesMobileData: 'قد تُستخدم بيانات الهاتف',
  recheck: 'التحقق من النسخ الاحتياطي',
  rechecking: 'جارٍ التحقق…',
  recheckDetail: 'يجري كل أسبوع، ويعيد رفع ما ينقص في الخادم',
  rechecked: 'اكتمل التحقق من النسخ الاحتياطي',

  denied: 'لا يمكن نسخ المعرض دون إذن الوصول إلى الصور ومقاطع الفيديو. امنح الإذن من إعدادات الهاتف.',
  scanFailed: 'لم يكتمل فحص المعرض، وقد تكون فيه صور لم تُنسخ بعد.',
  limited: 'سمحت بالوصول إلى صور محددة فقط، ولن يُنسخ غيرها ولا ما تلتقطه لاحقًا.',
  allowAll: 'السماح بكل الصور',
  chooseMore: 'تحديد صور أخرى',
  iosLimits: 'تُنسخ الصورة الحية دون حركتها، وتُنسخ الصورة المعدّلة بشكلها الحالي دون أصلها.',
  deleted: (count) => plural(count, {
    one: 'في الهاتف ملف واحد حذفته من خِزانة، ولن يُنسخ من جديد تلقائيًا.',
    two: 'في الهاتف ملفان حذفتهما من خِزانة، ولن يُنسخا من جديد تلقائيًا.',
    few: 'في الهاتف # ملفات حذفتها من خِزانة، ولن تُنسخ من جديد تلقائيًا.',
    many: 'في الهاتف # ملفًا حذفتها من خِزانة، ولن تُنسخ من جديد تلقائيًا.',
    other: 'في الهاتف # ملف حذفتها من خِزانة، ولن تُنسخ من جديد تلقائيًا.'
  }),
  backUpAgain: 'النسخ من جديد',

  failed: (count) => plural(count, {
    one: 'تعذّر نسخ ملف واحد',
    two: 'تعذّر نسخ ملفين',
    few: 'تعذّر نسخ # ملفات',
    many: 'تعذّر نسخ # ملفًا',
    other: 'تعذّر نسخ # ملف'
  }),

  albums: 'الألبومات',
  allAlbums: 'كل الألبومات',
  allAlbumsDetail: 'ومنها ما يُنشأ لاحقًا',
  chooseAnAlbum: 'اختر ألبومًا واحدًا على الأقل',
  noAlbums: 'لا توجد ألبومات',
  noAlbumsHint: 'تظهر هنا الألبومات التي تنشئها في المعرض',
  albumCount: (count) => plural(count, {
    one: 'ألبوم واحد', two: 'ألبومان', few: '# ألبومات', many: '# ألبومًا', other: '# ألبوم'
  })
}
