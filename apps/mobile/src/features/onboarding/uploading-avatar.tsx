import type { OwnCreatorProfile } from '@reach/contracts/creators';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../ui/avatar';
import { Spinner } from '../../ui/spinner';
import { DARK_COLORS, RADII } from '../../ui/tokens';

interface UploadingAvatarProps {
  profile: OwnCreatorProfile;
  size: number;
  isUploading: boolean;
}

/** A Creator's own avatar, covered by a spinner while a new photo uploads. */
export function UploadingAvatar({ profile, size, isUploading }: UploadingAvatarProps): ReactNode {
  return (
    <View>
      <Avatar name={profile.displayName} uri={profile.avatarUrl} size={size} />
      {isUploading && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Spinner color="onMedia" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: DARK_COLORS.surfaceRaised,
  },
});
