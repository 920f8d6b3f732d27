// What a person reads for each error code. The server's own English message is never shown.

import { FREE_QUOTA_BYTES, MAX_FOLDER_DEPTH, MAX_URL_LENGTH } from '@khizana/common/limits.js'
import { SECOND_MS } from '@khizana/common/time.js'

import { formatTimeSpan } from './dates.js'
import { formatNumber, formatSize } from './format.js'

const UNEXPECTED = 'حدث خطأ غير متوقع. أعد المحاولة.'

const TEXTS = {
  network: 'تعذّر الوصول إلى الخادم. تحقّق من اتصالك.',
  gateway: 'لم يصل ردّ الخادم. قد تتطلب هذه الشبكة تسجيل الدخول إليها.',
  no_space: 'لا توجد مساحة كافية في الهاتف',
  invalid_request: 'تعذّر تنفيذ الطلب. راجع ما أدخلته.',
  invalid_name: 'لا يمكن استخدام هذا الاسم',
  invalid_url: `أدخل رابطًا يبدأ بـ http أو https ولا يتجاوز ${formatNumber(MAX_URL_LENGTH)} حرفًا`,
  wrong_code: 'الرمز غير صحيح أو انتهت صلاحيته',
  size_mismatch: 'لم يصل الملف كاملًا. أعد المحاولة.',
  hash_mismatch: 'وصل الملف مختلفًا عن أصله. أعد المحاولة.',
  self_share: 'لا يمكنك المشاركة مع نفسك',
  share_with_owner: 'هذا الشخص هو مالك العنصر',
  not_media: 'الروابط العامة للصور ومقاطع الفيديو فقط',
  signed_out: 'سُجّل خروج هذا الهاتف. سجّل الدخول من جديد.',
  no_access: 'لا تملك صلاحية الوصول',
  wrong_password: 'كلمة المرور غير صحيحة',
  no_such_user: 'لا يوجد مستخدم بهذا المعرّف',
  no_such_upload: 'انتهت مهلة الرفع. ارفع الملف من جديد.',
  no_thumbnail: 'لا تتوفر معاينة لهذا الملف',
  not_found: 'غير موجود',
  duplicate_content: 'في هذا المجلد ملف بالمحتوى نفسه',
  parts_missing: 'لم تصل بعض أجزاء الملف. أعد المحاولة.',
  move_into_itself: 'لا يمكن نقل مجلد إلى داخل نفسه',
  range_not_satisfiable: 'تعذّرت قراءة هذا الجزء من الملف',
  storage_full: `مساحة التخزين ممتلئة (${formatSize(FREE_QUOTA_BYTES)})`,
  folder_locked: 'هذا المجلد محمي بكلمة مرور',
  folder_blocked: 'محاولات خاطئة كثيرة.',
  rate_limited: 'طلبات كثيرة في وقت قصير.',
  internal_error: 'حدث خطأ في الخادم. أعد المحاولة.',
  unavailable: 'الخدمة غير متاحة الآن.'
}

// Some refusals carry a reason, which says more than their code.
const TEXTS_BY_REASON = {
  tooDeep: `لا يمكن أن تتداخل المجلدات في أكثر من ${MAX_FOLDER_DEPTH} مستوى`,
  badAddress: 'تعذّر الإرسال إلى هذا البريد. تحقّق من كتابته.'
}

const WORTH_WAITING = ['folder_blocked', 'rate_limited', 'unavailable']

export function errorText (error) {
  const text = TEXTS_BY_REASON[error.reason] ?? TEXTS[error.code] ?? UNEXPECTED
  if (!WORTH_WAITING.includes(error.code)) return text

  const wait = error.retryAfter ? formatTimeSpan(error.retryAfter * SECOND_MS) : 'قليل'
  return `${text} أعد المحاولة بعد ${wait}.`
}
