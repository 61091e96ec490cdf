import type {VideoViewProps} from '@kushalam/frontend/device/calls';
import {useCallback, type ReactElement} from 'react';

export default function VideoView({
  stream,
  isMirrored = false,
}: VideoViewProps): ReactElement {
  const attachStream = useCallback(
    (element: HTMLMediaElement | null) => {
      if (element) {
        element.srcObject = stream;
      }
    },
    [stream],
  );
  // A video element stays silent until its first frame, which an audio-only peer never sends.
  return (
    <>
      <video
        ref={attachStream}
        aria-hidden
        autoPlay
        muted
        playsInline
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: isMirrored ? 'scaleX(-1)' : undefined,
        }}
      />
      <audio ref={attachStream} autoPlay />
    </>
  );
}
