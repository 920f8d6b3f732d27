// Runs before anything else in a decoder. On Linux only the threads started afterwards inherit a
// priority, and importing an ES module already starts the ones that sharp works on.

require('../lower-priority.cjs').lowerPriority(process.pid)
