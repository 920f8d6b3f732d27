// A QR code, dark on white inside its quiet zone, with the button that saves it to the gallery.

import { useRef } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'

import { saveQrCode } from '#core/links/qr-code.js'
import { generateStrings } from '#strings/tools.js'
import { colors, space } from '#styles/tokens.js'
import { Button } from '#views/components/button.jsx'
import { Form } from '#views/components/form.jsx'
import { SaveFailure } from '#views/components/save-failure.jsx'
import { useAction } from '#views/hooks/use-action.js'
import { useDevice } from '#views/hooks/use-core.js'

// The margin that the QR standard asks for, which on our dark screens a reader cannot do without.
const QUIET_SQUARES = 4
const MAX_SQUARE_SIZE = 8

/** `plan` comes from `planQrCode`. Children stand between the code and its button. */
export function QrCode ({ plan, children }) {
  const device = useDevice()
  const drawing = useRef(null)
  const { width, height } = useWindowDimensions()

  const room = Math.floor(Math.min(width, height)) - 2 * space.md
  const size = Math.min(room, (plan.squaresAcross + 2 * QUIET_SQUARES) * MAX_SQUARE_SIZE)

  const save = useAction({
    run: async () => saveQrCode({ device, pngBase64: await pngOf(drawing.current) }),
    done: generateStrings.saved,
    inlineError: true
  })

  return (
    <>
      <Form>
        <View accessible role='img' aria-label={generateStrings.picture} style={styles.code}>
          <QRCode
            value={plan.text}
            ecl={plan.correction}
            size={size}
            quietZone={QUIET_SQUARES * size / plan.squaresAcross}
            color={colors.qrInk}
            backgroundColor={colors.qrPaper}
            getRef={drawing}
          />
        </View>
        {children}
        <Button kind='secondary' label={generateStrings.save} busy={save.busy} onPress={save.start} />
      </Form>
      {save.error && <SaveFailure error={save.error} />}
    </>
  )
}

// iOS reports a failure by calling back with nothing.
async function pngOf (svg) {
  const base64 = await new Promise((resolve) => svg.toDataURL(resolve))
  if (!base64) throw new Error('The QR code could not be drawn')

  return base64
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center' }
})
