import type { InputOf } from '../../core/api/endpoint';
import { kmBetween } from '../../core/geo';
import type { listRides } from '../../core/rides/endpoints';
import { FIT, PAST_AFTER_MS, startsNear, statusOf, type Ride } from '../../core/rides/ride';
import { HOUR, fromIsraelClock, plusDays, toMs } from '../../core/time';
import { personColumn, toPerson, type PersonRow } from '../accounts/people';
import { allOf, sql, type Db, type Sql } from '../db/db';
import { pastCursor, type Cursor } from '../db/paging';
import { BEACHES, findBeach } from '../forecast/beaches';
import { Problem, found } from '../http/problem';
import type { SignedIn, Viewing } from '../http/route';
import { reachableBy, shownTo } from '../moderation/visibility';

export const PAGE_SIZE = 30;

export interface RideRow extends Omit<Ride, 'owner' | 'status'> {
  owner: PersonRow;
  cancelled: boolean;
  hidden: boolean;
}

export function toRide(publicUrl: string, row: RideRow, now: Date): Ride {
  const { owner, cancelled: _cancelled, hidden: _hidden, ...ride } = row;
  return { ...ride, owner: toPerson(publicUrl, owner), status: statusOf(row, now) };
}

const FREE_SEATS = sql`r.seats - (SELECT count(*) FROM ride_joins WHERE ride_id = r.id)`;

const select = (viewerId: string | undefined, rest: Sql): Sql => sql`
  SELECT r.id, r.owner_id, ${personColumn(sql`r.owner_id`)} AS owner, r.type, r.origin_label,
    r.origin_names, r.origin_lat, r.origin_lng, r.beach_id, r.depart_at, r.seats,
    ${FREE_SEATS} AS free_seats, r.board_space, r.note,
    r.cancelled_at IS NOT NULL AS cancelled, r.hidden_at IS NOT NULL AS hidden,
    EXISTS (SELECT FROM ride_joins WHERE ride_id = r.id AND user_id = ${viewerId}) AS joined
  FROM rides r WHERE ${rest}`;

const visible = (viewerId: string | undefined): Sql =>
  sql`r.hidden_at IS NULL AND ${shownTo(viewerId, sql`r.owner_id`)}`;

/** Neither cancelled nor past. */
export const stillOn = (now: Date): Sql =>
  sql`r.cancelled_at IS NULL AND r.depart_at > ${new Date(now.getTime() - PAST_AFTER_MS)}`;

const departsWithin = (at: string, ms: number): Sql =>
  sql`r.depart_at BETWEEN ${new Date(toMs(at) - ms)} AND ${new Date(toMs(at) + ms)}`;

export function upcomingRides(
  { db, user, now }: Viewing,
  { type, beachId, date, around, cursor }: InputOf<typeof listRides>,
): Promise<RideRow[]> {
  const wanted = allOf([
    stillOn(now),
    visible(user?.id),
    type && sql`r.type = ${type}`,
    beachId && sql`r.beach_id = ${beachId}`,
    date &&
      sql`r.depart_at >= ${fromIsraelClock(date)} AND r.depart_at < ${fromIsraelClock(plusDays(date, 1))}`,
    around &&
      sql`r.type = 'offer' AND ${FREE_SEATS} > 0 AND r.depart_at > ${now} AND ${departsWithin(around, 2.5 * HOUR)}`,
    pastCursor(cursor, sql`r.depart_at, r.id`, 'ASC'),
  ]);
  return db.rows(
    select(user?.id, sql`${wanted} ORDER BY r.depart_at, r.id LIMIT ${PAGE_SIZE + 1}`),
  );
}

/** Those that the person offered, asked for or joined. */
export const ridesOf = ({ db, user }: SignedIn, cursor: Cursor): Promise<RideRow[]> =>
  db.rows(
    select(
      user.id,
      sql`
      r.id IN (SELECT id FROM rides WHERE owner_id = ${user.id}
        UNION SELECT ride_id FROM ride_joins WHERE user_id = ${user.id})
      AND (r.owner_id = ${user.id} OR ${visible(user.id)})
      AND ${pastCursor(cursor, sql`r.depart_at, r.id`, 'DESC')}
      ORDER BY r.depart_at DESC, r.id DESC LIMIT ${PAGE_SIZE + 1}`,
    ),
  );

export const findRide = (db: Db, id: string, viewerId?: string): Promise<RideRow | undefined> =>
  db.row(
    select(viewerId, sql`r.id = ${id} AND (r.owner_id = ${viewerId} OR ${visible(viewerId)})`),
  );

export const ridesById = (db: Db, ids: string[], viewerId?: string): Promise<RideRow[]> =>
  db.rows(select(viewerId, sql`r.id = ANY (${ids})`));

/** The seats are counted in a statement after the lock's, so that it sees the joins that it waited for. */
export async function lockRide({ db, user }: SignedIn, id: string): Promise<RideRow> {
  await db.run(sql`SELECT FROM rides WHERE id = ${id} FOR NO KEY UPDATE`);
  return found((await ridesById(db, [id], user.id))[0]);
}

export async function lockOwnRide(call: SignedIn, id: string): Promise<RideRow> {
  const ride = await lockRide(call, id);
  if (ride.ownerId !== call.user.id) throw new Problem('forbidden');
  return ride;
}

export const joinersOf = (db: Db, id: string): Promise<PersonRow[]> =>
  db.rows(sql`
    SELECT u.id, u.display_name, u.avatar_id FROM ride_joins j JOIN users u ON u.id = j.user_id
    WHERE j.ride_id = ${id} ORDER BY j.created_at`);

/** The open offers that fit a request, or the open requests that an offer fits. */
export async function counterpartsOf(
  { db, user, now }: Viewing,
  ride: RideRow,
): Promise<RideRow[]> {
  const beach = found(findBeach(ride.beachId));
  const beachIds = BEACHES.filter((other) => kmBetween(beach, other) <= FIT.beachKm).map(
    ({ id }) => id,
  );
  const rows = await db.rows<RideRow>(
    select(
      user?.id,
      sql`
      r.type <> ${ride.type} AND r.owner_id <> ${ride.ownerId} AND r.beach_id = ANY (${beachIds})
      AND ${departsWithin(ride.departAt, FIT.departureMs)} AND r.depart_at > ${now}
      AND r.cancelled_at IS NULL AND ${visible(user?.id)} AND ${reachableBy(ride.ownerId, sql`r.owner_id`)}
      ORDER BY r.depart_at`,
    ),
  );
  return rows.filter((other) => other.freeSeats > 0 && startsNear(ride, other));
}
