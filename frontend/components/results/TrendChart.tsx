import type {DatedResult} from '@kushalam/domain/contract/results';
import {formatDate} from '@kushalam/domain/dateFormat';
import type {TrendSeries} from '@kushalam/domain/results/trend';
import {
  fromIndiaTime,
  toIndiaDate,
  toIndiaWallClock,
} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import {Circle, G, Text as SvgText} from 'react-native-svg';
import {useLanguage} from '../../hooks/useLanguage';
import {colors, spacing} from '../../theme';
import {getFontFamily} from '../../theme/fonts';
import {formatNumber} from '../../utils/resultText';
import Row from '../Row';
import Text from '../Text';

type ChartPoint = {date: Date; number: number};

const CHART_HEIGHT = 220;
const LABEL_SIZE = 13;
const BAND_OPACITY = 0.55;
/** The space above and below the data, as a share of its span. */
const MARGIN_RATIO = 0.15;
/** The least distance between two labelled points, as a share of the time axis. */
const MIN_LABEL_DISTANCE = 0.15;

function getYDomain(numbers: number[]): [number, number] {
  const lowest = Math.min(...numbers);
  const highest = Math.max(...numbers);
  const margin = (highest - lowest || Math.abs(highest) || 1) * MARGIN_RATIO;
  return [
    lowest < 0 ? lowest - margin : Math.max(0, lowest - margin),
    highest + margin,
  ];
}

/** Chooses the points whose values fit above them, working back from the newest. */
function selectLabelledIndexes(data: ChartPoint[]): number[] {
  const times = data.map(({date}) => date.getTime());
  const minDistanceMs =
    (Math.max(...times) - Math.min(...times)) * MIN_LABEL_DISTANCE;
  const indexes: number[] = [];
  let labelledTime = Infinity;
  for (const [index, time] of [...times.entries()].reverse()) {
    if (labelledTime - time >= minDistanceMs) {
      indexes.push(index);
      labelledTime = time;
    }
  }
  return indexes;
}

/** One series on a time axis, with the newest result's range as a band. */
export default function TrendChart({
  series,
}: {
  series: TrendSeries<DatedResult>;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const {points, rangeLow, rangeHigh} = series;
  const data: ChartPoint[] = points
    .map(({result, number}) => ({
      date: fromIndiaTime(result.collectedOn),
      number,
    }))
    .reverse();
  const limits = [rangeLow, rangeHigh].filter(limit => limit !== null);
  const yDomain = getYDomain([...data.map(({number}) => number), ...limits]);
  const labelledIndexes = selectLabelledIndexes(data);
  const dateLabels = data.map(({date}) =>
    formatDate(toIndiaDate(date), language),
  );
  const months = points.map(({result}) => result.collectedOn.slice(0, 7));
  const axisDateFormat =
    new Set(months).size === months.length ? 'MMM ’YY' : 'D MMM ’YY';
  const hasOneRange = points.every(
    ({result}) =>
      result.rangeLow === rangeLow && result.rangeHigh === rangeHigh,
  );
  const bandLabel = t(
    hasOneRange ? 'results.trend.band' : 'results.trend.latestBand',
  );
  const band = {
    y1: rangeLow ?? yDomain[0],
    y2: rangeHigh ?? yDomain[1],
    color: colors.sage,
    opacity: BAND_OPACITY,
  };

  function renderDot({
    x,
    y,
    value,
    dataIndex,
  }: LineChartDotRenderProps<ChartPoint>): ReactElement {
    const label = formatNumber(value ?? 0);
    const halfLabelWidth = label.length * LABEL_SIZE * 0.3;
    return (
      <G key={dataIndex}>
        <Circle
          cx={x}
          cy={y}
          r={6}
          fill={colors.ink}
          stroke={colors.cream}
          strokeWidth={2}
        />
        {labelledIndexes.includes(dataIndex) && (
          <SvgText
            x={
              dataIndex === 0
                ? x + halfLabelWidth - spacing.xs
                : Math.min(x, width - halfLabelWidth)
            }
            y={y - spacing.md}
            textAnchor="middle"
            fontSize={LABEL_SIZE}
            fontFamily={getFontFamily(label, true)}
            fill={colors.ink}>
            {label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <LineChart
          accessibilityLabel={t('results.trend.chart', {
            count: data.length,
            start: dateLabels[0],
            end: dateLabels.at(-1),
          })}
          data={data}
          xKey="date"
          series={[{yKey: 'number', color: colors.ink, strokeWidth: 2.5}]}
          width={width}
          height={CHART_HEIGHT}
          yDomain={yDomain}
          referenceBands={limits.length > 0 ? [band] : []}
          renderDot={renderDot}
          formatXLabel={date =>
            toIndiaWallClock(new Date(date))
              .locale(language)
              .format(axisDateFormat)
          }
          formatYLabel={formatNumber}
          labelStrategy="skip"
          showHorizontalGridLines
          legend={false}
          theme={{
            background: colors.cream,
            plotBackground: colors.cream,
            grid: colors.track,
            axis: colors.track,
            text: colors.muted,
            mutedText: colors.muted,
            typography: {
              fontFamily: getFontFamily(bandLabel, false),
              axisLabelSize: LABEL_SIZE,
            },
          }}
        />
      )}
      {limits.length > 0 && (
        <Row gap={spacing.sm}>
          <View style={styles.swatch} />
          <Text variant="small" color="forest">
            <Text variant="smallStrong">{bandLabel}</Text>{' '}
            {points[0]?.result.range}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {minHeight: CHART_HEIGHT},
  swatch: {
    width: spacing.xl,
    height: spacing.md,
    borderRadius: spacing.xs,
    backgroundColor: colors.sage,
    opacity: BAND_OPACITY,
  },
});
