// The Viewer, and saving or sending a file from it.

import { formatNumber } from './format.js'

export const viewerStrings = {
  title: 'الملف',
  previous: 'السابق',
  next: 'التالي',
  play: 'تشغيل مقطع الفيديو',
  details: 'التفاصيل',
  opening: 'جارٍ فتح الملف',
  pageOf: ({ number, count }) => `الصفحة ${formatNumber(number)} من ${formatNumber(count)}`,

  noPreview: 'لا تتوفر معاينة لهذا الملف',
  tooLarge: 'الملف أكبر من أن يُعرض هنا',
  unreadable: 'تعذّر عرض هذا الملف',
  unplayable: 'تعذّر تشغيل مقطع الفيديو',
  emptyFile: 'هذا الملف فارغ',
  downloadHint: 'نزّله لتفتحه بتطبيق آخر.',
  retryOrDownloadHint: 'أعد المحاولة، أو نزّله لتفتحه بتطبيق آخر.',
  notKept: 'هذا الملف غير متاح دون اتصال',
  notKeptHint: 'سيُفتح حين يعود الاتصال.',
  sharpening: 'جارٍ تحميل صورة أوضح',
  lowQuality: 'دقة منخفضة إلى أن يعود الاتصال',

  protectedPdf: 'هذا الملف محمي بكلمة مرور وضعها من أنشأه.',
  password: 'كلمة مرور الملف',

  facts: {
    name: 'الاسم',
    type: 'النوع',
    size: 'الحجم',
    duration: 'المدة',
    taken: 'تاريخ الالتقاط',
    uploaded: 'تاريخ الرفع',
    uploader: 'رُفع بواسطة'
  },
  kinds: { photo: 'صورة', video: 'مقطع فيديو', pdf: 'مستند', text: 'نص', other: 'ملف' }
}

export const exportStrings = {
  destinations: {
    gallery: 'الحفظ في المعرض',
    files: 'الحفظ في ملفات الهاتف',
    app: 'الإرسال إلى تطبيق آخر'
  },
  delivered: { gallery: 'حُفظ في المعرض', files: 'حُفظ في ملفات الهاتف' },
  downloading: 'جارٍ التنزيل',
  stayHint: 'أبقِ التطبيق مفتوحًا حتى يكتمل التنزيل.',
  cancel: 'إلغاء التنزيل',
  galleryDenied: 'اسمح لخِزانة بالحفظ في المعرض من إعدادات الهاتف.'
}
