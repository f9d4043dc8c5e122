import sharp from 'sharp';
import { expect, it } from 'vitest';
import { thumbnailOf } from '../../core/media/urls';
import { ALERT, idsAt, ok, postListing } from '../support/samples';
import { httpClient, plainJpeg } from '../support/world';
import { openWorld, times } from './open';

const served = async (url) => sharp(await (await fetch(url)).arrayBuffer()).metadata();

it('turns a phone’s photo upright, brings it to 1600 px and strips its metadata', async () => {
  const dana = await (await openWorld()).person();
  const fromCamera = await sharp(await plainJpeg('teal', 4032, 3024))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '32/1 5/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(await sharp(fromCamera).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.anything(),
  });

  const url = await dana.upload(fromCamera);
  const { width, height, exif, icc, orientation } = await served(url);
  expect({ width, height, exif, icc, orientation }).toEqual({ width: 1200, height: 1600 });
  expect(await served(thumbnailOf(url))).toMatchObject({ width: 480, height: 640 });
  expect((await fetch(url)).headers.get('Cache-Control')).toContain('immutable');
});

it.each(['jpeg', 'png', 'webp'])(
  'takes a small %s by its content, and does not enlarge it',
  async (format) => {
    const dana = await (await openWorld()).person();
    const url = await dana.upload(
      await sharp(await plainJpeg())
        .toFormat(format)
        .toBuffer(),
    );
    expect(await served(url)).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
  },
);

it('refuses what is not a photo or is too large, and stores nothing', async () => {
  const world = await openWorld();
  const dana = await world.person();
  const jpeg = await plainJpeg();
  for (const bytes of [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    await sharp(jpeg).gif().toBuffer(),
    jpeg.subarray(0, 900),
    Buffer.alloc(0),
  ]) {
    await expect(dana.upload(bytes)).rejects.toThrow('not_a_photo');
  }
  for (const bytes of [
    Buffer.concat([jpeg, Buffer.alloc(15 * 2 ** 20)]),
    await plainJpeg('red', 8000, 7000),
  ]) {
    await expect(dana.upload(bytes)).rejects.toThrow('photo_too_large');
  }
  expect(world.files.size).toBe(0);
});

it('sweeps uploads that are attached to nothing after a day, and keeps the others', async () => {
  const world = await openWorld();
  const dana = await world.person();
  const [avatarUrl, unused] = [await dana.upload(), await dana.upload()];
  await ok(dana.patch('/me', { avatarUrl }));
  const { photos } = await postListing(dana);
  world.clock.advance(24 * 60 + 1);
  const recent = await dana.upload();

  await world.jobs.run('sweep-photos');
  await world.jobs.run('remove-photo-files');
  const answers = await Promise.all(
    [avatarUrl, photos[0], recent, unused].map((url) => fetch(url)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
  expect(world.files.size).toBe(6);
});

it('keeps stored photos working under another public address', async () => {
  const world = await openWorld();
  const dana = await world.person();
  const { id, photos } = await postListing(dana);
  const moved = await world.addServer();
  const { body } = await httpClient(moved.url, dana.token).patch(`/listings/${id}`, { photos });
  expect(body.photos).toEqual([photos[0].replace(world.url, moved.url)]);
});

it('makes one thing of a POST repeated with its key, for one user and one day', async () => {
  const world = await openWorld();
  const [dana, omer] = [await world.person(), await world.person()];
  const post = (person) => ok(person.post('/alerts', ALERT, { 'Idempotency-Key': 'same' }));

  const [first, ...repeats] = await Promise.all(times(8, () => post(dana)));
  expect(repeats).toEqual(Array(7).fill(first));
  expect(await idsAt(dana, '/alerts')).toEqual([first.id]);
  expect((await post(omer)).id).not.toBe(first.id);
  world.clock.advance(24 * 60);
  expect((await post(dana)).id).not.toBe(first.id);
});
