import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {UploadState} from '../../hooks/records/useFileUpload';
import {colors, radii, spacing} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import Text from '../Text';

interface UploadProgressProps {
  state: Extract<UploadState, {fraction: number}>;
  onCancel: () => void;
}

export default function UploadProgress({
  state,
  onCancel,
}: UploadProgressProps): ReactElement {
  const {t} = useTranslation();
  const percent = Math.round(state.fraction * 100);
  const label =
    state.status === 'reading'
      ? t('records.file.reading')
      : t('records.file.uploading', {percent});
  return (
    <Card>
      <Text variant="bodyStrong">{state.fileName}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.fill, {width: `${percent}%`}]} />
      </View>
      <Row justify="space-between">
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.forest,
  },
});
