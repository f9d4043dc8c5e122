import { kmBetween } from '../../core/geo';
import {
  createReport,
  deleteReport,
  listFreshReports,
  listMyReports,
  listReports,
} from '../../core/reports/endpoints';
import { tooFar, type Report } from '../../core/reports/report';
import { byCreation, toPage, wholeList } from '../db/paging';
import { findBeach } from '../forecast/beaches';
import { Problem, found } from '../http/problem';
import { route, type Route } from '../http/route';
import { claimPhoto } from '../media/queries';
import type { Services } from '../ports';
import { announceReport } from './announce';
import * as queries from './queries';

export function reportRoutes({ settings }: Services): Route[] {
  const shown = (row: queries.ReportRow): Report => queries.toReport(settings.publicUrl, row);

  return [
    route(createReport, async ({ db, user, params: { beachId }, input, now }) => {
      const { location, photoUrl, ...seen } = input;
      const beach = found(findBeach(beachId));
      const distanceKm = location ? kmBetween(location, beach) : undefined;
      const values = tooFar(distanceKm ?? 0);
      if (values) throw new Problem('too_far', { values });

      const { leftMs } = await queries.startCooldown(db, user.id, beachId, now);
      if (leftMs > 0) throw new Problem('report_too_soon', { waitMs: leftMs });

      const photoId = await claimPhoto(db, user.id, photoUrl);
      const report = await queries.insertReport(
        db,
        { ...seen, beachId, authorId: user.id, photoId, distanceKm },
        now,
      );
      await announceReport(db, report.id);
      return shown(report);
    }),

    route(listReports, async ({ db, user, params, input, now }) => {
      const rows = await queries.reportsAt(
        db,
        found(findBeach(params.beachId)).id,
        user?.id,
        now,
        input.cursor,
      );
      return toPage(rows, queries.PAGE_SIZE, byCreation, shown);
    }),

    route(listFreshReports, async ({ db, user, now }) =>
      wholeList((await queries.freshReports(db, user?.id, now)).map(shown)),
    ),

    route(listMyReports, async ({ db, user, input }) =>
      toPage(
        await queries.reportsBy(db, user.id, input.cursor),
        queries.PAGE_SIZE,
        byCreation,
        shown,
      ),
    ),

    route(deleteReport, async ({ db, user, params: { id } }) => {
      const [report] = await queries.reportsById(db, [id]);
      if (found(report).authorId !== user.id) throw new Problem('forbidden');
      await announceReport(db, id);
      await queries.removeReport(db, id);
    }),
  ];
}
