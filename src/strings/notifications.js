// The bell, the Notifications screen and the system's notifications.

import { isolate, quoted } from './format.js'
import { plural } from './plural.js'

const NAMED = { file: 'الملف', folder: 'المجلد' }
const UNNAMED = { file: 'ملف', folder: 'مجلد' }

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
  sharedItem: ({ itemType, itemName }) => itemName ? `${NAMED[itemType]} ${quoted(itemName)}` : UNNAMED[itemType],
  unread: 'جديد',
  markAllRead: 'اعتبار الكل مقروءًا',
  emptyTitle: 'لا توجد إشعارات',
  emptyHint: 'سنخبرك هنا عندما يشارك أحد معك ملفًا أو مجلدًا'
}
