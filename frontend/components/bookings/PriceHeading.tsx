import {formatRupees} from '@kushalam/domain/money';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Row from '../Row';
import Text from '../Text';

interface PriceHeadingProps {
  title: string;
  pricePaise: number;
}

/** A card's first row: what is sold, and its price. */
export default function PriceHeading({
  title,
  pricePaise,
}: PriceHeadingProps): ReactElement {
  return (
    <Row align="flex-start">
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      <Text variant="heading">{formatRupees(pricePaise)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});
