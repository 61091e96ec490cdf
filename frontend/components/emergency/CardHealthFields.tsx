import {
  ALLERGIES,
  BLOOD_GROUPS,
  CONDITIONS,
} from '@kushalam/domain/contract/emergency';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EmergencyCardForm} from '../../hooks/emergency/useEmergencyCardForm';
import ChoiceField from '../ChoiceField';
import SectionTitle from '../SectionTitle';
import TextField from '../TextField';
import MultiChoiceField from './MultiChoiceField';

export default function CardHealthFields({
  control,
}: Pick<EmergencyCardForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle title={t('emergency.form.healthTitle')} />
      <ChoiceField
        control={control}
        name="bloodGroup"
        label={t('emergency.card.bloodGroup')}
        options={[
          ...BLOOD_GROUPS.map(value => ({
            value,
            label: value.replace('-', '−'),
          })),
          {value: null, label: t('emergency.form.unknownBloodGroup')},
        ]}
      />
      <MultiChoiceField
        control={control}
        name="conditions"
        label={t('emergency.card.conditions')}
        options={CONDITIONS.map(value => ({
          value,
          label: t(`emergency.conditions.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="otherConditions"
        label={t('emergency.form.otherConditions')}
      />
      <MultiChoiceField
        control={control}
        name="allergies"
        label={t('emergency.card.allergies')}
        options={ALLERGIES.map(value => ({
          value,
          label: t(`emergency.allergies.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="otherAllergies"
        label={t('emergency.form.otherAllergies')}
      />
    </>
  );
}
