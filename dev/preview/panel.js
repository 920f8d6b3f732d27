// The panel beside the phone: it shows the server's mail, and plays the world around the phone.

import { MINUTE_MS, SECOND_MS } from '@khizana/common/time.js'

const MAILS_SHOWN = 2
const SKIPPED_MS = 5 * MINUTE_MS

const byId = (id) => document.getElementById(id)

function element (tag, properties, children = []) {
  const created = Object.assign(document.createElement(tag), properties)
  created.append(...children)

  return created
}

function entry ({ lines, buttons = {} }) {
  return element('li', {}, [
    ...lines.map((line) => element('div', { dir: 'auto', textContent: line })),
    ...Object.entries(buttons).map(([textContent, onclick]) => element('button', { textContent, onclick }))
  ])
}

// It is redrawn only for new mail, so that a code can be selected and copied.
function watchMail () {
  let shownCount = 0

  setInterval(async () => {
    const mails = await (await fetch('/dev/mail')).json()
    if (mails.length === shownCount) return

    shownCount = mails.length
    const latest = mails.slice(-MAILS_SHOWN).reverse()
    byId('mail').replaceChildren(...latest.map(({ to, text }) => entry({ lines: [`To ${to}`, text] })))
  }, SECOND_MS)
}

function showPrompts ({ biometrics, notifications }) {
  const entries = notifications.shown.map(({ id, title, body }) => {
    return entry({ lines: [title, body], buttons: { Tap: () => notifications.press(id) } })
  })

  if (biometrics.prompt()) {
    const buttons = { Pass: () => biometrics.answer('face'), Fail: () => biometrics.answer('cancel') }
    entries.unshift(entry({ lines: ['The phone asks for a face or a fingerprint'], buttons }))
  }

  byId('prompts').replaceChildren(...entries)
}

function chosenFiles (input) {
  return Promise.all([...input.files].map(async (file) => ({
    name: file.name,
    content: new Uint8Array(await file.arrayBuffer()),
    isVideo: file.type.startsWith('video/'),
    takenAt: file.lastModified
  })))
}

function connect (controls) {
  byId('network').onchange = ({ target }) => controls.network.set(target.value)
  byId('background').onchange = ({ target }) => controls.appState.set(target.checked ? 'background' : 'active')
  byId('picker').onchange = async ({ target }) => controls.picker.willPick(await chosenFiles(target))
  byId('scan').onkeydown = ({ key, target }) => {
    if (key === 'Enter') controls.scan(target.value)
  }
  byId('skip').onclick = () => controls.clock.advance(SKIPPED_MS)
  byId('wake').onclick = () => controls.background.wake()

  byId('gallery').onchange = async ({ target }) => {
    for (const file of await chosenFiles(target)) controls.gallery.add(file)
    byId('gallery-count').textContent = `In the gallery: ${controls.gallery.ids().length}`
  }

  controls.onChange(() => showPrompts(controls))
}

watchMail()

// A page has loaded only when its frames have, so the phone is running by then.
window.addEventListener('load', () => connect(byId('phone').contentWindow.phone.controls))
