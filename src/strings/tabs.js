// The names of the five tabs.

export const tabNames = {
  files: 'الملفات',
  photos: 'الصور',
  shared: 'المشاركات',
  tools: 'الأدوات',
  settings: 'الإعدادات'
}
