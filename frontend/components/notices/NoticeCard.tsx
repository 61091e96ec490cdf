import type {Notice, NoticeTarget} from '@kushalam/domain/contract/notices';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../hooks/useFormat';
import {spacing, type IconName} from '../../theme';
import Badge from '../Badge';
import Card from '../Card';
import Decoration from '../Decoration';
import IconBox from '../IconBox';
import Row from '../Row';
import Text from '../Text';

const TARGET_ICONS: Record<NoticeTarget['type'], IconName> = {
  booking: 'event-note',
  job: 'assignment',
  worklist: 'assignment',
  thread: 'chat',
  packages: 'loyalty',
  record: 'description',
  critical_result: 'priority-high',
  family: 'groups',
  consents: 'verified-user',
};

interface NoticeCardProps {
  notice: Notice;
  onPress: () => void;
}

export default function NoticeCard({
  notice,
  onPress,
}: NoticeCardProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const isUnread = notice.readAt === null;
  const iconTone = isUnread ? 'sage' : 'mist';
  const {type} = notice.target;

  return (
    <Card tone={isUnread ? 'cream' : 'white'} onPress={onPress}>
      <Row align="flex-start">
        <Decoration>
          <IconBox
            icon={TARGET_ICONS[type]}
            tone={type === 'critical_result' ? 'solidRed' : iconTone}
          />
        </Decoration>
        <View style={styles.text}>
          <Text variant="bodyStrong">{format.localize(notice.title)}</Text>
          <Text variant="small">{format.localize(notice.body)}</Text>
          <Row wrap gap={spacing.xs} justify="space-between">
            <Text variant="small" color="muted">
              {format.dateTime(notice.createdAt)}
            </Text>
            {isUnread && <Badge label={t('notices.unread')} />}
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, gap: 2},
});
