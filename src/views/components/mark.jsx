// Khizana's mark: a cabinet with two doors under a pointed arch.

import { Circle, Path, Svg } from 'react-native-svg'

import { colors } from '#styles/tokens.js'

const CABINET = 'M12 67V32C12 19 23 12 36 5C49 12 60 19 60 32V67ZM36 5V67'

export function Mark () {
  return (
    <Svg aria-hidden width={72} height={72} viewBox='0 0 72 72'>
      <Path d={CABINET} fill='none' stroke={colors.accent} strokeWidth={3} strokeLinejoin='round' />
      <Circle cx={29} cy={42} r={3} fill={colors.accent} />
      <Circle cx={43} cy={42} r={3} fill={colors.accent} />
    </Svg>
  )
}
