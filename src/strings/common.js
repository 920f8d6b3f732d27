// The words that many screens share.

export const common = {
  appName: 'خِزانة',
  cancel: 'إلغاء',
  close: 'إغلاق',
  back: 'رجوع',
  save: 'حفظ',
  retry: 'إعادة المحاولة',
  copy: 'نسخ',
  copied: 'تم النسخ',
  delete: 'حذف',
  undo: 'تراجع',
  ok: 'حسنًا',
  open: 'فتح',
  openSettings: 'فتح الإعدادات',
  loading: 'جارٍ التحميل',
  download: 'تنزيل',
  share: 'مشاركة',

  loadFailed: 'تعذّر التحميل',
  offlineTitle: 'لا يوجد اتصال',
  offlineHint: 'سيظهر المحتوى حين يعود الاتصال.',
  noAccessHint: 'ربما حُذف هذا العنصر أو أُلغيت مشاركته معك.',

  discardTitle: 'تجاهل ما كتبته؟',
  discard: 'تجاهل',
  keepTyping: 'متابعة الكتابة'
}
