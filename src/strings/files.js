// The Files screen.

import { plural } from './plural.js'

export const filesStrings = {
  myFiles: 'ملفاتي',
  foldersAbove: 'مسار المجلد',
  usedSpace: 'المساحة المستخدمة',

  emptyTitle: 'لا توجد ملفات بعد',
  emptyHint: 'ارفع ملفًا أو أنشئ مجلدًا',
  emptyReadOnlyHint: 'سيظهر هنا ما يُضاف إلى هذا المجلد.',

  add: 'إضافة',
  upload: 'رفع ملفات',
  uploadMedia: 'صور ومقاطع فيديو من المعرض',
  uploadDocuments: 'ملفات من الهاتف',

  showGrid: 'عرض شبكي',
  showList: 'عرض في قائمة',
  sortBy: 'الترتيب',
  sorts: { name: 'الاسم', date: 'التاريخ', size: 'الحجم' },
  orders: {
    name: { asc: 'الاسم: من الألف إلى الياء', desc: 'الاسم: من الياء إلى الألف' },
    date: { desc: 'الأحدث أولًا', asc: 'الأقدم أولًا' },
    size: { desc: 'الأكبر أولًا', asc: 'الأصغر أولًا' }
  },

  selectAll: 'تحديد الكل',
  selected: (count) => plural(count, {
    one: 'عنصر محدَّد',
    two: 'عنصران محدَّدان',
    few: '# عناصر محدَّدة',
    many: '# عنصرًا محدَّدًا',
    other: '# عنصر محدَّد'
  })
}
