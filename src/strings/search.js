// The Search screen, and the recent files that it opens with.

import { quoted } from './format.js'

export const searchStrings = {
  title: 'البحث',
  field: 'اسم الملف أو المجلد',
  clear: 'مسح البحث',
  recents: 'أحدث الملفات',
  results: 'النتائج',
  noRecents: 'لا توجد ملفات حديثة',
  noRecentsHint: 'تظهر هنا آخر الملفات التي أضفتها.',
  noResults: 'لا توجد نتائج',
  noResultsHint: (text) => `لم نجد اسمًا يحتوي على ${quoted(text)}. لا يشمل البحث محتوى المجلدات المحمية.`
}
