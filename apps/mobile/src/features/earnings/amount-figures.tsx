import { formatAmount } from '@reach/contracts/money';
import type { ReactNode } from 'react';

import { Row } from '../../ui/row';
import { useIsLargeText } from '../../ui/screen-size';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

/** The longest amount that fits a 320-point screen in the display size. */
const MAX_DISPLAY_LENGTH = '$99,999.00'.length;

export function LargeAmount({ label, amount }: { label: string; amount: number }): ReactNode {
  const text = formatAmount(amount);
  return (
    <Stack accessible gap={4}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
        {text}
      </Text>
    </Stack>
  );
}

export function FigureRow({ figures }: { figures: { label: string; value: string }[] }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row gap={12} justify="space-between" isWrapping>
      {figures.map(({ label, value }) => (
        <Stack key={label} accessible style={isLargeText && { width: '100%' }}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </Stack>
      ))}
    </Row>
  );
}
