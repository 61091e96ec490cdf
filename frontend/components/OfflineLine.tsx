import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {useIsOffline} from '../hooks/useIsOffline';
import {useServices} from '../hooks/useServices';
import {colors, spacing} from '../theme';
import Icon from './Icon';
import type {QueryStatus} from './QueryView';
import Row from './Row';
import Text from './Text';

/** Says that the screen may be out of date, and when its data was fetched. */
export default function OfflineLine({
  query,
}: {
  query?: QueryStatus;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const {fetchTimes} = useServices();
  const hasData = query?.data !== undefined && query.dataUpdatedAt > 0;
  if (!isOffline && !(hasData && query.error)) {
    return null;
  }
  return (
    <Row role="status" gap={spacing.sm} style={styles.line}>
      <Icon name={isOffline ? 'cloud-off' : 'sync-problem'} size={18} />
      <Row wrap gap={0} style={styles.text}>
        <Text variant="smallStrong">
          {t(isOffline ? 'common.offline' : 'common.refreshFailed')}
        </Text>
        {hasData && (
          <Text variant="small" color="muted">
            {t('common.lastUpdated', {
              time: format.dateTime(
                fetchTimes.getFetchTime(query.dataUpdatedAt),
              ),
            })}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.mist,
  },
  text: {flex: 1, columnGap: spacing.sm},
});
