import { createCallTokenEndpoint } from '@reach/contracts/calls';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';

import { addNetworkChangeListener } from '../../../api/connection';
import { useApiClient } from '../../../api/hooks';
import { useCurrentUser } from '../../../api/session';
import type { LocalStream } from '../../../device/call-media';
import { useDeviceServices } from '../../../device/device-services';
import {
  CallConnection,
  INITIAL_CALL_STATE,
  type CallState,
  type DisconnectReason,
  type TrackState,
} from '../connection/call-connection';

interface CallConnectionInput extends TrackState {
  requestId: string;
  localStream: LocalStream;
  onDisconnect: (reason: DisconnectReason) => void;
}

/** Joins the call while the calling component is mounted. */
export function useCallConnection(input: CallConnectionInput): CallState {
  const { requestId, localStream, isCameraEnabled, isMicrophoneEnabled } = input;
  const { role } = useCurrentUser();
  const apiClient = useApiClient();
  const { callMedia } = useDeviceServices();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const connectionRef = useRef<CallConnection>(null);
  const [state, setState] = useState(INITIAL_CALL_STATE);
  const handleDisconnect = useEffectEvent(input.onDisconnect);

  useEffect(() => {
    const connection = new CallConnection({
      role,
      localStream,
      fetchToken: (signal) =>
        apiClient.callEndpoint(createCallTokenEndpoint, { params: { id: requestId } }, { signal }),
      onStateChange: setState,
      onDisconnect: (reason) => handleDisconnect(reason),
    });
    connectionRef.current = connection;
    callMedia.startAudioSession();
    connection.joinCall();
    const removeNetworkChangeListener = addNetworkChangeListener(() => connection.joinCall());
    return () => {
      removeNetworkChangeListener();
      connection.leaveCall();
      callMedia.stopAudioSession();
    };
  }, [apiClient, callMedia, localStream, requestId, role]);

  // The system stops the camera of a backgrounded app, which the other party would see as a frozen frame.
  useEffect(() => {
    connectionRef.current?.setLocalTracks({ isCameraEnabled: isCameraEnabled && isInForeground, isMicrophoneEnabled });
  }, [isCameraEnabled, isInForeground, isMicrophoneEnabled]);

  return state;
}
