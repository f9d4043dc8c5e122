/** Posting, finding, changing and cancelling rides. */
import type { InputOf, Page } from '../../core/api/endpoint';
import {
  cancelRide,
  createRide,
  getRide,
  listMyRides,
  listRides,
  updateRide,
} from '../../core/rides/endpoints';
import { departureFault, isOn, type Ride, type RideDetail } from '../../core/rides/ride';
import { DAY, toMs } from '../../core/time';
import { toPerson } from '../accounts/people';
import { changesOf, sql, valuesOf, type Columns } from '../db/db';
import { toPage } from '../db/paging';
import { limiter } from '../http/limits';
import { Problem, found, invalidField } from '../http/problem';
import { route, type Route, type SignedIn } from '../http/route';
import type { Settings } from '../ports';
import { tellJoinersOf, tipOff } from './notices';
import { originColumns } from './origin';
import {
  PAGE_SIZE,
  counterpartsOf,
  findRide,
  joinersOf,
  lockOwnRide,
  ridesOf,
  toRide,
  upcomingRides,
  type RideRow,
} from './queries';

const columnsOf = (ride: InputOf<typeof createRide>, { user }: SignedIn): Columns => ({
  type: ride.type,
  ...originColumns(ride, user.locale),
  beach_id: ride.beachId,
  depart_at: new Date(ride.departAt),
  seats: ride.seats,
  board_space: ride.boardSpace,
  note: ride.note,
});

function checkDeparture(departAt: string, now: Date): void {
  const fault = departureFault(departAt, now);
  if (fault) throw invalidField('departAt', fault);
}

const JOINERS_HEAR_OF = ['departAt', 'beachId', 'originLat', 'originLng'] as const;

export function rideRoutes(settings: Settings): Route[] {
  const postings = limiter(settings, { name: 'ride', most: 100, perMs: DAY });
  const shown = (row: RideRow, now: Date): Ride => toRide(settings.publicUrl, row, now);
  const page = (rows: RideRow[], now: Date): Page<Ride> =>
    toPage(
      rows,
      PAGE_SIZE,
      ({ departAt, id }) => ({ at: departAt, id }),
      (row) => shown(row, now),
    );

  return [
    route(listRides, async (call) => page(await upcomingRides(call, call.input), call.now)),

    route(listMyRides, async (call) => page(await ridesOf(call, call.input.cursor), call.now)),

    route(getRide, async (call) => {
      const { db, user, params, now } = call;
      const row = found(await findRide(db, params.id, user?.id));
      const ride: RideDetail = shown(row, now);
      if (ride.ownerId === user?.id)
        ride.joiners = (await joinersOf(db, ride.id)).map((joiner) =>
          toPerson(settings.publicUrl, joiner),
        );
      if (ride.type === 'request' && isOn(ride))
        ride.offers = page(await counterpartsOf(call, row), now).items;
      return ride;
    }),

    route(createRide, async (call) => {
      const { db, user, input, now } = call;
      checkDeparture(input.departAt, now);
      if (!user.whatsapp) throw new Problem('whatsapp_needed');
      await postings.spend(db, user.id, now);
      const columns = { ...columnsOf(input, call), owner_id: user.id, created_at: now };
      const { id } = await db.one<{ id: string }>(
        sql`INSERT INTO rides ${valuesOf(columns)} RETURNING id`,
      );
      const ride = found(await findRide(db, id, user.id));
      await tipOff(call, ride);
      return shown(ride, now);
    }),

    route(updateRide, async (call) => {
      const {
        db,
        user,
        params: { id },
        input,
        now,
      } = call;
      const before = await lockOwnRide(call, id);
      if (before.hidden) throw new Problem('hidden_by_moderator');
      if (!isOn(shown(before, now))) throw new Problem('ride_closed');
      const wanted = { ...before, ...input };
      if (toMs(wanted.departAt) !== toMs(before.departAt)) checkDeparture(wanted.departAt, now);
      const taken = before.seats - before.freeSeats;
      if (taken > (wanted.type === 'offer' ? wanted.seats : 0)) throw new Problem('seats_taken');

      await postings.spend(db, user.id, now);
      await db.run(sql`UPDATE rides SET ${changesOf(columnsOf(wanted, call))} WHERE id = ${id}`);
      const after = found(await findRide(db, id, user.id));
      if (JOINERS_HEAR_OF.some((field) => after[field] !== before[field]))
        await tellJoinersOf(db, sql`r.id = ${id}`, 'ride_changed', now);
      await tipOff(call, after);
      return shown(after, now);
    }),

    route(cancelRide, async (call) => {
      const {
        db,
        params: { id },
        now,
      } = call;
      const ride = await lockOwnRide(call, id);
      if (shown(ride, now).status === 'past') throw new Problem('ride_closed');
      await tellJoinersOf(db, sql`r.id = ${id} AND r.hidden_at IS NULL`, 'ride_cancelled', now);
      await db.run(
        sql`UPDATE rides SET cancelled_at = ${now} WHERE id = ${id} AND cancelled_at IS NULL`,
      );
      return shown({ ...ride, cancelled: true }, now);
    }),
  ];
}
