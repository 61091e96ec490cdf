import type {Member} from '@kushalam/domain/contract/family';
import {formatDate} from '@kushalam/domain/dateFormat';
import {isOutsideRange} from '@kushalam/domain/results/judge';
import {selectKeyResults} from '@kushalam/domain/results/resultOrder';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useLatestResults} from '../../hooks/results/useResultQueries';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing} from '../../theme';
import {getResultName} from '../../utils/resultText';
import Card from '../Card';
import Row from '../Row';
import SectionTitle from '../SectionTitle';
import Text from '../Text';
import Measurement from './Measurement';

const FIGURE_COUNT = 3;

/** A member's most notable latest results, for Home. */
export default function LatestFigures({
  member,
}: {
  member: Member;
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {useFontScale} = useDevice();
  const flexBasis = 96 * useFontScale();
  const memberId = member.id;
  const results = useLatestResults(memberId).data?.items ?? [];
  if (results.length === 0) {
    return null;
  }

  return (
    <>
      <SectionTitle
        title={t('results.latest.title')}
        actionLabel={t('common.seeAll')}
        onAction={() => navigation.navigate('LatestResults', {memberId})}
      />
      <Row wrap gap={spacing.sm} align="stretch">
        {selectKeyResults(results, FIGURE_COUNT).map(result => (
          <Card
            key={result.analyteCode}
            isInner
            tone="mist"
            onPress={() =>
              navigation.navigate('Trend', {
                memberId,
                analyteCode: result.analyteCode,
              })
            }
            style={[styles.figure, {flexBasis}]}>
            <Text
              variant="small"
              color="muted"
              align="center"
              style={styles.name}>
              {getResultName(result, language)}
            </Text>
            <Measurement result={result} variant="title" align="center" />
            <Text
              variant="smallStrong"
              align="center"
              color={isOutsideRange(result.flag) ? 'amber' : 'muted'}>
              {t(`results.flags.${result.flag}`)}
            </Text>
            <Text variant="small" color="muted" align="center">
              {formatDate(result.collectedOn, language)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1, gap: 0, paddingHorizontal: spacing.xs},
  // Aligns the values of figures whose names take different numbers of lines.
  name: {flexGrow: 1},
});
