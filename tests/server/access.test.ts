import { afterAll, beforeAll, expect, it } from 'vitest';
import { startWorld } from '../support/world';
import { CALLERS, CALLS, fillPath, inputFor, setScene } from './callTable';
import { endpointsOf } from './everything';

let world;
beforeAll(async () => (world = await startWorld()));
afterAll(() => world.stop());

it('has a row for every endpoint that the server mounts', () => {
  expect(
    endpointsOf(world)
      .map(({ method, path }) => `${method} ${path}`)
      .sort(),
  ).toEqual(Object.keys(CALLS).sort());
});

it.each(Object.keys(CALLS))(
  '%s answers each caller as it should, with nothing private of the owner’s',
  async (name) => {
    const [method, pattern] = name.split(' ');
    const scene = await setScene(world);
    const path = fillPath(pattern, scene);
    const statuses = [];
    for (const who of CALLERS) {
      const input = await inputFor(name, scene, scene[who]);
      const { status, body } = await (method === 'GET'
        ? scene[who].get(`${path}?${new URLSearchParams(input)}`)
        : scene[who][method.toLowerCase()](path, input));
      statuses.push(status);
      const answer = JSON.stringify(body);
      expect(answer).not.toMatch(/authSubject|distanceKm|passwordHash|tokenHash/);
      if (who === 'owner') continue;
      expect(answer).not.toContain(scene.owner.email);
      if (!pattern.endsWith('/contact')) expect(answer).not.toContain(scene.owner.whatsapp);
    }
    expect(statuses).toEqual(CALLS[name][0]);
  },
);
