// What is said of trouble with the connection, in its banner and beside work that waits for it.

import { isolateLtr } from './format.js'

export const WIFI = isolateLtr('Wi-Fi')

export const connectionStrings = {
  offline: 'أنت دون اتصال. يمكنك تصفّح المحفوظ فقط.',
  slow: 'الاتصال بطيء، ولم يصل ردّ الخادم بعد.',
  stale: 'تعذّر الوصول إلى الخادم.\nقد يكون ما تراه قديمًا.',

  waiting: 'بانتظار الاتصال',
  waitingForServer: 'بانتظار الخادم',
  waitingForWifi: `بانتظار شبكة ${WIFI}`
}
