import type { Pool, PoolClient } from 'pg';

/** Runs `work` while no other server holds the lock of that name, waiting for it if need be. */
export async function withLock<T>(
  pool: Pool,
  name: string,
  work: (client: PoolClient) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let unlocked = false;
  try {
    await client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [name]);
    const result = await work(client);
    await client.query('SELECT pg_advisory_unlock_all()');
    unlocked = true;
    return result;
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(!unlocked);
  }
}
