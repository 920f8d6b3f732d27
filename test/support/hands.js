// What a person does with the app's screens. Each verb waits for its target, which is named by its
// Arabic label or text: a whole string or a pattern. Unicode isolates are ignored.

import { act, fireEvent, waitFor } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

const PRESSABLE_ROLES = ['button', 'tab', 'switch', 'checkbox', 'radio', 'link']
const POLLING = { interval: 10 }

const withoutIsolates = (text) => text.replace(/[\u2066-\u2069]/g, '')

const asRead = (name) => [
  typeof name === 'string' ? withoutIsolates(name) : name,
  { normalizer: withoutIsolates }
]

export function createHands (app) {
  /** Every text that is in front of the person, from the top down. */
  function texts () {
    const wordsIn = (node) => (typeof node === 'string' ? node : node.children.map(wordsIn).join(''))

    return app.screen.queryAllByText(/./).map((element) => withoutIsolates(wordsIn(element)))
  }

  function controlsNamed (name) {
    return app.screen.queryAllByLabelText(...asRead(name))
      .filter(({ props }) => PRESSABLE_ROLES.includes(props.role ?? props.accessibilityRole))
  }

  function until (check) {
    // It is made here so that its stack leads to the test.
    const failure = new Error()

    function sayWhatShows ({ message }) {
      return Object.assign(failure, { message: `${message}\n\nOn screen:\n${texts().join('\n')}` })
    }

    return waitFor(check, { ...POLLING, onTimeout: sayWhatShows })
  }

  function theOne (elements, name) {
    if (elements.length !== 1) throw new Error(`Found ${elements.length} controls named ${name}`)

    return elements[0]
  }

  // The event is fired in the turn that found the control, before a list can reuse its row.
  const touch = (eventName) => (name) => until(() => {
    const enabled = controlsNamed(name).filter(({ props }) => !props.accessibilityState?.disabled)
    fireEvent(theOne(enabled, name), eventName)
  })

  const type = (label, text) => until(() => {
    const fields = app.screen.queryAllByLabelText(...asRead(label)).filter(({ type }) => type === 'TextInput')
    fireEvent.changeText(theOne(fields, label), text)
  })

  const see = (text) => until(() => {
    const [element] = app.screen.queryAllByText(...asRead(text))
    if (!element) throw new Error(`Did not see ${text}`)

    return element
  })

  const seeNo = (text) => until(() => {
    if (app.screen.queryAllByText(...asRead(text)).length > 0) throw new Error(`Still saw ${text}`)
  })

  return {
    texts,
    see,
    seeNo,
    type,
    press: touch('press'),
    longPress: touch('longPress'),
    control: (name) => until(() => theOne(controlsNamed(name), name)),
    hasControl: (name) => controlsNamed(name).length > 0,
    pressSystemBack: () => act(async () => { DeviceEventEmitter.emit('hardwareBackPress') })
  }
}
