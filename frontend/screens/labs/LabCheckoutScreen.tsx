import {getPreparation} from '@kushalam/domain/bookings/labTests';
import {duplicateTestsSchema, labRoutes} from '@kushalam/domain/contract/labs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import UnavailableItemScreen from '../../components/bookings/UnavailableItemScreen';
import VisitCheckout from '../../components/bookings/VisitCheckout';
import DuplicateWarning from '../../components/labs/DuplicateWarning';
import {useCheckout} from '../../hooks/bookings/useCheckout';
import {useVisitDraft} from '../../hooks/bookings/useVisitDraft';
import {useLabTests} from '../../hooks/labs/useLabTests';
import {useApiQuery} from '../../hooks/useApiQuery';
import type {ScreenProps} from '../../navigation/routes';
import {getProblem, hasErrorCode} from '../../utils/apiError';

export default function LabCheckoutScreen({
  route,
  navigation,
}: ScreenProps<'LabCheckout'>): ReactElement {
  const {testIds, memberId} = route.params;
  const {t} = useTranslation();
  const catalogue = useLabTests();
  const tests =
    catalogue.data?.items.filter(test => testIds.includes(test.id)) ?? [];
  const draft = useVisitDraft(route.params);
  const availability = useApiQuery(
    labRoutes.getLabAvailability,
    {
      query: {
        pinCode: draft.address?.pinCode ?? '',
        testIds: testIds.join(','),
      },
    },
    {enabled: draft.address !== undefined, persist: false},
  );
  const checkout = useCheckout();
  // The member for whom the user has accepted the duplicate warning.
  const [duplicateMemberId, setDuplicateMemberId] = useState<string>();

  if (tests.length < testIds.length) {
    return (
      <UnavailableItemScreen
        title={t('labs.checkoutTitle')}
        catalogue={catalogue}
        message={t('labs.unavailable')}
        actionLabel={t('labs.choose')}
        onAction={() => navigation.popTo('LabTests', {memberId})}
      />
    );
  }
  return (
    <VisitCheckout
      title={t('labs.checkoutTitle')}
      draft={draft}
      availability={availability}
      items={tests}
      preparation={getPreparation(tests)}
      checkout={checkout}
      warning={
        hasErrorCode(checkout.error, 'duplicate_test') && (
          <DuplicateWarning
            {...duplicateTestsSchema.parse(getProblem(checkout.error)?.details)}
            onContinue={() => {
              setDuplicateMemberId(draft.member?.id);
              checkout.clearError();
            }}
          />
        )
      }
      buildBooking={({member, address, window, notes}) => ({
        type: 'lab',
        testIds,
        memberId: member.id,
        addressId: address.id,
        startsAt: window.startsAt,
        notes,
        allowDuplicate: member.id === duplicateMemberId,
      })}
    />
  );
}
