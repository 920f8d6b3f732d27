// Choosing the albums to back up.

import { plural } from './plural.js'

export const albumStrings = {
  title: 'الألبومات',
  all: 'كل الألبومات',
  allDetail: 'بما فيها ما يُنشأ لاحقًا',
  chooseOne: 'اختر ألبومًا واحدًا على الأقل',
  saveQuestion: 'حفظ اختيارك للألبومات؟',
  empty: 'لا توجد ألبومات',
  emptyHint: 'تظهر هنا الألبومات التي تنشئها في المعرض.',
  count: (count) => plural(count, {
    one: 'ألبوم واحد', two: 'ألبومان', few: '# ألبومات', many: '# ألبومًا', other: '# ألبوم'
  })
}
