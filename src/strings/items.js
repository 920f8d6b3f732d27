// What is said about files and folders wherever they are listed.

import { isolate, quoted } from './format.js'
import { plural } from './plural.js'

export const itemStrings = {
  locked: 'محمي بكلمة مرور',
  underLock: { file: 'ملف في مجلد محمي', folder: 'مجلد محمي' },
  actionsOf: (name) => `خيارات ${quoted(name)}`,
  uploadedBy: (name) => `بواسطة ${isolate(name)}`,
  fileCount: (count) => plural(count, {
    zero: 'لا ملفات', one: 'ملف واحد', two: 'ملفان', few: '# ملفات', many: '# ملفًا', other: '# ملف'
  }),
  sharedWith: (count) => plural(count, {
    one: 'مشارَك مع شخص واحد',
    two: 'مشارَك مع شخصين',
    few: 'مشارَك مع # أشخاص',
    many: 'مشارَك مع # شخصًا',
    other: 'مشارَك مع # شخص'
  })
}
