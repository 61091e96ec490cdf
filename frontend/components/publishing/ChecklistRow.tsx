import type {Gender} from '@kushalam/domain/contract/fields';
import {isBeyondCriticalLimit} from '@kushalam/domain/results/criticalLimits';
import {judgeRow} from '@kushalam/domain/results/judge';
import {MAX_VALUE_LENGTH} from '@kushalam/domain/results/row';
import {joinDetails} from '@kushalam/domain/text';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {EditableRow} from '../../hooks/publishing/useRowEditor';
import {colors, spacing, TOUCH_TARGET} from '../../theme';
import {getFontFamily} from '../../theme/fonts';
import Checkbox from '../Checkbox';
import ErrorMessage from '../ErrorMessage';
import Icon from '../Icon';
import FlagBadge from '../results/FlagBadge';
import Row from '../Row';
import Text from '../Text';
import TextInput from '../TextInput';
import Touchable from '../Touchable';

interface ChecklistRowProps {
  row: EditableRow;
  gender: Gender | null;
  canMarkCritical: boolean;
  onChange: (row: EditableRow) => void;
  onEdit: (row: EditableRow) => void;
}

const VALUE_WIDTH = 96;

function ChecklistRow({
  row,
  gender,
  canMarkCritical,
  onChange,
  onEdit,
}: ChecklistRowProps): ReactElement {
  const {t} = useTranslation();
  const {useFontScale} = useDevice();
  const valueWidth = VALUE_WIDTH * useFontScale();
  const {test, value, unit, range, isCritical} = row;
  const flag = judgeRow(row, gender);
  const isBeyondLimit = canMarkCritical && isBeyondCriticalLimit(row);
  // A value that cannot be compared with its range is often a typing error.
  const isFlagShown =
    isCritical || (flag !== 'in_range' && value !== '' && range !== '');

  return (
    <View style={styles.row}>
      <Row wrap gap={spacing.sm}>
        <Touchable
          accessibilityHint={t('publishing.rows.edit', {name: test})}
          onPress={() => onEdit(row)}
          style={[styles.description, {minWidth: valueWidth}]}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{test}</Text>
            <Row gap={spacing.xs}>
              <Text variant="small" color="muted">
                {range
                  ? `${range} ${unit}`
                  : joinDetails([unit, t('publishing.rows.noRange')])}
              </Text>
              <Icon name="edit" size={14} color="muted" />
            </Row>
          </View>
          {isFlagShown && <FlagBadge result={{flag, isCritical}} />}
        </Touchable>
        <TextInput
          isLabelHidden
          label={t('publishing.rows.valueOf', {name: test})}
          value={value}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={MAX_VALUE_LENGTH}
          onChangeText={text => onChange({...row, value: text})}
          style={[
            styles.input,
            {width: valueWidth, fontFamily: getFontFamily(value, true)},
          ]}
        />
      </Row>
      {isBeyondLimit && !isCritical && (
        <ErrorMessage message={t('publishing.rows.beyondLimit')} />
      )}
      {(isBeyondLimit || isCritical) && (
        <Checkbox
          label={t('publishing.rows.markCritical')}
          description={t('publishing.rows.markCriticalHint')}
          isChecked={isCritical}
          onChange={isChecked => onChange({...row, isCritical: isChecked})}
        />
      )}
    </View>
  );
}

// Typing in one row of a long report must not redraw the others.
export default memo(ChecklistRow);

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
  },
  text: {flexShrink: 1},
  input: {paddingHorizontal: spacing.xs, textAlign: 'center'},
});
