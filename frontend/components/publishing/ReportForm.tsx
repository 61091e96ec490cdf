import type {ReportDraft} from '@kushalam/domain/contract/reports';
import {
  checkPublication,
  needsReview,
  type PublicationKind,
} from '@kushalam/domain/results/publicationChecks';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import type {ReportPurpose} from '../../hooks/publishing/useReportDraft';
import {useReportEditor} from '../../hooks/publishing/useReportEditor';
import {useReportReview} from '../../hooks/publishing/useReportReview';
import {useScreenExit} from '../../hooks/useScreenExit';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Callout from '../Callout';
import DiscardGuard from '../DiscardGuard';
import ErrorText from '../ErrorText';
import FileField from '../records/FileField';
import Screen from '../Screen';
import type {ScreenHeaderProps} from '../ScreenHeader';
import Sheet from '../Sheet';
import FileQuestions from './FileQuestions';
import PatientCheck from './PatientCheck';
import ReviewQuestions from './ReviewQuestions';
import RowChecklist from './RowChecklist';

interface ReportFormProps {
  draft: ReportDraft;
  purpose: ReportPurpose;
  header: ScreenHeaderProps;
}

/** The screen on which a lab checks a report's patient, file and rows, and publishes or corrects it. */
export default function ReportForm({
  draft,
  purpose,
  header,
}: ReportFormProps): ReactElement {
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const {haptics} = useDevice();
  const editor = useReportEditor(draft, purpose, () => {
    haptics.playFeedback('success');
    showToast({title: t(`publishing.${purpose}.done`)});
    closeScreen();
  });
  const {upload, fileUpload, rowEditor, isSubmitting, submitError} = editor;
  const mainKind = purpose === 'publish' ? 'final' : 'correction';
  const [reviewedKind, setReviewedKind] = useState<PublicationKind | null>(
    null,
  );
  const checks = checkPublication(
    {...draft, upload},
    rowEditor.rows,
    reviewedKind ?? mainKind,
  );
  const review = useReportReview(checks);
  const file =
    upload?.file ??
    (purpose === 'correct' ? draft.published?.versions[0]?.file : undefined);

  function closeReview(): void {
    setReviewedKind(null);
    review.resetConfirmations();
  }

  const footer = (
    <>
      {reviewedKind === null && <ErrorText error={submitError} />}
      <ButtonRow>
        {purpose === 'publish' && (
          <Button
            variant="secondary"
            label={t('publishing.publish.partial')}
            disabled={fileUpload.isBusy || isSubmitting}
            onPress={() => setReviewedKind('partial')}
          />
        )}
        <Button
          label={t(`publishing.${purpose}.action`)}
          disabled={fileUpload.isBusy}
          isLoading={isSubmitting}
          onPress={() =>
            needsReview(checks)
              ? setReviewedKind(mainKind)
              : editor.submitReport({})
          }
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen {...header} footer={file && footer}>
      <PatientCheck
        patient={draft.patient}
        nameCheck={upload?.nameCheck}
        printedName={upload?.reading.patientName}
      />
      {checks.hasDuplicateFile && (
        <Callout icon="file-copy" title={t('publishing.patient.duplicate')} />
      )}
      <FileField
        hint={t('records.file.readingHint')}
        fileUpload={fileUpload}
        file={file}
        reading={upload?.reading}
      />
      {file && (
        <RowChecklist
          editor={rowEditor}
          gender={draft.patient.gender}
          unreadReason={upload?.reading.unreadReason}
          canMarkCritical
        />
      )}
      <DiscardGuard when={editor.hasUnsavedChanges} />
      <Sheet
        isVisible={reviewedKind !== null}
        title={t('publishing.review.title')}
        onClose={closeReview}
        footer={
          <>
            <ErrorText error={submitError} />
            <Button
              label={t('publishing.review.action')}
              disabled={review.answers === null}
              isLoading={isSubmitting}
              onPress={() =>
                review.answers && editor.submitReport(review.answers)
              }
            />
          </>
        }>
        <FileQuestions
          draft={{...draft, upload}}
          checks={checks}
          review={review}
          onWithdrawInstead={() =>
            closeScreen({
              name: 'WithdrawReport',
              params: {bookingId: draft.bookingId},
            })
          }
        />
        <ReviewQuestions
          draft={{...draft, upload}}
          checks={checks}
          review={review}
        />
      </Sheet>
    </Screen>
  );
}
