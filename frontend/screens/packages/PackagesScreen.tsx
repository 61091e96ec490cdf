import type {Package, PackageCredit} from '@kushalam/domain/contract/packages';
import type {Payment} from '@kushalam/domain/contract/payments';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SectionTitle from '../../components/SectionTitle';
import BalanceCard from '../../components/packages/BalanceCard';
import FinishedPackages from '../../components/packages/FinishedPackages';
import PackageSummary from '../../components/packages/PackageSummary';
import PurchaseSheet from '../../components/packages/PurchaseSheet';
import PurchaseStatus from '../../components/packages/PurchaseStatus';
import {usePackages} from '../../hooks/bookings/usePackages';
import {useLanguage} from '../../hooks/useLanguage';
import {useScrollReset} from '../../hooks/useScrollReset';

function isFinished({remaining, isExpired}: PackageCredit): boolean {
  return remaining === 0 || isExpired;
}

export default function PackagesScreen(): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const query = usePackages();
  const [selectedItem, setSelectedItem] = useState<Package | null>(null);
  const [payment, setPayment] = useState<Payment | null>(null);
  const {items = [], credits = [], pendingPayment} = query.data ?? {};
  const usableCredits = credits.filter(credit => !isFinished(credit));

  // The list drops a payment once it settles, and its outcome must stay on the screen.
  if (pendingPayment && pendingPayment.id !== payment?.id) {
    setPayment(pendingPayment);
  }

  // The payment's status is at the top, and Buy may be far below it.
  const scrollView = useScrollReset(payment?.id);

  function showPayment(startedPayment: Payment): void {
    setSelectedItem(null);
    setPayment(startedPayment);
  }

  return (
    <Screen
      title={t('packages.title')}
      subtitle={t('packages.subtitle')}
      query={query}
      isScrollable={false}>
      <ScrollBody ref={scrollView} onRefresh={query.refetch}>
        {payment && (
          <PurchaseStatus startedPayment={payment} onSettled={query.refetch} />
        )}
        {usableCredits.length > 0 && (
          <SectionTitle title={t('packages.balance')} />
        )}
        {usableCredits.map(credit => (
          <BalanceCard key={credit.id} credit={credit} />
        ))}
        <QueryView query={query}>
          {() =>
            items.length > 0 ? (
              <SectionTitle title={t('packages.onSale')} />
            ) : (
              <EmptyState picture="bookings" title={t('packages.none')} />
            )
          }
        </QueryView>
        {items.map(item => (
          <Card key={item.id} testID="package">
            <PackageSummary item={item} />
            <Button
              variant="sage"
              label={t('packages.buy')}
              aria-label={`${t('packages.buy')}: ${item.name[language]}`}
              disabled={Boolean(pendingPayment)}
              onPress={() => setSelectedItem(item)}
            />
          </Card>
        ))}
        <FinishedPackages credits={credits.filter(isFinished)} />
      </ScrollBody>
      {selectedItem && (
        <PurchaseSheet
          item={items.find(({id}) => id === selectedItem.id) ?? selectedItem}
          onPaymentStarted={showPayment}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </Screen>
  );
}
