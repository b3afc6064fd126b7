import type { Promotion } from '@reach/contracts/promotion';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { callApi, fetchResult } from '../../../test/api-client';
import { createCreator, createSeeker, suspendAccount, type TestCreator } from '../../../test/factories';
import { uploadAvatar } from '../../../test/reply-factories';
import { createTestContext } from '../../../test/test-context';
import { generatePosts } from './posts';

const context = await createTestContext();

afterEach(() => vi.restoreAllMocks());

function fetchPromotion(creator: TestCreator): Promise<Promotion> {
  return fetchResult(context, creator, 'GET /v1/me/promotion');
}

async function fetchImageUrl(creator: TestCreator, name: string) {
  const { banners, qrCodeUrl } = await fetchPromotion(creator);
  return name === 'qr-code' ? qrCodeUrl : banners.find((banner) => banner.format === name)!.url;
}

function requestImage(url: string) {
  return callApi(context, null, `GET ${new URL(url).pathname}`);
}

async function decodeImage(url: string) {
  const { bytes } = await requestImage(url);
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { width, height, qrCodeText: jsQR(new Uint8ClampedArray(data), width, height)?.data };
}

function updateProfile(creator: TestCreator, changes: Record<string, unknown>) {
  return fetchResult(context, creator, 'PATCH /v1/me/creator-profile', changes);
}

test('a Seeker cannot get promotion tools', async () => {
  const response = await callApi(context, await createSeeker(context), 'GET /v1/me/promotion');

  expect(response.status).toBe(403);
});

describe('images', () => {
  test.each([
    ['qr-code', 1184, 1184],
    ['story', 1080, 1920],
    ['post', 1080, 1080],
    ['link-card', 1200, 630],
  ])('%s is %i by %i pixels and encodes the profile link', async (name, width, height) => {
    const creator = await createCreator(context, { handle: name.replace('-', '_'), callEnabled: true });
    await uploadAvatar(context, creator);

    const image = await decodeImage(await fetchImageUrl(creator, name));

    expect(image).toEqual({ width, height, qrCodeText: `${context.baseUrl}/@${creator.handle}` });
  });

  test.each([
    ['the longest values', { displayName: 'W'.repeat(50), handle: 'w'.repeat(30), dmFee: 1_000_000 }],
    ['a Cyrillic name with an emoji', { displayName: 'Александра 🏃‍♀️', handle: 'cyrillic' }],
    ['a name that the fonts cannot draw', { displayName: '田中ゆき', handle: 'japanese' }],
    ['no open mode', { dmEnabled: false, handle: 'closed' }],
  ])('the smallest banner can be scanned with %s', async (_title, profile) => {
    const creator = await createCreator(context, profile);

    const image = await decodeImage(await fetchImageUrl(creator, 'link-card'));

    expect(image.qrCodeText).toBe(`${context.baseUrl}/@${profile.handle}`);
  });

  test('an image is a PNG that any cache may keep', async () => {
    const { qrCodeUrl } = await fetchPromotion(await createCreator(context));

    const { headers } = await requestImage(qrCodeUrl);

    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=604800, immutable',
    });
  });

  test('concurrent requests render an image once', async () => {
    const url = await fetchImageUrl(await createCreator(context), 'link-card');
    const writeObject = vi.spyOn(context.mediaStore, 'writeObject');

    const responses = await Promise.all([requestImage(url), requestImage(url), requestImage(url)]);

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(writeObject).toHaveBeenCalledTimes(1);
  });

  test('an image is rendered again after its file is deleted', async () => {
    const creator = await createCreator(context, { handle: 'regenerated' });
    const { qrCodeUrl } = await fetchPromotion(creator);
    await requestImage(qrCodeUrl);

    await context.mediaStore.deleteObject('promotion');

    expect((await decodeImage(qrCodeUrl)).qrCodeText).toBe(`${context.baseUrl}/@regenerated`);
  });

  test.each([{ dmFee: 7500 }, { callEnabled: true }, { handle: 'renamed' }])(
    'after the change %o, the old banner URL redirects to the new one',
    async (changes) => {
      const creator = await createCreator(context);
      const oldUrl = await fetchImageUrl(creator, 'post');

      await updateProfile(creator, changes);

      expect((await requestImage(oldUrl)).headers.location).toBe(await fetchImageUrl(creator, 'post'));
    },
  );

  test('a new photo changes the banner URL', async () => {
    const creator = await createCreator(context);
    const oldUrl = await fetchImageUrl(creator, 'post');

    await uploadAvatar(context, creator);

    expect(await fetchImageUrl(creator, 'post')).not.toBe(oldUrl);
  });

  test('a change that no banner shows keeps the banner URL', async () => {
    const creator = await createCreator(context);
    const oldUrl = await fetchImageUrl(creator, 'post');

    await updateProfile(creator, { bio: 'Trail runner.', callFee: 20_000 });

    expect(await fetchImageUrl(creator, 'post')).toBe(oldUrl);
  });

  test("a suspended Creator's stored image is not found", async () => {
    const creator = await createCreator(context);
    const { qrCodeUrl } = await fetchPromotion(creator);
    await requestImage(qrCodeUrl);

    await suspendAccount(context, creator);

    expect((await requestImage(qrCodeUrl)).status).toBe(404);
  });

  test("a deleted Creator's stored image is not found", async () => {
    const creator = await createCreator(context);
    const { qrCodeUrl } = await fetchPromotion(creator);
    await requestImage(qrCodeUrl);

    await fetchResult(context, creator, 'DELETE /v1/me');

    expect((await requestImage(qrCodeUrl)).status).toBe(404);
  });
});

describe('posts', () => {
  const MODE_CASES = [
    { dmEnabled: true, callEnabled: true, expectedPrices: ['$75', '$1,200'] },
    { dmEnabled: true, callEnabled: false, expectedPrices: ['$75'] },
    { dmEnabled: false, callEnabled: true, expectedPrices: ['$1,200'] },
    { dmEnabled: false, callEnabled: false, expectedPrices: [] },
  ];

  test.each(MODE_CASES)(
    'with dmEnabled=$dmEnabled and callEnabled=$callEnabled, the prices are $expectedPrices',
    async ({ expectedPrices, ...modes }) => {
      const creator = await createCreator(context, { ...modes, dmFee: 7500, callFee: 120_000 });

      const { posts } = await fetchPromotion(creator);

      expect([...new Set(posts.flatMap((post) => post.text.match(/\$[\d,]+/g) ?? []))]).toEqual(expectedPrices);
    },
  );

  test('every post ends with the profile link', async () => {
    const creator = await createCreator(context, { handle: 'poster', callEnabled: true });

    const { posts } = await fetchPromotion(creator);

    expect(posts.map((post) => post.text.split(' ').at(-1))).toEqual(Array(7).fill(`${context.baseUrl}/@poster`));
  });

  test.each(MODE_CASES)('with dmEnabled=$dmEnabled and callEnabled=$callEnabled, posts fit 280 characters', (modes) => {
    const profileUrl = `https://${'h'.repeat(100)}/@${'w'.repeat(30)}`;

    const posts = generatePosts({ ...modes, dmFee: 1_000_000, callFee: 1_000_000 }, profileUrl);

    expect(posts.filter((post) => post.text.length > 280)).toEqual([]);
  });
});
