import {ADHERENCE_DAY_COUNT} from '@kushalam/domain/medications/adherence';
import {getDoseKey} from '@kushalam/domain/medications/doses';
import {addDays, toIndiaDate} from '@kushalam/domain/time';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDoses} from '../../hooks/medications/useDoses';
import {useFormat} from '../../hooks/useFormat';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import Callout from '../Callout';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import QueryView from '../QueryView';
import Row from '../Row';
import Text from '../Text';
import DoseRow from './DoseRow';

/** A member's doses today, with a stepper to the earlier days that adherence counts. */
export default function DayDoses({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [daysAgo, setDaysAgo] = useState(0);
  const date = addDays(toIndiaDate(useNow()), -daysAgo);
  const query = useDoses(memberId, date);

  return (
    <>
      <Row gap={spacing.sm}>
        <Text variant="heading" headingLevel={2} style={styles.title}>
          {daysAgo === 0
            ? t('medications.today.title')
            : format.relativeDate(date)}
        </Text>
        <IconButton
          icon="chevron-left"
          variant="mist"
          label={t('medications.today.previousDay')}
          disabled={daysAgo === ADHERENCE_DAY_COUNT - 1}
          onPress={() => setDaysAgo(daysAgo + 1)}
        />
        <IconButton
          icon="chevron-right"
          variant="mist"
          label={t('medications.today.nextDay')}
          disabled={daysAgo === 0}
          onPress={() => setDaysAgo(daysAgo - 1)}
        />
      </Row>
      <QueryView query={query}>
        {doses =>
          doses.length === 0 ? (
            <Callout tone="mist" message={t('medications.today.none')} />
          ) : (
            <ListGroup>
              {doses.map(dose => (
                <DoseRow
                  key={getDoseKey(dose)}
                  memberId={memberId}
                  dose={dose}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
});
