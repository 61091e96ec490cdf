import {formatRupees} from '@kushalam/domain/money';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import Row from '../Row';
import Text from '../Text';

/** With less room at the default text size, the price moves below the title. */
const MIN_TITLE_WIDTH = 130;

interface PriceHeadingProps {
  title: string;
  pricePaise: number;
}

/** A card's first row: what is sold, and its price. */
export default function PriceHeading({
  title,
  pricePaise,
}: PriceHeadingProps): ReactElement {
  const {useFontScale} = useDevice();
  const flexBasis = MIN_TITLE_WIDTH * useFontScale();
  return (
    <Row wrap align="flex-start" style={styles.row}>
      <Text variant="heading" style={[styles.title, {flexBasis}]}>
        {title}
      </Text>
      <Text variant="heading">{formatRupees(pricePaise)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {rowGap: 0},
  title: {flexGrow: 1},
});
