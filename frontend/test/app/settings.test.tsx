import {accountRoutes} from '@kushalam/domain/contract/account';
import {screen} from '@testing-library/react-native';
import {LAB} from '../support/people';
import {pressControl, renderApp} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

test('a provider who wants their account deleted is given the contact to ask', async () => {
  const {api, device} = await createTestPhone({
    ...LAB,
    verification: 'rejected',
  });
  api.handleRoute(accountRoutes.getOperator, () => ({
    name: 'Kushalam Health',
    email: 'privacy@kushalam.example',
    phone: null,
  }));
  await renderApp(device);
  await pressControl('button', 'Settings');
  await pressControl('button', /Delete account/);
  expect(await screen.findByText(/@kushalam\.example$/)).toBeVisible();
});
