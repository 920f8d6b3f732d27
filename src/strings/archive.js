// Downloading a folder, or the whole account, as one zip.

import { formatSize, joinDetails, quoted } from './format.js'
import { itemStrings } from './items.js'
import { plural } from './plural.js'

const NAMES_SHOWN = 5

function listNames (items) {
  const names = items.slice(0, NAMES_SHOWN).map((item) => quoted(item.name)).join('، ')

  return items.length > NAMES_SHOWN ? `${names} وغيرها` : names
}

export function filesAndSize ({ fileCount, sizeBytes }) {
  return joinDetails([itemStrings.fileCount(fileCount), fileCount > 0 && formatSize(sizeBytes)])
}

export const archiveStrings = {
  titleOfAll: 'تنزيل كل ملفاتي',
  nameOfAll: 'ملفاتي في خزانة',
  titleOf: (name) => `تنزيل ${quoted(name)}`,
  summary: 'ملف مضغوط واحد',
  nothing: 'لا توجد ملفات لتنزيلها.',
  tooManyItems: 'العناصر هنا أكثر من أن يجمعها ملف مضغوط واحد. وزّعها على مجلدات أصغر، ونزّل كل مجلد على حدة.',
  unlock: (name) => `فتح ${quoted(name)} لتضمينه`,
  lockedLeftOut: (folders) => plural(folders.length, {
    one: 'لن يشمل التنزيل مجلدًا محميًا بكلمة مرور',
    two: 'لن يشمل التنزيل مجلدين محميين بكلمة مرور',
    few: 'لن يشمل التنزيل # مجلدات محمية بكلمة مرور',
    many: 'لن يشمل التنزيل # مجلدًا محميًا بكلمة مرور',
    other: 'لن يشمل التنزيل # مجلد محمي بكلمة مرور'
  }) + `: ${listNames(folders)}.`,
  damagedLeftOut: (files) => plural(files.length, {
    one: 'لن يشمل التنزيل ملفًا تالفًا في الخادم',
    two: 'لن يشمل التنزيل ملفين تالفين في الخادم',
    few: 'لن يشمل التنزيل # ملفات تالفة في الخادم',
    many: 'لن يشمل التنزيل # ملفًا تالفًا في الخادم',
    other: 'لن يشمل التنزيل # ملف تالف في الخادم'
  }) + `: ${listNames(files)}.`
}
