// The texts of the gallery backup: its screen, its strip and its notification.

import { connectionStrings, WIFI } from './connection.js'
import { formatTimeSpan } from './dates.js'
import { errorText } from './errors.js'
import { formatNumber } from './format.js'
import { plural } from './plural.js'

const WIFI_ONLY = `عبر ${WIFI} فقط`

const paused = (reason) => `متوقف مؤقتًا: ${reason}`

export const backupStrings = {
  title: 'نسخ المعرض احتياطيًا',
  phases: {
    off: 'النسخ الاحتياطي متوقف',
    denied: 'النسخ الاحتياطي يحتاج إلى إذن الصور',
    scanning: 'جارٍ فحص المعرض',
    scanFailed: 'تعذّرت قراءة المعرض',
    running: 'جارٍ النسخ الاحتياطي',
    offline: paused(connectionStrings.waiting),
    serverDown: paused(connectionStrings.waitingForServer),
    needsWifi: paused(connectionStrings.waitingForWifi),
    storageFull: errorText({ code: 'storage_full' }),
    done: 'اكتمل النسخ الاحتياطي'
  },
  hints: {
    off: 'شغّله لتبقى صورك ومقاطع الفيديو محفوظة حتى لو ضاع الهاتف.',
    denied: 'اسمح بالوصول إلى الصور ومقاطع الفيديو من إعدادات الهاتف، فيبدأ النسخ حين تعود.',
    scanFailed: 'لم يكتمل الفحص، وقد تكون في المعرض صور لم تُنسخ بعد.',
    offline: 'يُستأنف النسخ تلقائيًا عند عودة الاتصال.',
    serverDown: 'الخادم لا يستجيب الآن. يُستأنف النسخ تلقائيًا حين يعود.',
    needsWifi: `اتصالك الآن عبر بيانات الهاتف أو شبكة محدودة البيانات. لتنسخ عبره، أوقف خيار «${WIFI_ONLY}».`,
    storageFull: 'احذف ما لا تحتاج إليه من ملفاتك، فيُستأنف النسخ تلقائيًا.',
    incomplete: 'تجد الأسباب في القائمة أدناه.'
  },
  doneWithSelected: 'نُسخت الصور المحددة فقط',
  nothingToCopy: 'لا توجد صور لنسخها',
  setUp: 'إعداد',
  copied: 'تم نسخ',
  progress: 'تقدّم النسخ الاحتياطي',
  ofTotal: (totalCount) => `من ${formatNumber(totalCount)}`,
  doneOfTotal: ({ doneCount, totalCount }) => `${formatNumber(doneCount)} من ${formatNumber(totalCount)}`,
  lastRun: (when) => `آخر تشغيل: ${when}`,
  timeLeft: (ms) => `بقي نحو ${formatTimeSpan(ms)}`,

  automatic: 'النسخ الاحتياطي التلقائي',
  everything: 'كل الصور ومقاطع الفيديو',
  chosenAlbumsOnly: 'الألبومات المختارة فقط',
  wifiOnly: WIFI_ONLY,
  noMobileData: 'لا تُستخدم بيانات الهاتف',
  usesMobileData: 'قد تُستخدم بيانات الهاتف',
  recheck: 'التحقق من النسخ الاحتياطي',
  rechecking: 'جارٍ التحقق',
  recheckDetail: 'يجري أسبوعيًا، ويعيد نسخ أي ملف ناقص',
  rechecked: 'اكتمل التحقق من النسخ الاحتياطي',

  limited: 'الإذن مقصور على صور محددة، فلن يُنسخ غيرها ولا ما تلتقطه لاحقًا.',
  allowAll: 'السماح بكل الصور',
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
  })
}
