// The bell, the Notifications screen and the system's notifications.

import { isolate, quoted } from './format.js'
import { itemStrings } from './items.js'
import { plural } from './plural.js'

const NAMED = { file: 'الملف', folder: 'المجلد' }
const ENDED = { file: 'ملف انتهت مشاركته', folder: 'مجلد انتهت مشاركته' }

// The server gives no name once the share has ended, nor while a lock covers its item.
export function sharedItemText ({ itemType, itemName, shareEnded }) {
  if (shareEnded) return ENDED[itemType]

  return itemName ? `${NAMED[itemType]} ${quoted(itemName)}` : itemStrings.underLock[itemType]
}

export const notificationStrings = {
  title: 'الإشعارات',
  bell: (unreadCount) => plural(unreadCount, {
    zero: 'الإشعارات',
    one: 'الإشعارات: إشعار واحد جديد',
    two: 'الإشعارات: إشعاران جديدان',
    few: 'الإشعارات: # إشعارات جديدة',
    many: 'الإشعارات: # إشعارًا جديدًا',
    other: 'الإشعارات: # إشعار جديد'
  }),
  // A verb would have to know the sender's gender.
  newShareFrom: (name) => `مشاركة جديدة من ${isolate(name)}`,
  shareFrom: (name) => `مشاركة من ${isolate(name)}`,
  unnamed: { file: 'ملف', folder: 'مجلد' },
  unread: 'جديد',
  markAllRead: 'اعتبار الكل مقروءًا',
  turnedOff: 'اسمح لخِزانة بالإشعارات من إعدادات الهاتف لتعلم بالمشاركات الجديدة.',
  emptyTitle: 'لا توجد إشعارات',
  emptyHint: 'سنخبرك هنا بكل مشاركة تصلك.'
}
