import { formatPrice } from '@reach/contracts/money';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';

import { useOpenTab, useStackNavigation } from '../../navigation/routes';
import { EmptyState } from '../../ui/empty-state';

export function NoEarningsState({ heldAmount }: { heldAmount: number }): ReactNode {
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const nextStep =
    heldAmount > 0
      ? {
          message: `${formatPrice(heldAmount)} is on hold for you. It's yours once you reply or finish the call.`,
          action: { label: "See what's waiting", onPress: () => openTab('CreatorHome') },
        }
      : {
          message: 'Answer a DM or finish a call, and the fee shows here with its invoice.',
          action: { label: 'Share my profile', onPress: () => navigation.navigate('ConnectTools') },
        };
  return <EmptyState icon={Wallet} title="No earnings yet" {...nextStep} />;
}
