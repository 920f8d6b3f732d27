// The queue of jobs, one row each. A worker leases a job and keeps renewing the lease, so the job
// of a worker that died comes due again by itself. Every job must be safe to run twice.

import { SECOND_MS } from '@khizana/common/time.js'
import { and, desc, eq, lte, sql } from 'drizzle-orm'

import { prepared } from '#server/db/prepared.js'
import { jobs } from '#server/db/schema/media.js'

export const LEASE_MS = 30 * SECOND_MS

const upsertJob = prepared('add_job', (db) => db.insert(jobs)
  .values({ kind: sql.placeholder('kind'), blobId: sql.placeholder('blobId'), dueAt: sql.placeholder('now') })
  .onConflictDoUpdate({
    target: [jobs.blobId, jobs.kind],
    set: { dueAt: sql`excluded.due_at`, leaseId: null }
  }))

// A run under way loses its lease, so the job runs once more and sees what the caller has added.
export async function addJob (db, { kind, blobId, now }) {
  await upsertJob(db, { kind, blobId, now: new Date(now) })
}

// Puts a job at the front, adding it if need be, and leaves a run under way alone.
export async function hurryJob (db, { kind, blobId, now }) {
  await db.insert(jobs)
    .values({ kind, blobId, urgent: true, dueAt: new Date(now) })
    .onConflictDoUpdate({ target: [jobs.blobId, jobs.kind], set: { urgent: true } })
}

const selectJob = prepared('find_job', (db) => db.select().from(jobs)
  .where(and(eq(jobs.blobId, sql.placeholder('blobId')), eq(jobs.kind, sql.placeholder('kind')))))

export async function findJob (db, { kind, blobId }) {
  const [job] = await selectJob(db, { kind, blobId })

  return job
}

const leaseFirstDue = prepared('lease_job', (db) => {
  const first = db.select({ blobId: jobs.blobId }).from(jobs)
    .where(and(eq(jobs.kind, sql.placeholder('kind')), lte(jobs.dueAt, sql.placeholder('now'))))
    .orderBy(desc(jobs.urgent), jobs.dueAt)
    .limit(1)
    .for('update', { skipLocked: true })

  return db.update(jobs)
    .set({ dueAt: sql`${sql.placeholder('until')}`, leaseId: sql`gen_random_uuid()` })
    .where(and(eq(jobs.kind, sql.placeholder('kind')), eq(jobs.blobId, first)))
    .returning()
})

export async function leaseJob (db, { kind, now }) {
  const [job] = await leaseFirstDue(db, { kind, now: new Date(now), until: new Date(now + LEASE_MS) })

  return job
}

export async function renewLease (db, { job, now }) {
  await db.update(jobs).set({ dueAt: new Date(now + LEASE_MS) }).where(stillLeased(job))
}

export async function returnJob (db, { job, dueAt, failures }) {
  await db.update(jobs).set({ dueAt: new Date(dueAt), failures, leaseId: null }).where(stillLeased(job))
}

export async function finishJob (db, job) {
  await db.delete(jobs).where(stillLeased(job))
}

function stillLeased (job) {
  return and(eq(jobs.blobId, job.blobId), eq(jobs.leaseId, job.leaseId))
}
