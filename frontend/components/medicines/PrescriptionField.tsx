import {FREQUENCY_NAMES} from '@kushalam/domain/care/consultTexts';
import {toOrderLine} from '@kushalam/domain/care/medicineOrders';
import {getRecordTitle} from '@kushalam/domain/contract/records';
import {joinDetails} from '@kushalam/domain/text';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {PrescriptionChoice} from '../../hooks/medicines/usePrescriptionChoice';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {spacing} from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Checkbox from '../Checkbox';
import IconBox from '../IconBox';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import PrescriptionSheet from './PrescriptionSheet';

interface PrescriptionFieldProps {
  memberId: string;
  choice: PrescriptionChoice;
}

export default function PrescriptionField({
  memberId,
  choice,
}: PrescriptionFieldProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {record, options} = choice;

  function renderOptions(): ReactNode {
    if (options.length === 0) {
      return (
        <Checkbox
          label={t('medicines.prescription.show')}
          description={t('medicines.prescription.showHint')}
          isChecked={choice.isShown}
          onChange={choice.setIsShown}
        />
      );
    }
    return options.map(({medicine, isIncluded}, index) => (
      <Checkbox
        key={index}
        label={toOrderLine(medicine).name}
        description={joinDetails([
          medicine.dose,
          FREQUENCY_NAMES[medicine.frequency][language],
          t('medicines.prescription.days', {count: medicine.durationDays}),
        ])}
        isChecked={isIncluded}
        onChange={isChecked => choice.setIncluded(index, isChecked)}
      />
    ));
  }

  if (record) {
    return (
      <Card tone="white" style={styles.card}>
        <ListRow
          leading={<IconBox icon="description" />}
          title={getRecordTitle(record, language)}
          subtitle={format.date(record.date)}
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              label={t('medicines.prescription.remove')}
              onPress={() => choice.selectRecord(undefined)}
            />
          }
        />
        <QueryView query={choice.query}>{renderOptions}</QueryView>
      </Card>
    );
  }
  return (
    <>
      <Button
        variant="sage"
        icon="description"
        label={t('medicines.prescription.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PrescriptionSheet
          memberId={memberId}
          onSelect={choice.selectRecord}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md, paddingTop: 0},
});
