// What the app says outside its screens, or when they fail.

export const phoneStrings = {
  sharesChannel: 'المشاركات',
  backupChannel: 'النسخ الاحتياطي',

  crashTitle: 'حدث خطأ غير متوقع',
  crashHint: 'ملفاتك بأمان. أعد المحاولة للمتابعة.'
}
