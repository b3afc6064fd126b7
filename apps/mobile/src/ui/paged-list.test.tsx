import { onlineManager, QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PagedList } from './paged-list';
import { Text } from './text';

function NameList({ fetchPage, queryClient }) {
  const query = useInfiniteQuery(
    {
      queryKey: ['names'],
      queryFn: ({ pageParam }) => fetchPage(pageParam),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
    },
    queryClient,
  );
  return (
    <PagedList
      query={query}
      getKey={(name) => name}
      renderItem={(name) => <Text>{name}</Text>}
      empty={<Text>No names</Text>}
    />
  );
}

function renderList(fetchPage) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(<NameList fetchPage={fetchPage} queryClient={queryClient} />);
}

function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

async function refreshList() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('shows the skeleton while the first page loads', () => {
  renderList(() => new Promise(() => {}));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for an empty first page', async () => {
  renderList(async () => createPage([]));

  expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('shows the offline state when there is no cached page', () => {
  onlineManager.setOnline(false);

  renderList(async () => createPage(['Mia']));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('loads the first page on Retry after an error', async () => {
  renderList(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('status=500'))
      .mockResolvedValue(createPage(['Mia'])),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

test('loads further pages while the end of the list is visible', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(createPage(['Mia'], 'cursor-2'))
    .mockResolvedValueOnce(createPage(['Theo'], 'cursor-3'))
    .mockResolvedValueOnce(createPage(['Juno']));

  renderList(fetchPage);

  expect(await screen.findByText('Juno')).toBeOnTheScreen();
  expect(fetchPage.mock.calls).toEqual([[null], ['cursor-2'], ['cursor-3']]);
});

test('loads a failed next page on Retry', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage(['Mia'], 'cursor-2'))
      .mockRejectedValueOnce(new Error('status=500'))
      .mockResolvedValueOnce(createPage(['Theo'])),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});

test('replaces the items on pull-to-refresh', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage(['Mia']))
      .mockResolvedValueOnce(createPage(['Theo'])),
  );
  await screen.findByText('Mia');

  await refreshList();

  expect(await screen.findByText('Theo')).toBeOnTheScreen();
});

test('keeps the items when a refresh fails', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(createPage(['Mia']))
    .mockRejectedValueOnce(new Error('status=500'));
  renderList(fetchPage);
  await screen.findByText('Mia');

  await refreshList();

  expect(fetchPage).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Mia')).toBeOnTheScreen();
});

test('keeps the empty state above the keyboard', async () => {
  jest.mocked(useKeyboardState).mockImplementation((selectValue) => selectValue({ height: 336 }));

  renderList(async () => createPage([]));

  await screen.findByText('No names');
  expect(screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle).toMatchObject({ paddingBottom: 348 });
});
