import { useNavigation } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';

import { useDeviceServices } from '../../../device/device-services';
import { CallControl, CallControls } from '../call-controls';
import type { LocalMedia } from '../use-local-media';

export function RoomControls({ localMedia }: { localMedia: LocalMedia }): ReactNode {
  const navigation = useNavigation();
  const { callMedia } = useDeviceServices();
  const [isLoudspeakerEnabled, setIsLoudspeakerEnabled] = useState(true);

  // Applied on a tap only, because forcing the loudspeaker at the start would override a headset.
  function toggleLoudspeaker(): void {
    callMedia.setLoudspeakerEnabled(!isLoudspeakerEnabled);
    setIsLoudspeakerEnabled(!isLoudspeakerEnabled);
  }

  return (
    <CallControls localMedia={localMedia}>
      <CallControl
        icon={isLoudspeakerEnabled ? Volume2 : Volume1}
        label={isLoudspeakerEnabled ? 'Turn speaker off' : 'Turn speaker on'}
        variant={isLoudspeakerEnabled ? 'translucent' : 'inverse'}
        onPress={toggleLoudspeaker}
      />
      <CallControl icon={PhoneOff} label="Leave call" variant="danger" onPress={() => navigation.goBack()} />
    </CallControls>
  );
}
