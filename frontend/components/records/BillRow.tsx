import {getRecordTitle} from '@kushalam/domain/contract/records';
import {formatDate} from '@kushalam/domain/dateFormat';
import {joinDetails} from '@kushalam/domain/text';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing, TOUCH_TARGET} from '../../theme';
import Decoration from '../Decoration';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';
import type {RecordCardProps} from './RecordCard';

/** A bill in Records. Every booking adds one, so it has no card and leaves the room to reports. */
export default function BillRow({
  record,
  memberName,
  action,
}: RecordCardProps): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation();

  return (
    <View testID="record" style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('RecordDetail', {recordId: record.id})
        }
        style={styles.content}>
        <Row>
          <Decoration>
            <Icon name="receipt-long" size={20} color="muted" />
          </Decoration>
          <View style={styles.text}>
            <Text variant="small">{getRecordTitle(record, language)}</Text>
            <Text variant="small" color="muted">
              {joinDetails([memberName, formatDate(record.date, language)])}
            </Text>
          </View>
        </Row>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm},
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
  },
  text: {flex: 1},
});
