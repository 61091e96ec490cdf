import {
  providerRoutes,
  scheduleSchema,
  SLOT_DURATIONS,
  type OwnSchedule,
} from '@kushalam/domain/contract/providers';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useFormat} from '../../hooks/useFormat';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import Callout from '../Callout';
import ChoiceField from '../ChoiceField';
import DiscardGuard from '../DiscardGuard';
import ErrorMessage from '../ErrorMessage';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import DaysOffField from './DaysOffField';
import WeeklyHoursField from './WeeklyHoursField';

export default function ScheduleEditor({
  schedule,
}: {
  schedule: OwnSchedule;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {closeScreen} = useScreenExit();
  const {durationMin, weeklyHours, daysOff} = schedule;
  const saving = useApiMutation(providerRoutes.saveSchedule, {
    onSuccess({keptSlots, openSlotCount}) {
      if (keptSlots.length === 0) {
        closeScreen();
        showToast({
          title: t('consults.availability.saved'),
          message: t('consults.availability.openSlots', {count: openSlotCount}),
        });
      }
    },
  });
  const form = useSchemaForm(scheduleSchema, {
    defaultValues: {durationMin, weeklyHours, daysOff},
    onSubmit: body => saving.mutateAsync({body}),
  });
  const {keptSlots} = saving.data ?? schedule;
  const keptSlotsNotice = keptSlots.length > 0 && (
    <Callout
      icon="event-available"
      title={t('consults.availability.kept')}
      message={keptSlots.map(slot => format.dateTime(slot.start)).join('\n')}
    />
  );

  return (
    <Screen
      title={t('consults.availability.title')}
      subtitle={t('consults.availability.subtitle')}
      footer={
        <>
          {form.formState.errors.weeklyHours && (
            <ErrorMessage message={t('common.errors.fields')} />
          )}
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }>
      {keptSlotsNotice}
      <ChoiceField
        control={form.control}
        name="durationMin"
        label={t('consults.availability.duration')}
        options={SLOT_DURATIONS.map(minutes => ({
          value: minutes,
          label: t('consults.availability.minutes', {minutes}),
        }))}
      />
      <SectionTitle title={t('consults.availability.weeklyHours')} />
      <WeeklyHoursField form={form} />
      <SectionTitle title={t('consults.availability.daysOff')} />
      <DaysOffField control={form.control} />
      <DiscardGuard when={form.hasUnsavedChanges} />
      <Sheet
        isVisible={saving.isSuccess && keptSlots.length > 0}
        title={t('consults.availability.saved')}
        onClose={navigation.goBack}
        footer={
          <Button label={t('common.done')} onPress={navigation.goBack} />
        }>
        {keptSlotsNotice}
      </Sheet>
    </Screen>
  );
}
