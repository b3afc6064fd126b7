import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { IconCircle } from '../../ui/icon-circle';
import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePushPermission } from './use-push-permission';

/** Offers notifications for `purpose`. It stays hidden once the user has answered or dismissed it. */
export function PushPermissionPrompt({ purpose }: { purpose: string }): ReactNode {
  const storageKey = `push-prompt-dismissed.${useCurrentUser().id}`;
  const { status, requestPermission } = usePushPermission();
  const isLargeText = useIsLargeText();
  const { data: isDismissed = true, refetch } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
    networkMode: 'always',
    gcTime: Infinity,
  });

  async function dismissPrompt(): Promise<void> {
    await AsyncStorage.setItem(storageKey, 'true');
    await refetch();
  }

  async function acceptPrompt(): Promise<void> {
    await requestPermission();
    // After a first refusal, Android still reports `undetermined`.
    await dismissPrompt();
  }

  if (status !== 'undetermined' || isDismissed) return null;
  return (
    <Card style={{ paddingRight: 4 }}>
      <Row gap={0}>
        <Touchable onPress={() => void acceptPrompt()} style={{ flex: 1 }}>
          <Row gap={12}>
            {!isLargeText && <IconCircle icon={Bell} />}
            <Stack flex={1}>
              <Text variant="label" color="accentText">
                Turn on notifications
              </Text>
              <Text variant="caption" color="textSecondary">
                {purpose}
              </Text>
            </Stack>
          </Row>
        </Touchable>
        <IconButton icon={X} label="Not now" variant="plain" onPress={() => void dismissPrompt()} />
      </Row>
    </Card>
  );
}
