import type {TypeDetails} from '@kushalam/domain/contract/bookings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../Card';
import Text from '../Text';
import ReadingGrid from './ReadingGrid';

/** A visit's readings, newest first, and the assistant's note. */
export default function VisitFindings({
  visit: {vitals = [], visitNote},
}: {
  visit: TypeDetails;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {vitals.length > 0 && (
        <Card tone="white">
          <Text variant="heading" headingLevel={2}>
            {t('homeCare.record.vitals')}
          </Text>
          {[...vitals].reverse().map(values => (
            <ReadingGrid key={values.id} vitals={values} />
          ))}
        </Card>
      )}
      {visitNote ? (
        <Card>
          <Text variant="heading" headingLevel={2}>
            {t('homeCare.record.note')}
          </Text>
          <Text>{visitNote}</Text>
        </Card>
      ) : null}
    </>
  );
}
