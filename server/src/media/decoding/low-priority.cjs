// Loaded before anything else in a decoder: on Linux, only the threads started afterwards inherit
// a priority, and importing an ES module already starts the ones that sharp works on.

const { constants, setPriority } = require('node:os')

setPriority(constants.priority.PRIORITY_LOW)
