import type {Provider} from '@kushalam/domain/contract/providers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {LANGUAGE_OPTIONS} from '../../locales';
import {spacing} from '../../theme';
import Badge from '../Badge';
import Row from '../Row';
import Text from '../Text';
import ConsultantSummary from './ConsultantSummary';

/** With less room at the default text size, the fee moves to its own line. */
const MIN_FACTS_WIDTH = 130;

/** A provider's credentials, rating, languages and fee, as rows for a card. */
export default function ProviderProfile({
  provider,
}: {
  provider: Provider;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {useFontScale} = useDevice();
  const flexBasis = MIN_FACTS_WIDTH * useFontScale();
  const {rating, ratingCount, languages} = provider;
  return (
    <>
      <ConsultantSummary consultant={provider} />
      <Row wrap gap={spacing.sm}>
        <Row wrap gap={spacing.sm} style={[styles.facts, {flexBasis}]}>
          {rating === null ? (
            <Badge tone="mist" label={t('consults.provider.unrated')} />
          ) : (
            <Badge
              icon="star"
              label={t('consults.provider.rating', {
                rating: rating.toFixed(1),
                count: ratingCount,
              })}
            />
          )}
          <Text variant="small" color="muted">
            {LANGUAGE_OPTIONS.filter(({value}) => languages.includes(value))
              .map(({label}) => label)
              .join(', ')}
          </Text>
        </Row>
        <Text variant="heading">{format.money(provider.feePaise)}</Text>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  facts: {flexGrow: 1, flexShrink: 1, rowGap: spacing.xs},
});
