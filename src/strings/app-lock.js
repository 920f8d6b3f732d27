// The app lock: its screen, its row in Settings and the system's prompt.

export const appLockStrings = {
  title: 'خِزانة مقفلة',
  hint: 'افتحها ببصمة الوجه أو الإصبع',
  failed: 'تعذّر التحقق من هويتك',
  brokenSensor: 'إن تعطّل مستشعر البصمة فسجّل الخروج ثم الدخول، وافتح التطبيق برمز قفل الهاتف.',
  unlock: 'فتح القفل',

  unlockPrompt: 'فتح خِزانة',
  turnOnPrompt: 'تشغيل قفل التطبيق',
  turnOffPrompt: 'إيقاف قفل التطبيق',

  row: 'قفل التطبيق',
  rowHint: 'يطلب بصمة الوجه أو الإصبع عند الفتح',
  needsConnection: 'يحتاج تغييره إلى اتصال',
  notEnrolled: 'سجّل بصمة الوجه أو الإصبع في إعدادات الهاتف أولًا'
}
