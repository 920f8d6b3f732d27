// Stands in for src/device/crash-reports.js.

export function createCrashReportsStandIn () {
  const recorded = []

  return {
    open: () => ({ record (error) { recorded.push(error) } }),
    controls: { recorded }
  }
}
