import {createQualityMonitor} from '../../device/webrtc/qualityMonitor';

interface Interval {
  lostCount?: number;
  fractionLost?: number;
  roundTripTime?: number;
}

/** Returns the verdict after each interval of 100 packets. */
function listVerdicts(intervals: Interval[]) {
  const isPoorQuality = createQualityMonitor();
  const inbound = {
    type: 'inbound-rtp',
    packetsLost: 0,
    packetsReceived: 50_000,
  };
  isPoorQuality([inbound]);
  return intervals.map(({lostCount = 0, ...outbound}) => {
    inbound.packetsLost += lostCount;
    inbound.packetsReceived += 100 - lostCount;
    return isPoorQuality([
      inbound,
      {type: 'remote-inbound-rtp', kind: 'audio', ...outbound},
    ]);
  });
}

test.each([
  ['loses incoming packets', {lostCount: 20}],
  ['loses outgoing packets', {fractionLost: 0.2}],
  ['has a long round trip', {roundTripTime: 1.5}],
])(
  'a caller whose network %s falls to audio at the fifth sample',
  (_name, interval) => {
    expect(listVerdicts(Array(5).fill(interval))).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  },
);

test('a caller with light loss keeps video', () => {
  expect(
    listVerdicts(Array(20).fill({lostCount: 5, roundTripTime: 0.3})),
  ).not.toContain(true);
});

test('a caller with short bursts of loss keeps video', () => {
  const burst = Array(4).fill({lostCount: 60});

  expect(listVerdicts([...burst, {}, ...burst])).not.toContain(true);
});
