import { openBrowserAsync } from 'expo-web-browser';

import { useApiClient } from '../../api/hooks';
import { showToast } from '../../ui/toast';

/** Returns a function that opens one of the server's public pages in the in-app browser. */
export function useOpenWebPage(): (path: '/terms' | '/privacy' | '/support') => void {
  const { apiUrl } = useApiClient();
  return (path) => {
    openBrowserAsync(apiUrl + path).catch(() => showToast("We couldn't open that page", 'error'));
  };
}
