import { getServerTime, recordServerTime } from './server-time';

test('server time is independent of a wrong phone clock', () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2020-06-01T00:00:00Z'));
  recordServerTime(Date.parse('2027-01-10T09:00:00Z'));

  nowSpy.mockReturnValue(Date.parse('2020-06-01T00:05:00Z'));

  expect(getServerTime().toISOString()).toBe('2027-01-10T09:05:00.000Z');
});
