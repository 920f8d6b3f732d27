// The Share sheet, Shared with me and the list of blocked senders.

import { PERMISSIONS } from '@khizana/common/permissions.js'

import { isolate, joinDetails, quoted } from './format.js'

const SHORT_PERMISSIONS = { upload: 'رفع', delete: 'حذف', rename: 'إعادة تسمية', reshare: 'إعادة مشاركة' }

export function permissionsText (perms) {
  const granted = PERMISSIONS.filter((permission) => perms[permission])
  if (granted.length === 0) return 'عرض فقط'

  return joinDetails(granted.map((permission) => SHORT_PERMISSIONS[permission]))
}

export const shareStrings = {
  title: (name) => `مشاركة ${quoted(name)}`,
  recipientId: 'معرّف المستلم',
  recipientHint: 'سبع خانات يجدها المستلم في «الإعدادات»',
  incompleteId: 'يتكوّن المعرّف من سبع خانات: حروف لاتينية وأرقام',
  lookingUp: 'جارٍ البحث',
  scanId: 'مسح رمز المعرّف',
  notAnId: 'هذا الرمز ليس معرّف مستخدم',
  permissions: { upload: 'رفع الملفات', delete: 'الحذف', rename: 'إعادة التسمية', reshare: 'إعادة المشاركة' },
  foldersOnly: 'للمجلدات فقط',
  notYours: 'لا تملك هذه الصلاحية',
  notTheirs: (name) => `ليست من صلاحيات ${isolate(name)}`,
  shared: (name) => `تمت المشاركة مع ${isolate(name)}`,

  participants: 'المشاركون',
  noParticipants: 'لم تشاركه مع أحد بعد. العرض والتنزيل متاحان لكل مشارك.',
  more: 'عرض المزيد',
  addedBy: (name) => `عن طريق ${isolate(name)}`,
  throughFolder: (name) => `عبر المجلد ${quoted(name)}`,
  coversFolder: (name) => `تشمل هذه المشاركة المجلد ${quoted(name)} كله.`,
  edit: 'تعديل',
  editOf: (name) => `تعديل صلاحيات ${isolate(name)}`,
  savePermissions: 'حفظ الصلاحيات',
  edited: 'تم حفظ الصلاحيات',
  revoke: 'إلغاء الوصول',
  revokeOf: (name) => `إلغاء وصول ${isolate(name)}`,
  revokeQuestion: (name) => `إلغاء وصول ${isolate(name)}؟`,
  revokeWarning: 'ستنتهي المشاركة وكل ما تفرّع عنها.',
  holdsAnother: 'لهذا الشخص مشاركة أخرى في القائمة، فألغِها أيضًا لتمنع وصوله.',
  keepAccess: 'إبقاء المشاركة',
  revoked: 'تم إلغاء الوصول'
}

export const sharedStrings = {
  withMe: 'مشارَك معي',
  publicLinks: 'روابطي العامة',
  emptyTitle: 'لا توجد عناصر مشارَكة معك',
  emptyHint: 'أعطِ معرّفك لمن يريد المشاركة معك.',
  copyMyId: 'نسخ معرّفي',
  ownedBy: (name) => `من ${isolate(name)}`,
  myPermissions: 'صلاحياتك'
}

export const leaveStrings = {
  action: 'مغادرة المشاركة',
  question: 'مغادرة هذه المشاركة؟',
  warning: 'لن تصل إلى محتواها إلا بمشاركة جديدة، وسيبقى ما رفعته عند المالك.',
  endsReshares: 'سينتهي أيضًا وصول كل من أعدت المشاركة معه.',
  confirm: 'مغادرة',
  done: 'تمت مغادرة المشاركة'
}

export const blockStrings = (senderName) => ({
  action: `المغادرة وحظر ${isolate(senderName)}`,
  question: `حظر ${isolate(senderName)}؟`,
  warning: 'ستنتهي كل مشاركات هذا الشخص معك، ولن يصلك منه جديد حتى تلغي الحظر من «الإعدادات».',
  confirm: 'حظر',
  done: `تم حظر ${isolate(senderName)}`
})

export const blockedStrings = {
  title: 'المحظورون',
  emptyTitle: 'لم تحظر أحدًا',
  emptyHint: 'إن وصلتك مشاركة لا تريدها، فافتح خياراتها واحظر مرسلها.',
  unblock: 'إلغاء الحظر',
  unblockOf: (name) => `إلغاء حظر ${isolate(name)}`,
  unblocked: 'تم إلغاء الحظر'
}
