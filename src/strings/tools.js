// The texts of the Tools tab: the shortener, the QR reader and the QR generator.

import { MAX_QR_TEXT_LENGTH, MAX_URL_LENGTH } from '@khizana/common/limits.js'

import { formatNumber, isolateLtr } from './format.js'

export const shortenStrings = {
  title: 'اختصار رابط',
  summary: 'حوّل رابطًا طويلًا إلى رابط قصير',
  field: 'الرابط الطويل',
  submit: 'اختصار',
  result: 'الرابط القصير',
  problems: {
    empty: 'ألصِق الرابط الذي تريد اختصاره',
    tooLong: `الرابط أطول من ${formatNumber(MAX_URL_LENGTH)} حرفًا`,
    notWeb: `يجب أن يبدأ الرابط بـ ${isolateLtr('https://')} أو ${isolateLtr('http://')}`,
    hasSpaces: 'في الرابط مسافات. ألصِقه وحده، دون نص آخر.',
    badHost: 'اسم الموقع في الرابط غير صحيح'
  }
}

export const scanStrings = {
  title: 'مسح رمز QR',
  summary: 'امسح رمزًا بالكاميرا لترى محتواه',
  aim: 'وجّه الكاميرا نحو الرمز',
  viewfinder: 'الكاميرا',
  deniedTitle: 'المسح يحتاج إلى إذن الكاميرا',
  deniedHint: 'اسمح لخِزانة باستخدام الكاميرا من إعدادات الهاتف لتمسح الرموز.',
  failedTitle: 'تعذّر تشغيل الكاميرا',
  failedHint: 'قد يكون تطبيق آخر يستخدمها الآن.',
  result: 'محتوى الرمز',
  leadsTo: 'يؤدي هذا الرابط إلى الموقع',
  open: 'فتح الرابط',
  again: 'مسح رمز آخر'
}

export const generateStrings = {
  title: 'إنشاء رمز QR',
  summary: 'حوّل نصًا أو رابطًا إلى رمز',
  field: 'النص أو الرابط',
  length: (count) => `${formatNumber(count)} من ${formatNumber(MAX_QR_TEXT_LENGTH)} حرف`,
  submit: 'إنشاء الرمز',
  empty: 'اكتب النص الذي سيحمله الرمز',
  tooLong: `النص أطول من ${formatNumber(MAX_QR_TEXT_LENGTH)} حرف`,
  doesNotFit: 'لا يتسع رمز واحد لهذا النص. اختصره أو قلّل الرموز التعبيرية فيه.',
  result: 'رمز QR',
  picture: 'صورة رمز QR',
  save: 'الحفظ في المعرض',
  saved: 'تم حفظ الرمز في المعرض'
}
