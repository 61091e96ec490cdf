import type {Package} from '@kushalam/domain/contract/packages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import Card from '../Card';
import IconLine from '../IconLine';
import Text from '../Text';
import {PARTS_BY_TYPE} from '../bookings/partsByType';
import PriceHeading from '../bookings/PriceHeading';

/** A package's price, credits, validity and saving, as rows for a card. */
export default function PackageSummary({item}: {item: Package}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {credits, singlePricePaise, savingPaise} = item;
  const isConsult = item.type === 'consult';
  return (
    <>
      <PriceHeading
        title={format.localize(item.name)}
        pricePaise={item.pricePaise}
      />
      <IconLine
        icon={PARTS_BY_TYPE[item.type].icon}
        text={t(isConsult ? 'packages.consultCredits' : 'packages.credits', {
          credits,
          name: format.localize(item.itemName),
        })}
      />
      <IconLine
        icon="event"
        text={t('packages.validity', {count: item.validDays})}
      />
      <Card
        isInner
        tone={savingPaise > 0 ? 'mint' : 'mist'}
        style={styles.saving}>
        {savingPaise > 0 && (
          <Text variant="bodyStrong" color="forest">
            {t('packages.saving', {amount: format.money(savingPaise)})}
          </Text>
        )}
        <Text variant="small" color="muted">
          {t(isConsult ? 'packages.lowestFee' : 'packages.singlePrice', {
            total: format.money(credits * singlePricePaise),
            price: format.money(singlePricePaise),
          })}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  saving: {gap: 0},
});
