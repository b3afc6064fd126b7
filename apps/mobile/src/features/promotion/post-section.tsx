import type { Promotion } from '@reach/contracts/promotion';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceServices } from '../../device/device-services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy-text';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';

export function PostSection({ posts }: Pick<Promotion, 'posts'>): ReactNode {
  const { sharing } = useDeviceServices();
  const [skippedCount, setSkippedCount] = useState(0);
  const postIndex = skippedCount % posts.length;
  const text = posts[postIndex]?.text ?? '';

  return (
    <>
      <SectionHeading
        title="Ready-made post"
        trailing={
          <Text variant="caption" color="textSecondary" isTabular>{`${postIndex + 1} of ${posts.length}`}</Text>
        }
      />
      <Card>
        <Text selectable aria-live="polite">
          {text}
        </Text>
        <Row isWrapping>
          <Button
            label="Another"
            icon={RefreshCw}
            variant="secondary"
            isCompact
            onPress={() => setSkippedCount(skippedCount + 1)}
            style={styles.button}
          />
          <IconButton icon={Share} label="Share post" onPress={() => void sharing.shareText(text)} />
          <Button
            label="Copy text"
            icon={Copy}
            isCompact
            onPress={() => void copyText(text, 'Post copied')}
            style={styles.button}
          />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 12 } });
