import {MAX_CONTACT_COUNT} from '@kushalam/domain/contract/emergency';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EmergencyCardForm} from '../../hooks/emergency/useEmergencyCardForm';
import Button from '../Button';
import Card from '../Card';
import SectionTitle from '../SectionTitle';
import TextField from '../TextField';

export default function CardContactFields({
  control,
}: Pick<EmergencyCardForm, 'control'>): ReactElement {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'contacts'});

  return (
    <>
      <SectionTitle title={t('emergency.nearby.title')} />
      {fields.map((field, index) => {
        const position = index + 1;
        return (
          <Card key={field.id} tone="white">
            <TextField
              control={control}
              name={`contacts.${index}.name`}
              label={t('emergency.form.contactName', {position})}
              autoCapitalize="words"
            />
            <TextField
              control={control}
              name={`contacts.${index}.phone`}
              label={t('emergency.form.contactPhone', {position})}
              inputMode="tel"
            />
            <Button
              variant="link"
              isCompact
              icon="close"
              label={t('emergency.form.removeContact', {position})}
              onPress={() => remove(index)}
            />
          </Card>
        );
      })}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          variant="sage"
          icon="person-add"
          label={t('emergency.form.addContact')}
          onPress={() => append({name: '', phone: ''})}
        />
      )}
      <TextField
        control={control}
        name="hospitalName"
        label={t('emergency.form.hospitalName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="hospitalPhone"
        label={t('emergency.form.hospitalPhone')}
        hint={t('emergency.form.hospitalPhoneHint')}
        inputMode="tel"
      />
    </>
  );
}
