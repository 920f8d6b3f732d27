// Lets a decoding process yield to the server. At the very lowest priority a busy machine would
// starve it, and someone may be waiting for its picture.

const { constants, getPriority, setPriority } = require('node:os')

const STEPS_DOWN = 5

exports.lowerPriority = function (pid) {
  setPriority(pid, Math.min(getPriority() + STEPS_DOWN, constants.priority.PRIORITY_LOW))
}
