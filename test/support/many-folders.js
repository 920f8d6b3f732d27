// Fills a folder with empty ones by writing their rows, since so many requests would take minutes.

import pg from 'pg'

export async function addFolders ({ env }, { parent, count }) {
  const client = new pg.Client(env.DATABASE_URL)
  await client.connect()

  try {
    await client.query(`
      insert into items (
        type, owner_uid, parent_id, name, name_key, search_key,
        uploader_uid, uploader_name, created_at, updated_at
      )
      select 'folder', owner_uid, id, number, number, number, uploader_uid, uploader_name, now(), now()
      from items, generate_series(1, $2) number
      where id = $1
    `, [parent.id, count])

    // What autovacuum would have done while real folders arrived.
    await client.query('analyze items')
  } finally {
    await client.end()
  }
}
