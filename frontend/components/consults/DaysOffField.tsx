import type {Schedule} from '@kushalam/domain/contract/providers';
import {toIndiaDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useNow} from '../../hooks/useNow';
import Button from '../Button';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

export default function DaysOffField({
  control,
}: {
  control: Control<Schedule, unknown, Schedule>;
}): ReactElement {
  const {t} = useTranslation();
  const {DateTimePicker} = useDevice();
  const language = useLanguage();
  const format = useFormat();
  const today = toIndiaDate(useNow());
  const {value: dates, onChange} = useController({
    control,
    name: 'daysOff',
  }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addLabel = t('consults.availability.addDayOff');

  return (
    <>
      {dates.length > 0 && (
        <ListGroup>
          {dates.map(date => (
            <ListRow
              key={date}
              icon="event-busy"
              title={format.relativeDate(date)}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('consults.remove', {
                    name: format.relativeDate(date),
                  })}
                  onPress={() =>
                    onChange(dates.filter(other => other !== date))
                  }
                />
              }
            />
          ))}
        </ListGroup>
      )}
      <Button
        isCompact
        variant="link"
        icon="add"
        label={addLabel}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          initialValue={today}
          minimumDate={today}
          language={language}
          title={addLabel}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange([...new Set([...dates, date])].sort());
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
