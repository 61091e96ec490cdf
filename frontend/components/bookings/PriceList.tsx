import type {BookingItem} from '@kushalam/domain/contract/bookings';
import {sumPrices} from '@kushalam/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import Row from '../Row';
import Text from '../Text';

export type PricedItem = Omit<BookingItem, 'state'> &
  Partial<Pick<BookingItem, 'state'>>;

/** Items with their prices and total, as rows for a card. */
export default function PriceList({
  items,
}: {
  items: PricedItem[];
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      {items.map(({id, name, pricePaise, state}) => (
        <Row key={id} align="flex-start">
          <View style={styles.name}>
            <Text>{format.localize(name)}</Text>
            {state && state !== 'pending' && (
              <Text variant="small" color="muted">
                {t(`bookings.items.${state}`)}
              </Text>
            )}
          </View>
          <Text>{format.money(pricePaise)}</Text>
        </Row>
      ))}
      {items.length > 1 && (
        <Row justify="space-between">
          <Text variant="bodyStrong">{t('bookings.items.total')}</Text>
          <Text variant="bodyStrong">{format.money(sumPrices(items))}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
});
