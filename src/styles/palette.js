// The only colour values in the app. Components read the roles in tokens.js.

export const palette = {
  ebony: '#14110E',
  walnut: '#1E1A16',
  bark: '#332D26',
  stone: '#73695B',
  sand: '#B0A697',
  ivory: '#F2ECE3',
  ivoryVeil: 'rgba(242, 236, 227, 0.12)',
  brass: '#E3A94B',
  soot: '#1A1206',
  coral: '#F0857A',
  palm: '#6FC28B',
  black: '#000000',
  blackVeil: 'rgba(0, 0, 0, 0.6)',
  white: '#FFFFFF'
}
