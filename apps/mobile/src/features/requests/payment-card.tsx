import { formatAmount } from '@reach/contracts/money';
import type { PaidRequest } from '@reach/contracts/requests';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';

import { useCurrentUser } from '../../api/session';
import { useOpenTab, useStackNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/icon';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsNarrowScreen } from '../../ui/screen-size';

/** The charge of a request. Opens the Seeker's receipt or the Creator's earnings. */
export function PaymentCard({ request }: { request: PaidRequest }): ReactNode {
  const isSeeker = useCurrentUser().role === 'seeker';
  const navigation = useStackNavigation();
  const openTab = useOpenTab();
  const isNarrowScreen = useIsNarrowScreen();
  const chargeLabel = isSeeker ? 'charged' : 'earned';
  return (
    <ListCard>
      <ListRow
        leading={!isNarrowScreen && <Icon icon={Receipt} />}
        title={`${formatAmount(request.fee)} ${request.paymentStatus === 'refunded' ? 'refunded' : chargeLabel}`}
        hasBoldTitle
        trailing={
          <Text variant="caption" color="textSecondary">
            {isSeeker ? 'Receipt' : 'Earnings'}
          </Text>
        }
        onPress={() => (isSeeker ? navigation.navigate('Receipt', { requestId: request.id }) : openTab('Earnings'))}
      />
    </ListCard>
  );
}
