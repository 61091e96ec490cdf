import {sortByPriority} from '@kushalam/domain/results/resultOrder';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import ErrorText from '../../components/ErrorText';
import ListScreen from '../../components/ListScreen';
import NoResults from '../../components/results/NoResults';
import ResultCard from '../../components/results/ResultCard';
import SectionTitle from '../../components/SectionTitle';
import {useShare} from '../../hooks/records/useShare';
import {useLatestResults} from '../../hooks/results/useResultQueries';
import {useFormat} from '../../hooks/useFormat';
import {useConsentedMembers, useMember} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function LatestResultsScreen({
  route,
  navigation,
}: ScreenProps<'LatestResults'>): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {memberId} = route.params;
  const members = useConsentedMembers();
  const query = useLatestResults(memberId);
  const share = useShare(memberId);
  const results = sortByPriority(query.data?.items ?? []).sort(
    (first, second) => second.collectedOn.localeCompare(first.collectedOn),
  );

  return (
    <ListScreen
      title={t('results.latest.title')}
      subtitle={useMember(memberId)?.name}
      query={query}
      header={
        members.length > 1 && (
          <ChoiceGroup
            layout="scroll"
            label={t('family.filterLabel')}
            options={members.map(({id, name, relation}) => ({
              value: id,
              label: relation === 'self' ? t('common.me') : name,
            }))}
            value={memberId}
            onChange={id => navigation.setParams({memberId: id})}
          />
        )
      }
      items={results}
      getKey={result => result.analyteCode}
      renderItem={(result, index) => (
        <>
          {result.collectedOn !== results[index - 1]?.collectedOn && (
            <SectionTitle title={format.date(result.collectedOn)} />
          )}
          <ResultCard result={result} memberId={memberId} />
        </>
      )}
      empty={
        <NoResults
          onAdd={() => navigation.navigate('UploadRecord', {memberId})}
        />
      }
      footer={
        results.length > 0 && (
          <>
            <ErrorText error={share.error} />
            <Button
              icon="share"
              label={t('records.share.summary')}
              isLoading={share.isPending}
              onPress={() => share.mutate({kind: 'summary'})}
            />
          </>
        )
      }
    />
  );
}
