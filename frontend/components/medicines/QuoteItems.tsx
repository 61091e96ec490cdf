import {getQuoteTotal} from '@kushalam/domain/care/medicineOrders';
import type {Quote} from '@kushalam/domain/contract/pharmacy';
import {joinDetails} from '@kushalam/domain/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import Row from '../Row';
import Text from '../Text';

interface QuoteItemsProps {
  quote: Pick<Quote, 'items' | 'deliveryFeePaise'>;
  /** False under a heading that already gives the total. */
  showsTotal?: boolean;
}

/** A quote's medicines, delivery fee and total, as rows for a card. */
export default function QuoteItems({
  quote,
  showsTotal = true,
}: QuoteItemsProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {items, deliveryFeePaise} = quote;
  return (
    <>
      {items.map(({name, quantity, pricePaise, needsPrescription}, index) =>
        pricePaise === null ? (
          <View key={index} accessible>
            <Text color="muted" style={styles.missing}>
              {name}
            </Text>
            <Text variant="smallStrong" color="amber">
              {t('medicines.quote.outOfStock')}
            </Text>
          </View>
        ) : (
          <Row key={index} accessible align="flex-start">
            <View style={styles.name}>
              <Text>{name}</Text>
              <Text variant="small" color="muted">
                {joinDetails([
                  quantity,
                  needsPrescription && t('medicines.quote.prescriptionOnly'),
                ])}
              </Text>
            </View>
            <Text>{format.money(pricePaise)}</Text>
          </Row>
        ),
      )}
      <Row accessible>
        <Text style={styles.name}>{t('medicines.quote.delivery')}</Text>
        <Text>
          {deliveryFeePaise > 0
            ? format.money(deliveryFeePaise)
            : t('medicines.quote.free')}
        </Text>
      </Row>
      {showsTotal && (
        <Row accessible justify="space-between">
          <Text variant="bodyStrong">{t('bookings.items.total')}</Text>
          <Text variant="bodyStrong">{format.money(getQuoteTotal(quote))}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: {flex: 1},
  missing: {textDecorationLine: 'line-through'},
});
