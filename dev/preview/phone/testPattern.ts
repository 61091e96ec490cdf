const BAR_COLORS = [
  '#C0C0C0',
  '#C0C000',
  '#00C0C0',
  '#00C000',
  '#C000C0',
  '#C00000',
  '#0000C0',
];
const WIDTH = 350;
const HEIGHT = 480;
const FRAME_RATE = 15;
const TONE_GAIN = 0.002;

export interface TestPattern {
  stream: MediaStream;
  stop: () => void;
}

/** Colour bars with `label` and a frame counter. */
export function startVideoPattern(label: string): TestPattern {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The canvas has no 2D context');
  }
  context.font = '24px sans-serif';
  context.textAlign = 'center';
  const barWidth = WIDTH / BAR_COLORS.length;
  let frameCount = 0;
  const timer = setInterval(() => {
    frameCount += 1;
    BAR_COLORS.forEach((color, index) => {
      context.fillStyle = color;
      context.fillRect(index * barWidth, 0, barWidth, HEIGHT);
    });
    context.fillStyle = 'black';
    context.fillRect(0, HEIGHT / 2 - 32, WIDTH, 48);
    context.fillStyle = 'white';
    context.fillText(`${label} ${frameCount}`, WIDTH / 2, HEIGHT / 2);
  }, 1000 / FRAME_RATE);
  return {stream: canvas.captureStream(), stop: () => clearInterval(timer)};
}

/** A very quiet tone. */
export function startAudioPattern(): TestPattern {
  const context = new AudioContext();
  const oscillator = new OscillatorNode(context);
  const destination = context.createMediaStreamDestination();
  oscillator
    .connect(new GainNode(context, {gain: TONE_GAIN}))
    .connect(destination);
  oscillator.start();
  return {stream: destination.stream, stop: () => void context.close()};
}
