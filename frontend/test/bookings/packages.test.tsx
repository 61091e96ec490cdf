import {
  packageRoutes,
  type PackageCredit,
} from '@kushalam/domain/contract/packages';
import {providerRoutes} from '@kushalam/domain/contract/providers';
import {SPECIALTY_NAMES} from '@kushalam/domain/care/consultTexts';
import {act} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {ASHA} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

const HEART_CREDIT: PackageCredit = {
  id: '00000000-0000-4000-8000-000000000041',
  userId: ASHA.id,
  packageId: 'heart_care',
  name: SPECIALTY_NAMES.cardiology,
  type: 'consult',
  itemId: 'cardiology',
  itemName: SPECIALTY_NAMES.cardiology,
  credits: 4,
  remaining: 3,
  expiresAt: '2027-06-30',
  isExpired: false,
  receiptRecordId: null,
};

test('"Book now" on a consult package lists the doctors of its specialty', async () => {
  const {api, device} = await createTestPhone();
  api.handleRoute(packageRoutes.listPackages, () => ({
    items: [],
    credits: [HEART_CREDIT],
    pendingPayment: null,
  }));
  await renderApp(device);
  await act(async () => navigationRef.navigate('Packages'));
  await pressControl('button', 'Book now');
  expect(api.listRequests(providerRoutes.listProviders)).toMatchObject([
    {params: {specialty: 'cardiology'}},
  ]);
});
