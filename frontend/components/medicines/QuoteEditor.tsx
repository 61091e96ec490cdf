import {
  pharmacyRoutes,
  type QuoteRequest,
} from '@kushalam/domain/contract/pharmacy';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useQuoteForm,
  type QuoteTerms,
} from '../../hooks/medicines/useQuoteForm';
import {useApiMutation} from '../../hooks/useApiMutation';
import {useScreenExit} from '../../hooks/useScreenExit';
import {formatArea} from '../../utils/medicineOrders';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import Callout from '../Callout';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import DiscardGuard from '../DiscardGuard';
import Screen from '../Screen';
import TextField from '../TextField';
import FormErrorSummary from './FormErrorSummary';
import QuoteItemFields from './QuoteItemFields';
import QuoteItems from './QuoteItems';

export default function QuoteEditor({
  request,
}: {
  request: QuoteRequest;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {closeScreen} = useScreenExit();
  const [reviewedTerms, setReviewedTerms] = useState<QuoteTerms | null>(null);
  const form = useQuoteForm(request.lines, setReviewedTerms);
  const submission = useApiMutation(pharmacyRoutes.sendQuote, {
    onSuccess() {
      closeScreen();
      showToast({title: t('medicines.form.sent')});
    },
  });
  const isSubmitted = submission.isPending || submission.isSuccess;
  const {errors, isDirty} = form.formState;
  const {prescriptionFile} = request;

  return (
    <Screen
      title={t('medicines.form.title')}
      subtitle={formatArea(request)}
      footer={
        <>
          <FormErrorSummary errors={errors} arrayError={errors.items} />
          <Button
            label={t('medicines.form.review')}
            isLoading={isSubmitted}
            onPress={form.submit}
          />
        </>
      }>
      {prescriptionFile && (
        <Callout
          tone="sage"
          icon="description"
          message={t('medicines.form.prescriptionHint')}>
          <Button
            variant="white"
            label={t('medicines.form.openPrescription')}
            onPress={() =>
              navigation.navigate('FileViewer', {
                fileUrl: prescriptionFile.fileUrl,
                contentType: prescriptionFile.mimeType,
                title: t('records.types.prescription'),
              })
            }
          />
        </Callout>
      )}
      <QuoteItemFields form={form} request={request} />
      <TextField
        control={form.control}
        name="deliveryFee"
        label={t('medicines.form.deliveryFee')}
        hint={t('medicines.form.deliveryFeeHint')}
        inputMode="decimal"
      />
      {reviewedTerms && (
        <ConfirmDialog
          isVisible
          title={t('medicines.form.confirmTitle')}
          message={t('medicines.form.confirmMessage')}
          confirmLabel={t('medicines.form.send')}
          cancelLabel={t('common.edit')}
          isLoading={isSubmitted}
          error={submission.error}
          onConfirm={() =>
            submission.mutate({body: {...reviewedTerms, bookingId: request.id}})
          }
          onCancel={() => setReviewedTerms(null)}>
          <Card tone="white">
            <QuoteItems quote={reviewedTerms} />
          </Card>
        </ConfirmDialog>
      )}
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
