import { MINUTE_MS, SECOND_MS } from '@reach/contracts/durations';
import { render, screen } from '@testing-library/react-native';

import { advanceTime, createCachedInbox } from '../../../test/cached-inbox';
import * as avatarModule from '../../ui/avatar';
import * as textModule from '../../ui/text';

// Each render of a row renders one Avatar, and each render of anything visible renders a Text.
const avatarSpy = jest.spyOn(avatarModule, 'Avatar');
const textSpy = jest.spyOn(textModule, 'Text');

async function renderInbox() {
  jest.useFakeTimers({ now: new Date('2027-01-11T00:00:00Z') });
  const inbox = createCachedInbox();
  render(inbox.element);
  await advanceTime(SECOND_MS);
  avatarSpy.mockClear();
  textSpy.mockClear();
  return inbox;
}

function listRenderedRows() {
  return avatarSpy.mock.calls.map(([props]) => props.name);
}

function listRenderedTexts() {
  return textSpy.mock.calls.map(([props]) => String(props.children));
}

test('a countdown tick re-renders only the countdowns', async () => {
  await renderInbox();

  await advanceTime(MINUTE_MS);

  expect(listRenderedTexts()).toContain('2h 59m left');
  expect(listRenderedTexts().filter((text) => !text.endsWith(' left'))).toEqual([]);
});

test('nothing re-renders between two countdown values', async () => {
  await renderInbox();

  await advanceTime(30 * SECOND_MS);

  expect(listRenderedTexts()).toEqual([]);
});

test('one event re-renders one row of a 500-DM Inbox', async () => {
  const inbox = await renderInbox();

  await inbox.updateDm(2, { body: null });

  expect(listRenderedRows()).toEqual(['Seeker 2']);
});

test('removing a DM re-renders none of the rows around it', async () => {
  const inbox = await renderInbox();

  await inbox.updateDm(2, { status: 'declined' });

  expect(screen.queryByText('Seeker 2')).toBeNull();
  expect(listRenderedRows().filter((name) => /^Seeker [0-5]$/.test(name))).toEqual([]);
});

test('a DM that expires on screen stops being answerable without a refetch', async () => {
  await renderInbox();

  jest.setSystemTime(new Date('2027-01-11T02:59:59Z'));
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record reply' })).toBeNull();
});
