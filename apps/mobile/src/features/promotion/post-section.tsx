import type { Promotion } from '@reach/contracts/promotion';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useDeviceServices } from '../../device/device-services';
import { formatWrappingUrl } from '../../format/wrapping';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { copyText } from '../../ui/copy-text';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';

export function PostSection({ posts, profileUrl }: Pick<Promotion, 'posts' | 'profileUrl'>): ReactNode {
  const { sharing } = useDeviceServices();
  const [selectedIndex, setSelectedIndex] = useState(0);
  // A refetch can shorten `posts`.
  const postIndex = selectedIndex % posts.length;
  const text = posts[postIndex]?.text ?? '';

  function showNextPost(): void {
    const nextIndex = (postIndex + 1) % posts.length;
    setSelectedIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(posts[nextIndex]?.text ?? '');
  }

  return (
    <>
      <SectionHeading
        title="Ready-made post"
        trailing={
          <Text variant="caption" color="textSecondary" isTabular>{`${postIndex + 1} of ${posts.length}`}</Text>
        }
      />
      <Card>
        <Text>{text.replace(profileUrl, formatWrappingUrl(profileUrl))}</Text>
        <Row isWrapping>
          <Button
            label="Another"
            icon={RefreshCw}
            variant="secondary"
            isCompact
            onPress={showNextPost}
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
