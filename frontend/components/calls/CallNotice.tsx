import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {Call} from '../../hooks/calls/useCall';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, spacing} from '../../theme';
import Button, {type ButtonProps} from '../Button';
import Row from '../Row';
import ScrollBody from '../ScrollBody';
import Text from '../Text';

interface NoticeProps {
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

function Notice({message, action}: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="status" style={styles.notice}>
      <ScrollBody style={styles.content}>
        <Row wrap gap={spacing.sm}>
          <Text variant="smallStrong" color="amber" style={styles.message}>
            {message}
          </Text>
          {action && <Button variant="white" {...action} />}
        </Row>
      </ScrollBody>
    </View>
  );
}

/** Says why the call has no sound or no video, the most important reason first. */
export default function CallNotice({
  call: {client, state},
}: {
  call: Call;
}): ReactElement | null {
  const {t} = useTranslation();
  const {launcher} = useDevice();
  const {microphoneFailure, cameraFailure, media, peers} = state;
  const failure = microphoneFailure ?? cameraFailure;
  const poorPeer = peers.find(peer => peer.media.hasPoorNetwork);

  if (media.hasPoorNetwork && !microphoneFailure) {
    return (
      <Notice
        message={t('calls.poorNetwork')}
        action={{
          label: t('calls.retryVideo'),
          onPress: () => client.setCameraOn(true),
        }}
      />
    );
  }
  if (failure) {
    const device = microphoneFailure ? 'microphone' : 'camera';
    const settingsAction = {
      label: t('calls.openSettings'),
      onPress: (): void => void launcher.openSettings(),
    };
    return (
      <Notice
        message={t(`calls.${device}.${failure}.title`)}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    );
  }
  return poorPeer ? (
    <Notice message={t('calls.peerPoorNetwork', {name: poorPeer.name})} />
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    maxHeight: '40%',
    margin: spacing.md,
    marginBottom: 0,
    borderRadius: radii.card,
    backgroundColor: colors.amberTint,
  },
  content: {paddingVertical: spacing.sm, paddingRight: spacing.sm},
  message: {flexGrow: 1, flexBasis: 150},
});
