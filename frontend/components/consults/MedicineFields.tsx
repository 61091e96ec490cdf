import {FREQUENCY_NAMES} from '@kushalam/domain/care/consultTexts';
import {FREQUENCIES} from '@kushalam/domain/contract/prescriptions';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import type {NoteForm} from '../../hooks/consults/useNoteForm';
import {useLanguage} from '../../hooks/useLanguage';
import ChoiceField from '../ChoiceField';
import ConfirmDialog from '../ConfirmDialog';
import RemovableCard from '../RemovableCard';
import Row from '../Row';
import TextField from '../TextField';

/** Two fields fit side by side at 320 px and the default text size. */
const MIN_FIELD_WIDTH = 110;

interface MedicineFieldsProps extends Pick<NoteForm, 'control'> {
  index: number;
  onRemove: () => void;
}

export default function MedicineFields({
  control,
  index,
  onRemove,
}: MedicineFieldsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const {useFontScale} = useDevice();
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  const path = `medicines.${index}` as const;
  const genericName = useWatch({control, name: `${path}.genericName`});
  const title = t('consults.medicine.title', {number: index + 1});

  return (
    <RemovableCard
      title={title}
      removeLabel={t('consults.remove', {name: title})}
      onRemove={genericName ? () => setIsRemovalOpen(true) : onRemove}>
      <TextField
        control={control}
        name={`${path}.genericName`}
        label={t('consults.medicine.genericName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row wrap align="flex-start">
        {(['strength', 'dose'] as const).map(name => (
          <View key={name} style={[styles.half, {flexBasis}]}>
            <TextField
              control={control}
              name={`${path}.${name}`}
              label={t(`consults.medicine.${name}`)}
              hint={t(`consults.medicine.${name}Hint`)}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </View>
        ))}
      </Row>
      <ChoiceField
        control={control}
        name={`${path}.frequency`}
        label={t('consults.medicine.frequency')}
        options={FREQUENCIES.map(value => ({
          value,
          label: FREQUENCY_NAMES[value][language],
        }))}
      />
      <TextField
        control={control}
        name={`${path}.durationDays`}
        label={t('consults.medicine.durationDays')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name={`${path}.instructions`}
        label={t('consults.medicine.instructions')}
        hint={t('consults.medicine.instructionsHint')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isRemovalOpen}
        title={t('consults.medicine.removeTitle', {name: genericName})}
        confirmLabel={t('common.delete')}
        onConfirm={onRemove}
        onCancel={() => setIsRemovalOpen(false)}
      />
    </RemovableCard>
  );
}

const styles = StyleSheet.create({
  half: {flexGrow: 1, flexShrink: 1},
});
