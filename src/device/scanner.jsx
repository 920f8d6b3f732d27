// The camera as a QR reader. `onScan` repeats for as long as a code is in view.

import { useEffect } from 'react'
import { View } from 'react-native'
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera'

export function Scanner ({ active, onScan, onError, style }) {
  const backCamera = useCameraDevice('back')
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned (codes) {
      const readable = codes.find((code) => code.value)
      if (readable) onScan(readable.value)
    }
  })

  useEffect(() => {
    if (!backCamera) onError(new Error('This phone has no back camera'))
  }, [backCamera, onError])

  if (!backCamera) return <View style={style} />

  return (
    <Camera device={backCamera} isActive={active} codeScanner={codeScanner} onError={onError} style={style} />
  )
}
