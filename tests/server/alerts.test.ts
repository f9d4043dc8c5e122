import { expect, it, vi } from 'vitest';
import { sql } from '../../server/db/db';
import { ALERT, CLEAN_WAVES, hilton, itemsAt, noticeKinds, ok, postRide } from '../support/samples';
import { eventually, openWorld } from './open';

const THURSDAY_MORNING = '2027-01-07T06:00Z';
const FRIDAY_AT_SEVEN = '2027-01-08T05:00:00.000Z';
const wavesAt = (...times) => ({
  beachId: hilton.id,
  hours: times.map((time) => ({ ...CLEAN_WAVES, waveHeightM: 1.2, time })),
});

async function watcher(world, token, alert = {}, traits = {}) {
  const person = await world.person(traits);
  await ok(person.post('/devices', { token, platform: 'ios' }));
  return { ...person, alert: await ok(person.post('/alerts', { ...ALERT, ...alert })) };
}

const pushedTo = (world) => world.outbox.push.map(({ token }) => token).sort();

it('pushes once in twelve hours, also with two servers, in each person’s language', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING });
  const second = await world.addServer();
  await watcher(world, 'english');
  await watcher(world, 'hebrew', {}, { locale: 'he' });
  const refreshBoth = () =>
    Promise.all([world, second].map((server) => server.refresh(wavesAt(FRIDAY_AT_SEVEN))));

  await refreshBoth();
  world.clock.advance(11 * 60 + 58);
  await refreshBoth();
  expect(world.outbox.push.toSorted((a, b) => a.token.localeCompare(b.token))).toEqual([
    {
      token: 'english',
      title: 'Waves coming: Hilton',
      body: 'Tomorrow at 07:00: 1.2 m, 9 s, wind 5 km/h.',
    },
    {
      token: 'hebrew',
      title: 'גלים בדרך: חוף הילטון',
      body: 'מחר ב־07:00: גובה 1.2 מ׳, מחזור 9 שנ׳, רוח 5 קמ״ש.',
    },
  ]);
  world.clock.advance(2);
  await refreshBoth();
  expect(world.outbox.push).toHaveLength(4);
});

it('goes by Israel’s clock across the end of summer time', async () => {
  const world = await openWorld({ now: '2027-10-30T00:00Z' });
  await watcher(world, 'sunday at six', { days: [0], fromHour: 6, toHour: 6 });
  await watcher(world, 'sunday at seven', { days: [0], fromHour: 7, toHour: 7 });
  await watcher(world, 'saturday at seven', { days: [6], fromHour: 7, toHour: 7 });
  await world.refresh(wavesAt('2027-10-30T04:00Z', '2027-10-31T04:00Z'));
  expect(pushedTo(world)).toEqual(['saturday at seven', 'sunday at six']);
});

it('logs a failed push, tries it again at the next refresh, and leaves one inbox entry', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING });
  const unlucky = await watcher(world, 'unlucky');
  await watcher(world, 'lucky');
  const { pushSender } = world.services;
  const { send } = pushSender;
  pushSender.send = (token, ...rest) =>
    token === 'unlucky' ? Promise.reject(new Error('down')) : send(token, ...rest);

  await world.refresh(wavesAt(FRIDAY_AT_SEVEN));
  pushSender.send = send;
  await world.jobs.run('push-notices');
  expect(pushedTo(world)).toEqual(['lucky']);
  expect(world.logs.join()).toContain('a notice could not be sent');

  world.clock.advance(180);
  await world.refresh();
  expect(pushedTo(world)).toEqual(['lucky', 'unlucky']);

  // Twelve hours after the alert fired, but only nine after its push got through.
  world.clock.advance(9 * 60);
  await world.refresh();
  expect(pushedTo(world)).toEqual(['lucky', 'lucky', 'unlucky']);
  expect(await noticeKinds(unlucky)).toEqual(['alert']);
});

it('lets a push that hangs hold up nobody else’s', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING });
  for (const token of ['hangs', 'a', 'b']) await watcher(world, token);
  const { send } = world.services.pushSender;
  let release;
  world.services.pushSender.send = (token, ...rest) =>
    token === 'hangs' ? new Promise((resolve) => (release = resolve)) : send(token, ...rest);
  const refreshing = world.refresh(wavesAt(FRIDAY_AT_SEVEN));
  await eventually(() => expect(pushedTo(world)).toEqual(['a', 'b']));
  release();
  await refreshing;
});

it('reaches the inbox with no push sender, and email when that is switched on', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING, replace: { pushSender: undefined } });
  const [dana, omer] = [await watcher(world, 'a'), await watcher(world, 'b')];
  await ok(dana.patch('/me', { notifyByEmail: true }));
  await world.refresh(wavesAt(FRIDAY_AT_SEVEN));

  const [notice] = await itemsAt(omer, '/me/inbox');
  expect(notice).toMatchObject({
    path: `/beaches/${hilton.id}`,
    surf: { beachId: hilton.id, at: FRIDAY_AT_SEVEN },
    read: false,
  });
  expect(world.outbox.mail).toEqual([{ to: dana.email, subject: notice.title, text: notice.body }]);
  await ok(omer.post('/me/inbox/read', { until: notice.createdAt }));
  expect([
    (await dana.get('/me/inbox/unread')).body,
    (await omer.get('/me/inbox/unread')).body,
  ]).toEqual([{ count: 1 }, { count: 0 }]);
});

it('pushes to no phone that has changed hands, signed out or switched push off, and for no paused alert', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING });
  await watcher(world, 'handed on');
  await ok((await world.person()).post('/devices', { token: 'handed on', platform: 'ios' }));
  await ok((await watcher(world, 'signed out')).post('/auth/logout'));
  await ok((await watcher(world, 'switched off')).patch('/me', { notifyByPush: false }));
  const paused = await watcher(world, 'paused');
  await ok(paused.patch(`/alerts/${paused.alert.id}`, { active: false }));
  await watcher(world, 'waiting');

  await world.refresh(wavesAt(FRIDAY_AT_SEVEN));
  expect(pushedTo(world)).toEqual(['waiting']);
});

it('checks an edit against the rest of the alert', async () => {
  const dana = await watcher(await openWorld(), 'a', { fromHour: 6, toHour: 9 });
  const path = `/alerts/${dana.alert.id}`;
  expect((await dana.patch(path, { fromHour: 10 })).body.error.fields).toHaveProperty('toHour');
  expect((await dana.patch(path, { minWaveM: '1,2' })).body).toEqual({
    ...dana.alert,
    minWaveM: 1.2,
  });
});

it('pushes while the mail server hangs, and retries email with no refresh', async () => {
  const world = await openWorld();
  const [driver, first, second] = [
    await watcher(world, 'driver', { active: false }),
    await world.person(),
    await world.person(),
  ];
  await ok(driver.patch('/me', { notifyByEmail: true }));
  const { id } = await postRide(world, driver);
  const refusals = [];
  const send = vi.spyOn(world.services.mailer, 'send');
  send.mockImplementationOnce(() => new Promise((_, reject) => refusals.push(reject)));
  world.jobs.start();

  await ok(first.post(`/rides/${id}/join`));
  await eventually(() => expect(refusals).toHaveLength(1));
  await ok(second.post(`/rides/${id}/join`));
  await eventually(() => expect(pushedTo(world)).toHaveLength(2));
  const stopped = world.jobs.stop();
  refusals[0](new Error('down'));
  await stopped;

  await world.db.run(sql`DELETE FROM forecast_refresh`);
  world.clock.advance(181);
  await (await world.addServer()).jobs.run('email-notices');
  expect(world.outbox.mail).toHaveLength(2);
});

it('does not retry the push of an alert that has been deleted since', async () => {
  const world = await openWorld({ now: THURSDAY_MORNING });
  const dana = await watcher(world, 'a');
  const send = vi.spyOn(world.services.pushSender, 'send').mockRejectedValueOnce(new Error('down'));
  await world.refresh(wavesAt(FRIDAY_AT_SEVEN));
  await ok(dana.delete(`/alerts/${dana.alert.id}`));
  world.clock.advance(180);
  await world.refresh();
  expect(send).toHaveBeenCalledOnce();
});
