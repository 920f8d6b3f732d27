// The Search screen, and the recent files that it opens with.

import { quoted } from './format.js'

export const searchStrings = {
  title: 'البحث',
  field: 'اسم الملف أو المجلد',
  clear: 'مسح البحث',
  recents: 'أحدث الملفات',
  results: 'النتائج',
  noRecents: 'لا توجد ملفات حديثة',
  noRecentsHint: 'تظهر هنا آخر الملفات المضافة إلى حسابك.',
  noResults: 'لا توجد نتائج',
  noResultsHint: (text) =>
    `لم نجد اسمًا يحتوي على ${quoted(text)}. لا يشمل البحث ما شاركه معك غيرك، ولا ما في المجلدات المحمية.`
}
