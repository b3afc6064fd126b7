import { APP_NAME } from '@reach/contracts/brand';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { InfoLine } from '../../ui/info-line';

export function CardPrivacyLine(): ReactNode {
  return (
    <InfoLine icon={Lock}>
      {`Your card number goes straight to our payment processor. ${APP_NAME} and creators never see it.`}
    </InfoLine>
  );
}
