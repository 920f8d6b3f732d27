// The two mails that the server sends.

import { html } from 'hono/html'

export function codeMail ({ to, code }) {
  return mail({
    to,
    subject: 'رمزك في خِزانة',
    paragraphs: [
      'أدخل هذا الرمز في تطبيق خِزانة:',
      code,
      'يصلح الرمز مرة واحدة خلال عشر دقائق. لا تعطِه لأحد، فمن يملكه يستطيع فتح حسابك أو حذفه.',
      'إن لم تطلبه فتجاهل هذه الرسالة.'
    ]
  })
}

export function newDeviceMail ({ to, deviceName }) {
  return mail({
    to,
    subject: 'تسجيل دخول جديد إلى حسابك في خِزانة',
    paragraphs: [
      'سُجّل الدخول إلى حسابك من جهاز جديد:',
      deviceName,
      'إن لم تكن أنت من سجّل الدخول، فافتح «الإعدادات» ثم «الأجهزة» وسجّل خروج ذلك الجهاز، ثم غيّر كلمة مرور بريدك.'
    ]
  })
}

// Many mail apps lay plain text out left to right, so the same words also go as right-to-left HTML.
function mail ({ to, subject, paragraphs }) {
  const page = html`<div dir="rtl" lang="ar">${paragraphs.map((words) => html`<p>${words}</p>`)}</div>`

  return { to, subject, text: paragraphs.join('\n\n'), html: page.toString() }
}
