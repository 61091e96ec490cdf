import {fireEvent, render, screen} from '@testing-library/react-native';
import RowChecklist from '../../components/publishing/RowChecklist';
import {DeviceContext} from '../../device/DeviceContext';
import {i18n} from '../../locales';
import {createTestDevice} from '../support/testDevice';

jest.mock('../../components/Icon', () => jest.fn(() => null));
// A sheet is reduced to a button, named by its title, that closes it.
jest.mock('../../components/Sheet', () => {
  const {Button} = jest.requireActual('react-native');
  return jest.fn(
    ({isVisible, title, onClose}) =>
      isVisible && <Button title={`Sheet: ${title}`} onPress={onClose} />,
  );
});

test('the question about replacing rows waits until the open sheet closes', () => {
  const device = createTestDevice();
  const createChecklist = (hasPendingReplacement: boolean) => (
    <DeviceContext value={device}>
      <RowChecklist editor={{rows: [], hasPendingReplacement}} />
    </DeviceContext>
  );
  const pasteTitle = i18n.t('publishing.paste.title');
  const question = `Sheet: ${i18n.t('publishing.rows.replaceTitle')}`;
  render(createChecklist(false));
  fireEvent.press(screen.getByRole('button', {name: pasteTitle}));

  screen.rerender(createChecklist(true));
  expect(screen.queryByText(question, {exact: false})).toBeNull();
  fireEvent.press(screen.getByText(`Sheet: ${pasteTitle}`, {exact: false}));

  expect(screen.getByText(question, {exact: false})).toBeOnTheScreen();
});
