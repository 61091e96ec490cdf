import {
  getRecordTitle,
  recordRoutes,
  type HealthRecord,
} from '@kushalam/domain/contract/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useLanguage} from '../../hooks/useLanguage';
import {colors, radii, TOUCH_TARGET} from '../../theme';
import {getErrorMessage} from '../../utils/apiError';
import {showToast} from '../../utils/toast';
import Icon from '../Icon';
import Touchable from '../Touchable';

export default function PinButton({
  record,
  variant,
}: {
  record: HealthRecord;
  variant: 'plain' | 'onDark';
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {haptics} = useDevice();
  const update = useApiMutation(recordRoutes.updateRecord, {
    invalidates: [recordRoutes.listRecords, recordRoutes.getRecord],
  });
  // The tap shows before the server answers. A list reuses this component for other records.
  const pendingChange =
    update.isPending && update.variables.params.id === record.id
      ? update.variables.body
      : undefined;
  const isPinned = pendingChange?.pinned ?? record.pinned;

  function togglePin(): void {
    haptics.playFeedback('selection');
    update.mutate(
      {params: {id: record.id}, body: {pinned: !isPinned}},
      {onError: error => showToast({title: getErrorMessage(error, language)})},
    );
  }

  const unpinnedColor = variant === 'onDark' ? 'white' : 'outline';
  return (
    <Touchable
      aria-label={t(isPinned ? 'records.unpin' : 'records.pin', {
        title: getRecordTitle(record, language),
      })}
      onPress={togglePin}
      style={[styles.button, isPinned && styles.pinned]}>
      <View style={!isPinned && styles.tilted}>
        <Icon name="push-pin" color={isPinned ? 'ink' : unpinnedColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  pinned: {backgroundColor: colors.sage},
  tilted: {transform: [{rotate: '45deg'}]},
});
