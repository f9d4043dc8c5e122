import { hilton, ok, postListing, postReport } from '../support/samples';
import { test } from './support/phone';

const BEACH = `/beaches/${hilton.id}`;

test('a third flag hides a report live, and a moderator dismisses, hides and restores it', async ({
  open,
  world,
}) => {
  const { id } = await postReport(await world.person(), { comment: 'Ten metres' });
  for (const person of [await world.person(), await world.person()])
    await ok(person.post('/flags', { targetType: 'report', targetId: id, reason: 'spam' }));
  const [flagger, watcher] = [await open(BEACH, { as: await world.person() }), await open(BEACH)];
  await watcher.see('Ten metres');
  await flagger.tap('More options');
  await flagger.pick('Flag this');
  await flagger.pick('False or misleading');
  await watcher.seeNo('Ten metres');

  const moderator = await open('/profile', { as: await world.person({ role: 'moderator' }) });
  await moderator.tap('Moderation queue');
  for (const words of ['Hidden automatically', 'False or misleading', 'Ten metres'])
    await moderator.see(words);
  await moderator.tap('Dismiss');
  await moderator.see('Nothing is waiting');
  await watcher.see('Ten metres');

  await moderator.page.goto(BEACH);
  await moderator.tap('More options');
  await moderator.pick('Hide');
  await watcher.seeNo('Ten metres');
  await moderator.page.goto('/moderation');
  await moderator.tapEach('Hidden', 'Restore');
  await watcher.see('Ten metres');

  await flagger.tapEach('Back', 'Profile');
  await flagger.see('My listings');
  await flagger.seeNo('Moderation queue');
});

test('blocking someone hides what they post, live reports too, until it is undone in Settings', async ({
  open,
  world,
}) => {
  const pest = await world.person({ displayName: 'Pest' });
  await postListing(pest);
  const phone = await open('/market', { as: await world.person() });
  await phone.tapEach(/Shortboard/, 'More options');
  await phone.pick('Block this person');
  await phone.see('You can undo it in Settings');
  await phone.pick('Block this person');
  await phone.see('Nothing for sale yet');

  await Promise.all([phone.page.waitForEvent('websocket'), phone.page.goto(BEACH)]);
  await phone.see('No reports in the last 24 hours');
  await postReport(pest, { comment: 'Me again' });
  await postReport(await world.person(), { comment: 'Someone else' });
  await phone.see('Someone else');
  await phone.seeNo('Me again');

  await phone.tapEach('Back', 'Profile', 'Settings', 'Blocked people', 'Unblock');
  await phone.see('You have blocked nobody');
  await phone.tapEach('Back', 'Back', 'Market');
  await phone.see('Shortboard');
});
