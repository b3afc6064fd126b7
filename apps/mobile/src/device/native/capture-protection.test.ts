import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { createCaptureProtection } from './capture-protection';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

function acquireTwoLocks() {
  const captureProtection = createCaptureProtection();
  return Promise.all([captureProtection.acquireLock(), captureProtection.acquireLock()]);
}

test('blocks capture once for concurrent locks', async () => {
  const locks = await acquireTwoLocks();

  expect(locks.map((lock) => lock.isCaptureBlocked)).toEqual([true, true]);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('keeps blocking when one of two locks is released twice', async () => {
  const [firstLock] = await acquireTwoLocks();

  firstLock.release();
  firstLock.release();

  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
});

test('allows capture after the last release', async () => {
  const [firstLock, secondLock] = await acquireTwoLocks();

  firstLock.release();
  secondLock.release();

  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
});

test('blocks capture again after a release', async () => {
  const captureProtection = createCaptureProtection();
  (await captureProtection.acquireLock()).release();

  await captureProtection.acquireLock();

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(2);
});

test('tells every lock when the system cannot block capture', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  preventScreenCaptureAsync.mockRejectedValueOnce(new Error('No key window'));

  const locks = await acquireTwoLocks();

  expect(locks.map((lock) => lock.isCaptureBlocked)).toEqual([false, false]);
});
