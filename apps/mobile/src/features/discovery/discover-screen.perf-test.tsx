import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { searchCreatorsEndpoint } from '@reach/contracts/discovery';
import { measureRenders } from 'reassure';

import '../../../test/reassure-setup';
import { getQueryKey } from '../../api/hooks';
import { SessionContext } from '../../api/session';
import { UiProvider } from '../../ui/ui-provider';
import { DiscoverScreen } from './discover-screen';

const CREATORS = Array.from({ length: 100 }, (_, index) => ({
  handle: `creator_${index}`,
  displayName: `Creator ${index}`,
  category: 'athlete',
  avatarUrl: null,
  dmEnabled: true,
  callEnabled: true,
  dmFee: 5000,
  callFee: 15000,
  typicalReplyMinutes: 600,
}));

const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
queryClient.setQueryData([...getQueryKey(searchCreatorsEndpoint, { query: {} }), 'pages'], {
  pages: [{ items: CREATORS, nextCursor: null }],
  pageParams: [undefined],
});

function Providers({ children }) {
  return (
    <SessionContext value={{}}>
      <QueryClientProvider client={queryClient}>
        <UiProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </UiProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

async function waitForResults() {
  await screen.findByText('Creator 0');
}

async function typeSearchText() {
  await waitForResults();
  const searchField = screen.getByLabelText('Search creators');
  for (const text of ['m', 'mi', 'mia', 'mia ', 'mia r', 'mia ru', 'mia run', 'mia runs']) {
    fireEvent.changeText(searchField, text);
  }
  expect(searchField).toHaveDisplayValue('mia runs');
}

test('Discover with 100 results: mount', async () => {
  await measureRenders(<DiscoverScreen />, { wrapper: Providers, scenario: waitForResults });
});

test('Discover with 100 results: mount and 8 keystrokes', async () => {
  await measureRenders(<DiscoverScreen />, { wrapper: Providers, scenario: typeSearchText });
});
