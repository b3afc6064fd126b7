import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title = "We couldn't load this",
  message = 'Check your connection and try again.',
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
