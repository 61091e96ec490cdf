import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Button from '../Button';
import Callout from '../Callout';
import Checkbox from '../Checkbox';
import type {ReviewQuestionsProps} from './ReviewQuestions';

interface FileQuestionsProps extends ReviewQuestionsProps {
  onWithdrawInstead: () => void;
}

/** What the lab must confirm about whose report a file is, before it is published. */
export default function FileQuestions({
  draft,
  checks,
  review: {values, updateValues},
  onWithdrawInstead,
}: FileQuestionsProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {name} = draft.patient;
  const printedDate = draft.upload?.reading.collectedOn;

  return (
    <>
      {checks.hasNameMismatch && (
        <Callout
          icon="gpp-maybe"
          title={t('publishing.patient.mismatch', {
            name: draft.upload?.reading.patientName,
          })}>
          <Checkbox
            label={t('publishing.review.confirmName', {name})}
            description={t('publishing.review.recorded')}
            isChecked={values.isNameConfirmed}
            onChange={isNameConfirmed => updateValues({isNameConfirmed})}
          />
        </Callout>
      )}
      {checks.hasDuplicateFile && (
        <Callout
          icon="file-copy"
          title={t('publishing.patient.duplicate')}
          message={t('publishing.review.duplicateAdvice', {name})}>
          <Checkbox
            label={t('publishing.review.confirmFile', {name})}
            description={t('publishing.review.recorded')}
            isChecked={values.isFileConfirmed}
            onChange={isFileConfirmed => updateValues({isFileConfirmed})}
          />
        </Callout>
      )}
      {checks.hasDateMismatch && printedDate ? (
        <Callout
          icon="event-busy"
          title={t('publishing.review.otherDate', {
            date: format.date(printedDate),
          })}
          message={t('publishing.review.otherDateAdvice', {
            date: format.date(draft.collectedOn),
          })}
        />
      ) : null}
      {checks.replacesFile && (
        <Callout
          icon="history"
          title={t('publishing.review.replacedFile')}
          message={t('publishing.review.replacedFileAdvice')}>
          <Checkbox
            label={t('publishing.review.confirmReplacedFile', {name})}
            isChecked={values.isReplacedFileConfirmed}
            onChange={isReplacedFileConfirmed =>
              updateValues({isReplacedFileConfirmed})
            }
          />
          <Button
            variant="white"
            label={t('publishing.review.withdrawInstead')}
            onPress={onWithdrawInstead}
          />
        </Callout>
      )}
    </>
  );
}
