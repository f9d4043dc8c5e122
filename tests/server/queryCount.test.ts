import { expect, it, vi } from 'vitest';
import { ok, postListing, postPromotion, postRide } from '../support/samples';
import { CALLS, fillPath, inputFor, setScene } from './callTable';
import { openWorld } from './open';

it('makes no more queries for a long answer than for a short one', async () => {
  const world = await openWorld();
  const scene = await setScene(world);
  const { owner, moderator, ride } = scene;
  const queries = vi.spyOn(world.services.pool, 'query');

  async function measure() {
    const [counts, answers] = [{}, []];
    for (const name of Object.keys(CALLS).filter((each) => each.startsWith('GET'))) {
      const caller = name.includes('/moderation') ? moderator : owner;
      const query = new URLSearchParams(await inputFor(name, scene, caller));
      queries.mockClear();
      answers.push(await ok(caller.get(`${fillPath(name.slice(4), scene)}?${query}`)));
      counts[name] = queries.mock.calls.length;
    }
    return { counts, size: JSON.stringify(answers).length };
  }

  const short = await measure();
  for (let round = 0; round < 4; round++) {
    await ok(
      (await setScene(world)).joiner.post(
        `/rides/${round ? ride.id : (await postRide(world, owner)).id}/join`,
      ),
    );
    await Promise.all([postListing(owner), postPromotion(world, owner)]);
  }
  const long = await measure();
  expect(short.counts['GET /rides']).toBeGreaterThan(0);
  expect(long.size).toBeGreaterThan(2 * short.size);
  expect(long.counts).toEqual(short.counts);
});
