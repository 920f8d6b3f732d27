// Folder passwords: the prompt, the sheet that manages one, and the list in Settings.

import {
  FOLDER_BLOCK_MINUTES, MAX_FOLDER_PASSWORD_LENGTH, MIN_FOLDER_PASSWORD_LENGTH
} from '@khizana/common/limits.js'
import { MINUTE_MS } from '@khizana/common/time.js'

import { formatTimeSpan } from './dates.js'
import { errorText } from './errors.js'
import { quoted } from './format.js'
import { plural } from './plural.js'

const TRIES_LEFT = {
  zero: `أعد المحاولة بعد ${formatTimeSpan(FOLDER_BLOCK_MINUTES * MINUTE_MS)}.`,
  one: 'بقيت محاولة واحدة.',
  two: 'بقيت محاولتان.',
  few: 'بقيت # محاولات.',
  other: 'بقيت # محاولة.'
}

const LOCKED_WITH_LINKS_DISABLED = {
  zero: 'تمت حماية المجلد',
  one: 'تمت حماية المجلد وتعطيل رابط عام واحد',
  two: 'تمت حماية المجلد وتعطيل رابطين عامَّين',
  few: 'تمت حماية المجلد وتعطيل # روابط عامة',
  many: 'تمت حماية المجلد وتعطيل # رابطًا عامًّا',
  other: 'تمت حماية المجلد وتعطيل # رابط عام'
}

export const folderLockStrings = {
  unlockTitle: 'مجلد محمي',
  unlockHint: (name) => `أدخل كلمة المرور لفتح ${name ? quoted(name) : 'هذا المجلد'}`,
  staysOpen: 'يبقى المجلد مفتوحًا حتى تغادر التطبيق',
  unlock: 'فتح المجلد',

  password: 'كلمة المرور',
  currentPassword: 'كلمة المرور الحالية',
  newPassword: 'كلمة المرور الجديدة',
  repeatPassword: 'تأكيد كلمة المرور',
  show: (label) => `إظهار ${label}`,
  hide: (label) => `إخفاء ${label}`,
  length: `تتكوّن كلمة المرور من ${MIN_FOLDER_PASSWORD_LENGTH} إلى ${MAX_FOLDER_PASSWORD_LENGTH} حرفًا أو رقمًا`,
  mismatch: 'كلمتا المرور غير متطابقتين',
  noRecovery: 'لا يمكن استعادة كلمة المرور. إن نسيتها فلن تستطيع فتح هذا المجلد.',

  setTitle: (name) => `حماية ${quoted(name)}`,
  set: 'حماية المجلد',
  locked: (linksDisabled) => plural(linksDisabled, LOCKED_WITH_LINKS_DISABLED),
  manageTitle: (name) => `كلمة مرور ${quoted(name)}`,
  change: 'تغيير كلمة المرور',
  changed: 'تم تغيير كلمة المرور',
  remove: 'إزالة كلمة المرور',
  removed: 'تمت إزالة كلمة المرور',

  forgot: 'نسيت كلمة المرور',
  deleteTitle: (name) => `حذف ${quoted(name)}`,
  forgotMessage: 'لا يمكن فتح المجلد دون كلمة مروره. يمكنك حذفه بكل ما فيه لتحرير مساحته، بعد التأكيد برمز نرسله إلى بريدك.',
  deleteFolder: 'حذف المجلد',
  deleted: 'نُقل المجلد إلى سلة المحذوفات',

  listTitle: 'المجلدات المحمية',
  emptyTitle: 'لا توجد مجلدات محمية',
  emptyHint: 'اضغط مطوّلًا على مجلد في «الملفات» لتحميه بكلمة مرور.'
}

export function passwordErrorText (error) {
  if (error.triesLeft === undefined) return errorText(error)

  return `${errorText(error)}. ${plural(error.triesLeft, TRIES_LEFT)}`
}
