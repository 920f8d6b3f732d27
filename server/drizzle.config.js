// For `npm run migration`, which writes the SQL for a change to the schema.

export default {
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './src/db/schema',
  out: './migrations'
}
