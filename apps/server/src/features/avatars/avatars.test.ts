import sharp from 'sharp';
import { expect, test } from 'vitest';
import { SAMPLE_POSTER, SAMPLE_VIDEO } from '../../../dev/demo/sample-media';
import { fetchResult } from '../../../test/api-client';
import { createCreator } from '../../../test/factories';
import { readFixture } from '../../../test/read-fixture';
import { putFile, uploadAvatar } from '../../../test/reply-factories';
import { createTestContext } from '../../../test/test-context';
import { updateUser } from '../users/users';

const context = await createTestContext();

async function fetchImage(url) {
  return sharp(await (await fetch(url)).arrayBuffer());
}

async function createUploadTarget() {
  const creator = await createCreator(context);
  const { url } = await fetchResult(context, creator, 'POST /v1/me/avatar/upload-url');
  return { creator, url };
}

test.each([
  ['', 1080],
  ['?size=540', 540],
  ['?size=192', 192],
])('avatarUrl%s is a square JPEG of %i pixels', async (query, expectedSize) => {
  const avatarUrl = await uploadAvatar(context, await createCreator(context));

  const image = await fetchImage(avatarUrl + query);

  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: expectedSize, height: expectedSize });
});

test('an avatar is public and cacheable', async () => {
  const response = await fetch(await uploadAvatar(context, await createCreator(context)));

  expect(response.headers.get('cache-control')).toBe('public, max-age=604800, immutable');
});

test('a photo with GPS tags comes back without them', async () => {
  const photo = readFixture('tagged-rotated.jpg');

  const image = await fetchImage(await uploadAvatar(context, await createCreator(context), photo));

  expect(await sharp(photo).metadata()).toHaveProperty('exif');
  expect(await image.metadata()).not.toHaveProperty('exif');
});

test('a photo is rotated by its EXIF orientation', async () => {
  // Red on the left and blue on the right, with the orientation that puts the left edge on top.
  const photo = readFixture('tagged-rotated.jpg');

  const image = await fetchImage(await uploadAvatar(context, await createCreator(context), photo));

  const topRightPixel = image.extract({ left: 1079, top: 0, width: 1, height: 1 });
  expect([...(await topRightPixel.threshold(128, { greyscale: false }).raw().toBuffer())]).toEqual([255, 0, 0]);
});

test('a new avatar deletes the previous one', async () => {
  const creator = await createCreator(context);
  const previousUrl = await uploadAvatar(context, creator);

  await uploadAvatar(context, creator);

  expect((await fetch(previousUrl)).status).toBe(404);
});

test.each([
  ['an empty body', Buffer.alloc(0)],
  ['a video', SAMPLE_VIDEO],
  ['a truncated JPEG', SAMPLE_POSTER.subarray(0, 10_000)],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
])('%s gives invalid_image', async (_name, content) => {
  const { url } = await createUploadTarget();

  const response = await putFile(url, content, 'image/jpeg');

  expect(response.body.error.code).toBe('invalid_image');
});

test('an image over 50 megapixels is refused', async () => {
  const { url } = await createUploadTarget();
  const image = sharp({ create: { width: 10_001, height: 5000, channels: 3, background: 'white' } });

  const response = await putFile(url, await image.jpeg({ optimiseCoding: false }).toBuffer(), 'image/jpeg');

  expect(response.body.error.message).toBe('This image is larger than 50 megapixels');
});

test('a chunked body is refused as soon as it exceeds 10 MB', async () => {
  const { url } = await createUploadTarget();
  const unfinishedBody = new ReadableStream({ start: (stream) => stream.enqueue(Buffer.alloc(10 * 1024 * 1024 + 1)) });

  const response = await putFile(url, unfinishedBody, 'image/jpeg');

  expect(response.body.error).toEqual({ code: 'payload_too_large', message: 'This file is larger than 10 MB' });
});

test('an upload URL stops working when the Creator is suspended', async () => {
  const { creator, url } = await createUploadTarget();
  await updateUser(context.database, creator.id, { suspendedAt: context.clock.getNow() });

  const response = await putFile(url, SAMPLE_POSTER, 'image/jpeg');

  expect(response.status).toBe(404);
});

test('a size that is not stored is refused by name', async () => {
  const response = await fetch(`${context.baseUrl}/media/avatars/${crypto.randomUUID()}?size=100`);

  expect((await response.json()).error.fields).toEqual({ size: 'Choose one of 192, 540, 1080' });
});
