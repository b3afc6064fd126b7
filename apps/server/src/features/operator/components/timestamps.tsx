import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { VNode } from 'preact';

const IN_UTC = { in: tz('UTC') };

function formatInstant(instant: Date): string {
  return format(instant, "d MMM yyyy, HH:mm 'UTC'", IN_UTC);
}

export function formatTimeOfDay(instant: Date): string {
  return format(instant, 'HH:mm:ss', IN_UTC);
}

export function Timestamp({ instant }: { instant: Date }): VNode {
  return <time datetime={instant.toISOString()}>{formatInstant(instant)}</time>;
}

export function RelativeTimestamp({ instant, now }: { instant: Date; now: Date }): VNode {
  return (
    <time datetime={instant.toISOString()} title={formatInstant(instant)}>
      {formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' })}
    </time>
  );
}
