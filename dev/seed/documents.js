// The made-up notes and papers of the test logins.

import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'

import PdfDocument from 'pdfkit'

const FONT = join(import.meta.dirname, '../../assets/fonts/IBMPlexSansArabic-Regular.ttf')

export const NOTES = {
  shopping: {
    name: 'قائمة المشتريات.txt',
    lines: ['أرز بسمتي', 'قهوة وهيل', 'تمر', 'حليب', 'ليمون ونعناع']
  },
  renewals: {
    name: 'مواعيد التجديد.txt',
    lines: ['جواز السفر: في مارس', 'رخصة القيادة: في سبتمبر', 'تأمين السيارة: في نوفمبر']
  },
  trip: {
    name: 'برنامج الرحلة.txt',
    lines: ['اليوم الأول: وادي دربات', 'اليوم الثاني: شاطئ المغسيل', 'اليوم الثالث: سوق الحافة']
  },
  meeting: {
    name: 'محضر الاجتماع.txt',
    lines: ['اعتُمدت ميزانية الربع الأول.', 'تُسلَّم التصاميم يوم الأحد.', 'الاجتماع القادم بعد أسبوعين.']
  }
}

export const LEASE = [
  'عقد إيجار شقة سكنية',
  'مدة العقد سنة واحدة تبدأ من يوم التوقيع',
  'تدفع الأجرة في أول كل شهر',
  'يتحمل المستأجر فواتير الماء والكهرباء'
]

export function pdfOf (lines) {
  const document = new PdfDocument({ size: 'A4', font: FONT }).fontSize(22)

  // With a feature named, PDFKit shapes a line as one run, which keeps its words in Arabic order.
  for (const line of lines) document.text(line, { align: 'right', features: ['rtla'] })
  document.end()

  return buffer(document)
}
