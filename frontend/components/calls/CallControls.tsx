import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Call} from '../../hooks/calls/useCall';
import {colors, radii, spacing} from '../../theme';
import BookingChatButton from '../chat/BookingChatButton';
import CallControl, {CALL_CONTROL_SIZE} from './CallControl';

interface CallControlsProps {
  bookingId: string;
  call: Call;
  onOpenChat: () => void;
  onEnd: () => void;
}

export default function CallControls({
  bookingId,
  call: {client, state},
  onOpenChat,
  onEnd,
}: CallControlsProps): ReactElement {
  const {t} = useTranslation();
  const {isMicrophoneOn, isCameraOn} = state.media;
  return (
    <View style={styles.bar}>
      <CallControl
        icon={isMicrophoneOn ? 'mic' : 'mic-off'}
        tone={isMicrophoneOn ? 'inkRaised' : 'white'}
        label={t(isMicrophoneOn ? 'calls.mute' : 'calls.unmute')}
        onPress={() => client.setMicrophoneOn(!isMicrophoneOn)}
      />
      <CallControl
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        tone={isCameraOn ? 'inkRaised' : 'white'}
        label={t(isCameraOn ? 'calls.turnCameraOff' : 'calls.turnCameraOn')}
        onPress={() => client.setCameraOn(!isCameraOn)}
      />
      <CallControl
        icon="flip-camera-ios"
        label={t('calls.flipCamera')}
        disabled={!isCameraOn}
        onPress={client.flipCamera}
      />
      <View style={styles.chat}>
        <BookingChatButton bookingId={bookingId} onPress={onOpenChat} />
      </View>
      <CallControl
        icon="call-end"
        tone="solidRed"
        label={t('calls.end')}
        onPress={onEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  chat: {
    width: CALL_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inkRaised,
  },
});
