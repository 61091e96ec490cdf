import type {Schedule} from '@kushalam/domain/contract/providers';
import {fromIndiaTime, toIndiaDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {useFormField} from '../../hooks/useFormField';
import {useLanguage} from '../../hooks/useLanguage';
import {radii, spacing} from '../../theme';
import Button from '../Button';
import FieldFrame from '../FieldFrame';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';

/** The picker's midnight, and the schedule's name for it as an end time. */
const MIDNIGHT = '00:00';
const END_OF_DAY = '24:00';

type Boundary = 'start' | 'end';

interface HoursRowProps {
  control: Control<Schedule, unknown, Schedule>;
  index: number;
  weekdayName: string;
  onChange: () => void;
  onRemove: () => void;
}

export default function HoursRow({
  control,
  index,
  weekdayName,
  onChange,
  onRemove,
}: HoursRowProps): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker, clock} = useDevice();
  const language = useLanguage();
  const format = useFormat();
  const [openBoundary, setOpenBoundary] = useState<Boundary | null>(null);
  const fields = {
    start: useFormField(control, `weeklyHours.${index}.startTime`),
    end: useFormField(control, `weeklyHours.${index}.endTime`),
  };
  const times = {
    start: fields.start.value as string,
    end: fields.end.value as string,
  };

  function formatBoundary(boundary: Boundary): string {
    return format.time(
      fromIndiaTime(
        toIndiaDate(clock.now()),
        times[boundary].replace(END_OF_DAY, MIDNIGHT),
      ),
    );
  }

  function renderButton(boundary: Boundary): ReactElement {
    const label = formatBoundary(boundary);
    return (
      <Button
        variant="secondary"
        label={label}
        aria-label={`${t(`consults.availability.${boundary}`, {weekdayName})}: ${label}`}
        onPress={() => setOpenBoundary(boundary)}
        style={styles.time}
      />
    );
  }

  return (
    <FieldFrame error={fields.start.error ?? fields.end.error}>
      <Row gap={spacing.xs}>
        {renderButton('start')}
        <Text aria-hidden>–</Text>
        {renderButton('end')}
        <IconButton
          variant="plain"
          icon="close"
          label={t('consults.remove', {
            name: `${weekdayName} ${formatBoundary('start')}`,
          })}
          onPress={onRemove}
        />
      </Row>
      {openBoundary && (
        <DateTimePicker
          mode="time"
          minuteInterval={15}
          initialValue={times[openBoundary].replace(END_OF_DAY, MIDNIGHT)}
          language={language}
          title={t(`consults.availability.${openBoundary}`, {weekdayName})}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={time => {
            setOpenBoundary(null);
            fields[openBoundary].onChange(
              openBoundary === 'end' && time === MIDNIGHT ? END_OF_DAY : time,
            );
            onChange();
          }}
          onCancel={() => setOpenBoundary(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  time: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
    borderRadius: radii.box,
    alignSelf: 'stretch',
  },
});
