/** Taking and giving up seats, and reaching the people in a ride. */
import type { Contact } from '../../core/accounts/user';
import {
  contactJoiner,
  contactRideOwner,
  joinRide,
  leaveRide,
  removeJoiner,
} from '../../core/rides/endpoints';
import { hasLeft, isOn } from '../../core/rides/ride';
import { DAY } from '../../core/time';
import { giveNumber } from '../accounts/contact';
import { lockUsers } from '../accounts/queries';
import { sql } from '../db/db';
import { limiter } from '../http/limits';
import { Problem, found } from '../http/problem';
import { route, type Route, type SignedIn } from '../http/route';
import { notify } from '../inbox/notify';
import { requireInReach } from '../moderation/visibility';
import type { Settings } from '../ports';
import { factsOf } from './notices';
import { partWays } from './partWays';
import { findRide, joinersOf, lockOwnRide, lockRide, toRide } from './queries';

export function seatRoutes(settings: Settings): Route[] {
  const joinings = limiter(settings, { name: 'join', most: 100, perMs: DAY });

  async function numberOf(call: SignedIn, userId: string): Promise<Contact> {
    const { whatsapp } = found(
      await call.db.row<{ whatsapp: string | null }>(
        sql`SELECT whatsapp FROM users WHERE id = ${userId}`,
      ),
    );
    return giveNumber(settings, call, userId, whatsapp);
  }

  return [
    route(joinRide, async (call) => {
      const { db, user, now } = call;
      // A block or a suspension that frees this person's seats comes wholly before or after.
      await lockUsers(db, user.id);
      const row = await lockRide(call, call.params.id);
      const ride = toRide(settings.publicUrl, row, now);
      if (row.hidden) throw new Problem('not_found');
      if (ride.ownerId === user.id) throw new Problem('own_ride');
      await requireInReach(db, user.id, ride.ownerId);
      await requireInReach(db, ride.ownerId, user.id);
      if (ride.type !== 'offer') throw new Problem('not_an_offer');
      if (!isOn(ride) || hasLeft(ride, now)) throw new Problem('ride_closed');
      if (ride.joined) return ride;
      if (ride.status === 'full') throw new Problem('ride_full');
      if (!user.whatsapp) throw new Problem('whatsapp_needed');

      await joinings.spend(db, user.id, now);
      await db.run(sql`INSERT INTO ride_joins VALUES (${ride.id}, ${user.id}, ${now})`);
      await notify(
        db,
        [{ userId: ride.ownerId, kind: 'ride_joined', facts: factsOf(row), actorId: user.id }],
        now,
      );
      return toRide(
        settings.publicUrl,
        { ...row, joined: true, freeSeats: row.freeSeats - 1 },
        now,
      );
    }),

    route(leaveRide, async (call) => {
      const { id } = await lockRide(call, call.params.id);
      await partWays(
        call.db,
        call.user.id,
        sql`r.id = ${id} AND j.user_id = ${call.user.id}`,
        call.now,
      );
    }),

    route(removeJoiner, async (call) => {
      const { id } = await lockOwnRide(call, call.params.id);
      await partWays(
        call.db,
        call.user.id,
        sql`r.id = ${id} AND j.user_id = ${call.params.userId}`,
        call.now,
      );
    }),

    route(contactRideOwner, async (call) => {
      const ride = toRide(
        settings.publicUrl,
        found(await findRide(call.db, call.params.id)),
        call.now,
      );
      if (!isOn(ride)) throw new Problem('ride_closed');
      return numberOf(call, ride.ownerId);
    }),

    route(contactJoiner, async (call) => {
      const ride = toRide(settings.publicUrl, await lockOwnRide(call, call.params.id), call.now);
      if (!isOn(ride)) throw new Problem('ride_closed');
      const joiner = (await joinersOf(call.db, ride.id)).find(
        (person) => person.id === call.params.userId,
      );
      return numberOf(call, found(joiner).id);
    }),
  ];
}
