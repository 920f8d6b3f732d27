// One attempt at one upload, from opening its file to recording how it ended.

import { changesAfterFailure, isAboutTheFile } from './failure-rules.js'
import { isSameVersion } from './local-files.js'
import { discardSession, sendFile } from './send-file.js'

export async function attemptUpload (context, { source, upload, signal, onProgress }) {
  const { device, localFiles, serverWatch } = context
  const update = (changes) => source.list.update(upload, changes)

  async function hashIfChanged (file) {
    if (upload.contentHash && isSameVersion(upload, file)) return

    const facts = await localFiles.measure({ file, signal })
    const wasNeverOffered = upload.modifiedAt === null
    if (wasNeverOffered || facts.contentHash === upload.contentHash) return update(facts)

    await discardSession(context, upload)
    await update({ ...facts, uploadSessionId: device.newId(), bytesSent: 0 })
  }

  function onConfirmed (bytesSent) {
    return update({ bytesSent, attempts: bytesSent > upload.bytesSent ? 0 : upload.attempts })
  }

  async function send (file) {
    await hashIfChanged(file)

    const outcome = await source.outcomeWithoutSending?.({ upload, signal })
    if (outcome) return { outcome, wasSent: false }

    const grants = source.grantsFor?.(upload)
    await sendFile(context, { upload, file, grants, signal, onProgress, onConfirmed })
    return { outcome: 'stored', wasSent: true }
  }

  async function recordFailure (error) {
    const isExcused = signal.aborted || (!isAboutTheFile(error) && await serverWatch.excuses(error))
    if (isExcused || await source.takesFailure?.({ upload, error })) return update({ status: 'pending' })

    if (!error.code) device.crashReports.record(error)
    await update(changesAfterFailure({ upload, error, now: device.clock.now() }))
  }

  update({ status: 'uploading' })
  try {
    const ending = await localFiles.withFile({ ...upload, signal }, send)
    serverWatch.noteSuccess()
    await source.finish({ upload, ...ending })
  } catch (error) {
    await recordFailure(error)
  }
}
