import { checkPostgres } from '../../dev/server/postgres';

/** Ends a run that cannot reach PostgreSQL with one line, in place of a failure for each test. */
export default async function requirePostgres() {
  await checkPostgres().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
