import type {StoredFile} from '@kushalam/domain/contract/files';
import {jobRoutes} from '@kushalam/domain/contract/jobs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Callout from '../../components/Callout';
import DiscardGuard from '../../components/DiscardGuard';
import ErrorText from '../../components/ErrorText';
import JobStepScreen from '../../components/jobs/JobStepScreen';
import FileField from '../../components/records/FileField';
import {useFileUpload} from '../../hooks/records/useFileUpload';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useScreenExit} from '../../hooks/useScreenExit';
import type {ScreenProps} from '../../navigation/routes';
import {showToast} from '../../utils/toast';

export default function DeliverOrderScreen({
  route,
}: ScreenProps<'DeliverOrder'>): ReactElement {
  const {bookingId} = route.params;
  const {t} = useTranslation();
  const {closeScreen} = useScreenExit();
  const [bill, setBill] = useState<StoredFile>();
  const fileUpload = useFileUpload(file => Promise.resolve(file), setBill);
  const step = useApiMutation(jobRoutes.deliverOrder, {
    onSuccess({patientName}) {
      closeScreen();
      showToast({title: t('medicines.bill.filed', {name: patientName})});
    },
  });
  const isSubmitted = step.isPending || step.isSuccess;

  return (
    <JobStepScreen
      bookingId={bookingId}
      action="deliver_order"
      isSubmitted={isSubmitted}
      footer={
        bill && (
          <>
            <ErrorText error={step.error} />
            <Button
              label={t('medicines.bill.submit')}
              disabled={fileUpload.isBusy}
              isLoading={isSubmitted}
              onPress={() =>
                step.mutate({
                  params: {id: bookingId},
                  body: {fileUrl: bill.fileUrl},
                })
              }
            />
          </>
        )
      }>
      {({patientName}) => (
        <>
          <Callout
            tone="mint"
            icon="receipt-long"
            title={t('medicines.bill.title')}
            message={t('medicines.bill.hint', {name: patientName})}
          />
          <FileField fileUpload={fileUpload} file={bill} />
          <DiscardGuard when={bill !== undefined || fileUpload.isBusy} />
        </>
      )}
    </JobStepScreen>
  );
}
