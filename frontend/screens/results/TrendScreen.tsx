import {resultRoutes} from '@kushalam/domain/contract/results';
import {getAnalyte} from '@kushalam/domain/results/analytes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryView from '../../components/QueryView';
import NoResults from '../../components/results/NoResults';
import TrendCard from '../../components/results/TrendCard';
import TrendTable from '../../components/results/TrendTable';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {useApiPages} from '../../hooks/useApiPages';
import {useLanguage} from '../../hooks/useLanguage';
import {useMember} from '../../hooks/useMembers';
import type {ScreenProps} from '../../navigation/routes';

export default function TrendScreen({
  route,
  navigation,
}: ScreenProps<'Trend'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {memberId, analyteCode} = route.params;
  const analyte = getAnalyte(analyteCode);
  const name = useMember(memberId)?.name;
  const query = useApiPages(
    resultRoutes.getTrend,
    {params: {analyteCode}, query: {memberId}},
    {events: ['record.changed']},
  );
  const results = query.items;

  return (
    <Screen
      title={analyte?.name[language] ?? t('results.trend.title')}
      subtitle={
        results.length > 0 && !query.hasNextPage
          ? t('results.trend.subtitle', {name, count: results.length})
          : name
      }
      query={query}>
      <QueryView query={query}>
        {() => (
          <>
            <TrendCard results={results} />
            {analyte && (
              <Card tone="sage" style={styles.description}>
                <Text variant="bodyStrong" headingLevel={2}>
                  {t('results.trend.measures')}
                </Text>
                <Text>{analyte.description[language]}</Text>
              </Card>
            )}
            {results.length > 0 ? (
              <TrendTable results={results} />
            ) : (
              <NoResults
                onAdd={() => navigation.navigate('UploadRecord', {memberId})}
              />
            )}
            {query.hasNextPage && (
              <Button
                variant="secondary"
                label={t('common.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: {gap: 2},
});
