import type {Schedule} from '@kushalam/domain/contract/providers';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {SchemaForm} from '../../hooks/useSchemaForm';
import {spacing} from '../../theme';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import Row from '../Row';
import Text from '../Text';
import HoursRow from './HoursRow';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** The initial times of a day's first, second, third and fourth period. */
const SUGGESTED_PERIODS = [
  {startTime: '09:00', endTime: '13:00'},
  {startTime: '17:00', endTime: '20:00'},
  {startTime: '21:00', endTime: '22:00'},
  {startTime: '22:00', endTime: '23:00'},
];

export default function WeeklyHoursField({
  form,
}: {
  form: SchemaForm<Schedule, Schedule>;
}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {control} = form;
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'weeklyHours',
  });

  /** A day without hours starts with the previous day's, so that a week is entered once. */
  function addHours(weekday: number, periodCount: number): void {
    const previousDayPeriods = form
      .getValues('weeklyHours')
      .filter(hours => (hours.weekday + 1) % 7 === weekday);
    const periods =
      periodCount === 0 && previousDayPeriods.length > 0
        ? previousDayPeriods
        : SUGGESTED_PERIODS.slice(periodCount, periodCount + 1);
    append(
      periods.map(period => ({...period, weekday})),
      {shouldFocus: false},
    );
    revalidateHours();
  }

  function removeHours(index: number): void {
    remove(index);
    revalidateHours();
  }

  /** One time can cause, or resolve, an error at another. */
  function revalidateHours(): void {
    void form.trigger();
  }

  return (
    <ListGroup>
      {WEEKDAYS_FROM_MONDAY.map(weekday => {
        const weekdayName = dayjs(0)
          .locale(language)
          .day(weekday)
          .format('dddd');
        const periods = fields.filter(period => period.weekday === weekday);
        return (
          <View
            key={weekday}
            style={[styles.day, periods.length > 0 && styles.workingDay]}>
            <Row gap={spacing.xs}>
              <Text variant="bodyStrong" style={styles.name}>
                {weekdayName}
              </Text>
              {periods.length === 0 && (
                <Text variant="small" color="muted">
                  {t('consults.availability.noHours')}
                </Text>
              )}
              <IconButton
                variant="plain"
                icon="add-circle-outline"
                label={t('consults.availability.addHours', {weekdayName})}
                disabled={periods.length >= SUGGESTED_PERIODS.length}
                onPress={() => addHours(weekday, periods.length)}
              />
            </Row>
            {periods.map(period => (
              <HoursRow
                key={period.id}
                control={control}
                index={fields.indexOf(period)}
                weekdayName={weekdayName}
                onChange={revalidateHours}
                onRemove={() => removeHours(fields.indexOf(period))}
              />
            ))}
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  day: {gap: spacing.xs, marginRight: -spacing.sm},
  workingDay: {paddingBottom: spacing.md},
  name: {flex: 1},
});
