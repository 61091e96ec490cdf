const MAX_LOSS_FRACTION = 0.12;
const MAX_ROUND_TRIP_SECONDS = 1;
/** Consecutive poor samples. The peer reports about every 5 seconds, so one burst can span several. */
const POOR_SAMPLE_LIMIT = 5;

/** The fields of the standard statistics that the monitor reads. */
interface Statistic {
  type: string;
  packetsLost?: number;
  packetsReceived?: number;
  fractionLost?: number;
  roundTripTime?: number;
  kind?: string;
}

interface StatisticsReport {
  forEach: (callback: (statistic: Statistic) => void) => void;
}

interface QualitySample {
  /** Totals since the connection began. */
  lostCount: number;
  receivedCount: number;
  outboundLossFraction: number;
  roundTripSeconds: number;
}

function readSample(report: StatisticsReport): QualitySample {
  const sample = {
    lostCount: 0,
    receivedCount: 0,
    outboundLossFraction: 0,
    roundTripSeconds: 0,
  };
  report.forEach(statistic => {
    if (statistic.type === 'inbound-rtp') {
      sample.lostCount += statistic.packetsLost ?? 0;
      sample.receivedCount += statistic.packetsReceived ?? 0;
    }
    // The video's report keeps its last values while the camera is off. Audio is sent even when muted.
    if (statistic.type === 'remote-inbound-rtp' && statistic.kind === 'audio') {
      sample.outboundLossFraction = statistic.fractionLost ?? 0;
      sample.roundTripSeconds = statistic.roundTripTime ?? 0;
    }
  });
  return sample;
}

function isPoorSample(sample: QualitySample, previous: QualitySample): boolean {
  const lostCount = sample.lostCount - previous.lostCount;
  const expectedCount =
    lostCount + sample.receivedCount - previous.receivedCount;
  return (
    lostCount > expectedCount * MAX_LOSS_FRACTION ||
    sample.outboundLossFraction > MAX_LOSS_FRACTION ||
    sample.roundTripSeconds > MAX_ROUND_TRIP_SECONDS
  );
}

/** Returns a function that takes one connection's successive reports and says whether it is too poor for video. */
export function createQualityMonitor(): (report: StatisticsReport) => boolean {
  let previous: QualitySample | undefined;
  let poorSampleCount = 0;
  return report => {
    const sample = readSample(report);
    poorSampleCount =
      previous && isPoorSample(sample, previous) ? poorSampleCount + 1 : 0;
    previous = sample;
    if (poorSampleCount < POOR_SAMPLE_LIMIT) {
      return false;
    }
    // Sampling stops during the fallback, and a return to video gets a full trial.
    previous = undefined;
    return true;
  };
}
