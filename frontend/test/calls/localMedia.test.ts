import {createLocalMedia} from '../../device/webrtc/localMedia';
import type {WebRtcPlatform} from '../../device/webrtc/platform';

function createMedia(onCapture = () => {}) {
  const openStreams = new Set<unknown>();
  const platform = {
    async getUserMedia() {
      const track = {enabled: true};
      const stream = {getTracks: () => [track]};
      onCapture();
      openStreams.add(stream);
      return stream;
    },
    releaseStream: (stream: unknown) => openStreams.delete(stream),
  } as unknown as WebRtcPlatform;
  return {openStreams, media: createLocalMedia(platform, () => {})};
}

test('a caller who taps the camera controls quickly leaves no camera running', async () => {
  const {media, openStreams} = createMedia();

  await Promise.all([
    media.setCameraOn(true),
    media.setCameraOn(true),
    media.flipCamera(),
    media.setCameraOn(false),
  ]);

  expect(openStreams.size).toBe(0);
});

test('a caller who leaves during the permission prompt is not recorded afterwards', async () => {
  const {media, openStreams} = createMedia(() => media.releaseMedia());

  await media.setMicrophoneOn(true);

  expect(openStreams.size).toBe(0);
});

test("a muted caller's microphone track is disabled", async () => {
  const {media} = createMedia();
  await media.setMicrophoneOn(true);

  await media.setMicrophoneOn(false);

  expect(media.getState().microphone.track?.enabled).toBe(false);
});
