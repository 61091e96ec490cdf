import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CallState} from '../../device/calls';
import {useDevice} from '../../device/DeviceContext';
import {colors, radii, spacing} from '../../theme';
import Avatar from '../Avatar';
import ScrollBody from '../ScrollBody';
import Text from '../Text';
import PeerTile from './PeerTile';

interface CallStageProps {
  state: CallState;
  /** The other side of the booking. */
  awaitedName: string;
  /** The chat drawer has most of the screen. */
  isCompact: boolean;
}

export default function CallStage({
  state: {peers, media, cameraStream, isFrontCamera},
  awaitedName,
  isCompact,
}: CallStageProps): ReactElement {
  const {t} = useTranslation();
  const {VideoView} = useDevice();
  // Outlives the peer, so that a hang-up does not look like a call that is yet to start.
  const [lastPeerName, setLastPeerName] = useState<string | null>(null);
  if (peers[0] && peers[0].name !== lastPeerName) {
    setLastPeerName(peers[0].name);
  }
  return (
    <View style={[styles.stage, isCompact && styles.compact]}>
      {peers.map(peer => (
        <PeerTile
          key={peer.id}
          peer={peer}
          isAudioOnly={media.hasPoorNetwork}
        />
      ))}
      {peers.length === 0 && (
        <View role="status" style={styles.waiting}>
          <ScrollBody style={styles.waitingContent}>
            {!isCompact && <Avatar name={awaitedName} size={88} />}
            <Text variant="heading" color="white" align="center">
              {lastPeerName
                ? t('calls.leftTitle', {name: lastPeerName})
                : t('calls.waitingTitle', {name: awaitedName})}
            </Text>
            {!isCompact && (
              <Text color="sage" align="center">
                {t(lastPeerName ? 'calls.leftMessage' : 'calls.waitingMessage')}
              </Text>
            )}
          </ScrollBody>
        </View>
      )}
      {cameraStream && !isCompact && (
        <View
          accessible
          role="img"
          aria-label={t('calls.ownVideo')}
          style={styles.ownVideo}>
          <VideoView
            isOverlay
            stream={cameraStream}
            isMirrored={isFrontCamera}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, gap: spacing.sm, padding: spacing.md},
  compact: {flexDirection: 'row'},
  waiting: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inkRaised,
  },
  waitingContent: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  ownVideo: {
    position: 'absolute',
    top: spacing.xl,
    right: spacing.xl,
    width: '23%',
    aspectRatio: 3 / 4,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radii.box,
    backgroundColor: colors.ink,
  },
});
