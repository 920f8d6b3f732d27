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
  recipientHint: 'سبع خانات يجدها المستلم في الإعدادات',
  incompleteId: 'المعرّف سبع خانات من حروف لاتينية وأرقام',
  lookingUp: 'جارٍ البحث',
  scanId: 'مسح رمز المعرّف',
  notAnId: 'هذا الرمز ليس معرّف مستخدم',
  permissions: { upload: 'رفع الملفات', delete: 'الحذف', rename: 'إعادة التسمية', reshare: 'إعادة المشاركة' },
  foldersOnly: 'للمجلدات فقط',
  notYours: 'لا تملك هذه الصلاحية',
  shared: (name) => `تمت المشاركة مع ${isolate(name)}`,

  participants: 'المشاركون',
  noParticipants: 'لم تشاركه مع أحد بعد. العرض والتنزيل متاحان لكل مشارك.',
  more: 'عرض المزيد',
  addedBy: (name) => `بدعوة من ${isolate(name)}`,
  inherited: 'عبر مجلد يحتويه',
  edit: 'تعديل',
  editOf: (name) => `تعديل صلاحيات ${isolate(name)}`,
  edited: 'حُفظت الصلاحيات',
  revoke: 'إلغاء الوصول',
  revokeOf: (name) => `إلغاء وصول ${isolate(name)}`,
  revokeQuestion: (name) => `إلغاء وصول ${isolate(name)}؟`,
  revokeWarning: 'تنتهي هذه المشاركة، وكل مشاركة تفرّعت عنها.',
  keepAccess: 'إبقاء المشاركة',
  revoked: 'أُلغي الوصول'
}

export const sharedStrings = {
  withMe: 'مشارَك معي',
  publicLinks: 'روابطي العامة',
  emptyTitle: 'لم يشارك أحد معك شيئًا بعد',
  emptyHint: 'أعطِ معرّفك لمن يريد أن يشارك معك ملفًا أو مجلدًا',
  copyMyId: 'نسخ معرّفي',
  lockedItem: 'عنصر محمي بكلمة مرور',
  ownedBy: (name) => `من ${isolate(name)}`,
  myPermissions: 'صلاحياتك',
  itemActions: { file: 'خيارات الملف', folder: 'خيارات المجلد' },
  leave: 'مغادرة المشاركة',
  leaveQuestion: 'مغادرة هذه المشاركة؟',
  leaveWarning: 'لن تصل إليها إلا بمشاركة جديدة. ما رفعته فيها يبقى عند مالكها.',
  confirmLeave: 'مغادرة',
  left: 'غادرت المشاركة',
  block: (name) => `المغادرة وحظر ${isolate(name)}`,
  blockQuestion: (name) => `حظر ${isolate(name)}؟`,
  blockWarning: 'تنتهي كل مشاركات هذا الشخص معك ولا يصلك منه جديد. يمكنك إلغاء الحظر من الإعدادات.',
  confirmBlock: 'حظر',
  blocked: (name) => `تم حظر ${isolate(name)}`
}

export const blockedStrings = {
  title: 'المحظورون',
  emptyTitle: 'لم تحظر أحدًا',
  emptyHint: 'إن وصلتك مشاركة لا تريدها، فافتح خياراتها واحظر مرسلها',
  unblock: 'إلغاء الحظر',
  unblockOf: (name) => `إلغاء حظر ${isolate(name)}`,
  unblocked: 'أُلغي الحظر'
}
