import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RTCView, type MediaStream} from 'react-native-webrtc';
import type {VideoViewProps} from '../calls';

export default function VideoView({
  stream,
  isOverlay = false,
  isMirrored = false,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
