/** Two people's requests at the same moment, round after round. */
import { expect, it } from 'vitest';
import { ok, postRide } from '../support/samples';
import { openWorld } from './open';

async function eachRound(race) {
  const world = await openWorld();
  const moderator = await world.person({ role: 'moderator' });
  for (let round = 0; round < 10; round++) {
    const [driver, rider] = [await world.person(), await world.person()];
    const ride = `/rides/${(await postRide(world, driver)).id}`;
    await race({ driver, rider, moderator, ride });
  }
}

it('cancels a ride while its joiner deletes their account', () =>
  eachRound(async ({ driver, rider, ride }) => {
    await ok(rider.post(`${ride}/join`));
    const answers = await Promise.all([rider.delete('/me'), driver.post(`${ride}/cancel`)]);
    expect(answers.map(({ status }) => status)).toEqual([204, 200]);
  }));

it('deletes a driver while someone joins', () =>
  eachRound(async ({ driver, rider, ride }) => {
    const [joining, deleting] = await Promise.all([
      rider.post(`${ride}/join`),
      driver.delete('/me'),
    ]);
    expect([joining.status, deleting.status]).toEqual([expect.toBeOneOf([200, 404]), 204]);
  }));

it.each([
  ['blocked', ({ driver, rider }) => driver.put(`/me/blocks/${rider.id}`)],
  ['suspended', ({ moderator, rider }) => moderator.put(`/moderation/suspensions/${rider.id}`)],
])('leaves no seat to someone who is %s as they join', (_, shutOut) =>
  eachRound(async (scene) => {
    await Promise.all([scene.rider.post(`${scene.ride}/join`), ok(shutOut(scene))]);
    expect((await scene.driver.get(scene.ride)).body.joiners).toEqual([]);
  }),
);
