import type {Member} from '@kushalam/domain/contract/family';
import {formatShortDate} from '@kushalam/domain/dateFormat';
import {selectKeyResults} from '@kushalam/domain/results/resultOrder';
import {useNavigation} from '@react-navigation/native';
import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLatestResults} from '../../hooks/results/useResultQueries';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {getResultName} from '../../utils/resultText';
import Figure from '../Figure';
import Row from '../Row';
import SectionTitle from '../SectionTitle';
import FlagText from './FlagText';
import Measurement from './Measurement';

const FIGURE_COUNT = 3;

/** Home's row of figures: a member's most notable latest results, then `children`. */
export default function LatestFigures({
  member,
  children,
}: PropsWithChildren<{member: Member}>): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const memberId = member.id;
  const results = useLatestResults(memberId).data?.items ?? [];
  const childCount = Children.toArray(children).length;
  if (results.length + childCount === 0) {
    return null;
  }

  return (
    <>
      {results.length > 0 && (
        <SectionTitle
          title={t('results.latest.title')}
          actionLabel={t('common.seeAll')}
          onAction={() => navigation.navigate('LatestResults', {memberId})}
        />
      )}
      <Row wrap gap={spacing.sm} align="stretch">
        {selectKeyResults(results, FIGURE_COUNT - childCount).map(result => (
          <Figure
            key={result.analyteCode}
            label={getResultName(result, language)}
            caption={formatShortDate(result.collectedOn, now, language)}
            onPress={() =>
              navigation.navigate('Trend', {
                memberId,
                analyteCode: result.analyteCode,
              })
            }>
            <Measurement result={result} variant="title" align="center" />
            <FlagText result={result} variant="smallStrong" align="center" />
          </Figure>
        ))}
        {children}
      </Row>
    </>
  );
}
