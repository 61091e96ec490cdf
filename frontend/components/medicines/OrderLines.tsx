import type {OrderLine} from '@kushalam/domain/contract/pharmacy';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Text from '../Text';

/** Medicines without prices, as rows for a card. */
export default function OrderLines({lines}: {lines: OrderLine[]}): ReactNode {
  return lines.map(({name, quantity}, index) => (
    <View key={index} accessible>
      <Text>{name}</Text>
      <Text variant="small" color="muted">
        {quantity}
      </Text>
    </View>
  ));
}
