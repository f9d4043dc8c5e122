/** Who hears of what happens to a ride. Conditions are on `rides r` and `ride_joins j`. */
import { sql, type Db, type Sql } from '../db/db';
import type { Viewing } from '../http/route';
import type { RideFacts, RideNoticeKind } from '../inbox/kinds';
import { notify } from '../inbox/notify';
import { counterpartsOf, stillOn, type RideRow } from './queries';

export const factsOf = ({ id, beachId, departAt }: RideRow): RideFacts => ({
  rideId: id,
  beachId,
  departAt,
});

/** Tells everyone with a seat in those of the rides that are still on. */
export async function tellJoinersOf(
  db: Db,
  rides: Sql,
  kind: RideNoticeKind,
  now: Date,
): Promise<void> {
  const seats = await db.rows<RideFacts & { userId: string }>(sql`
    SELECT j.user_id, j.ride_id, r.beach_id, r.depart_at
    FROM rides r JOIN ride_joins j ON j.ride_id = r.id WHERE ${rides} AND ${stillOn(now)}`);
  await notify(
    db,
    seats.map(({ userId, ...facts }) => ({ userId, kind, facts })),
    now,
  );
}

/** Tells the owners of the requests that an offer fits, once each. */
export async function tipOff(call: Viewing, offer: RideRow): Promise<void> {
  if (offer.type !== 'offer' || offer.freeSeats === 0 || offer.hidden) return;
  const askers = (await counterpartsOf(call, offer)).map(({ ownerId }) => ownerId);
  const untold = await call.db.rows<{ userId: string }>(sql`
    INSERT INTO ride_tips SELECT ${offer.id}, unnest(${askers}::uuid[]) ON CONFLICT DO NOTHING RETURNING user_id`);
  await notify(
    call.db,
    untold.map(({ userId }) => ({ userId, kind: 'ride_found', facts: factsOf(offer) })),
    call.now,
  );
}
