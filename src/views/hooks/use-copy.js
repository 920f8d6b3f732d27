// Copies a text to the clipboard, and says so.

import { common } from '#strings/common.js'

import { useDevice } from './use-core.js'
import { useToast } from './use-toast.js'

export function useCopy () {
  const { clipboard } = useDevice()
  const toast = useToast()

  return function copy (text) {
    clipboard.copy(text)
    toast(common.copied)
  }
}
