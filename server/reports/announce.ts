/** Tells every server, after the commit, that a report has appeared, changed or gone. */
import { SHOWN_FOR_MS } from '../../core/reports/report';
import { sql, type Db, type Sql } from '../db/db';

/** Its detail is `<beach id>/<report id>`. */
export const REPORT_CHANGED = 'report-changed';

const announce = (db: Db, where: Sql): Promise<number> =>
  db.run(sql`SELECT publish(${REPORT_CHANGED}, beach_id || '/' || id) FROM reports WHERE ${where}`);

/** Call it while the row is still there. */
export const announceReport = (db: Db, id: string): Promise<number> =>
  announce(db, sql`id = ${id}`);

export const announceReportsBy = (db: Db, authorId: string, now: Date): Promise<number> =>
  announce(
    db,
    sql`author_id = ${authorId} AND created_at > ${new Date(now.getTime() - SHOWN_FOR_MS)}`,
  );
