// The system's video player, with its own controls.

import Player from 'react-native-video'

export function Video (props) {
  return <Player controls resizeMode='contain' ignoreSilentSwitch='ignore' {...props} />
}
