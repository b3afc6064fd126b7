import type { OwnCreatorProfile } from '@reach/contracts/creators';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../ui/avatar';
import { Spinner } from '../../ui/spinner';
import { DARK_COLORS, RADII } from '../../ui/tokens';

interface UploadingAvatarProps {
  profile: OwnCreatorProfile;
  size: number;
  uploadingUri: string | undefined;
}

/** A Creator's own avatar, or the photo that is uploading under a spinner. */
export function UploadingAvatar({ profile, size, uploadingUri }: UploadingAvatarProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Avatar name={profile.displayName} uri={profile.avatarUrl} size={size} />
      {uploadingUri !== undefined && (
        <>
          <Image
            source={{ uri: uploadingUri }}
            cachePolicy="none"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <Spinner color="onMedia" />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.full },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_COLORS.backdrop },
});
