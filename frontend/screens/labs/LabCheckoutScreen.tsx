import {getPreparation} from '@kushalam/domain/bookings/labTests';
import {duplicateTestsSchema, labRoutes} from '@kushalam/domain/contract/labs';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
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

  // "Book again" can name a test that has since left the catalogue.
  if (tests.length < testIds.length) {
    return (
      <Screen title={t('labs.checkoutTitle')}>
        <QueryView query={catalogue}>
          {() => (
            <EmptyState
              picture="search"
              title={t('labs.unavailable')}
              actionLabel={t('labs.choose')}
              onAction={() => navigation.popTo('LabTests', {memberId})}
            />
          )}
        </QueryView>
      </Screen>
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
