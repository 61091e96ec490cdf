import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RemotePeer} from '../../device/calls';
import {useDevice} from '../../device/DeviceContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors, radii, spacing} from '../../theme';
import Avatar from '../Avatar';
import Badge from '../Badge';
import Row from '../Row';

interface PeerTileProps {
  peer: RemotePeer;
  /** This phone has fallen back to audio, so the peer sends it no video. */
  isAudioOnly: boolean;
}

export default function PeerTile({
  peer: {name, status, media, stream},
  isAudioOnly,
}: PeerTileProps): ReactElement {
  const {t} = useTranslation();
  const {VideoView} = useDevice();
  const isConnected = status === 'connected';
  const hasVideo = isConnected && media.isCameraOn && !isAudioOnly;
  useAnnouncement(`${name}: ${t(`calls.status.${status}`)}`);

  return (
    <View testID="call-peer" style={styles.tile}>
      {stream && <VideoView stream={stream} />}
      {!hasVideo && (
        <View style={styles.cover}>
          <Avatar name={name} size={88} />
        </View>
      )}
      <Row wrap gap={spacing.xs} style={styles.badges}>
        <Badge tone="ink" label={name} />
        {!isConnected && (
          <Badge tone="amber" icon="sync" label={t(`calls.status.${status}`)} />
        )}
        {isConnected && !media.isMicrophoneOn && (
          <Badge tone="white" icon="mic-off" label={t('calls.muted')} />
        )}
        {isConnected && media.isMicrophoneOn && !hasVideo && (
          <Badge icon="volume-up" label={t('calls.audioOnly')} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inkRaised,
  },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inkRaised,
  },
  badges: {padding: spacing.md},
});
