import {fireEvent, render, screen} from '@testing-library/react-native';
import {BannerOffsetContext} from '../../components/ScreenFrame';
import Sheet from '../../components/Sheet';
import '../../locales';
import {colors} from '../../theme';

const HEADER_HEIGHT = 64;

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('../../components/Icon', () => jest.fn(() => null));
jest.mock('../../components/emergency/EmergencyBanner', () =>
  jest.fn(() => null),
);

function renderSheet(bannerTop: number) {
  render(
    <BannerOffsetContext value={HEADER_HEIGHT}>
      <Sheet isVisible title="Reject sample" onClose={jest.fn()} />
    </BannerOffsetContext>,
  );
  fireEvent(screen.getByTestId('sheet-banner-offset'), 'layout', {
    nativeEvent: {layout: {height: bannerTop}},
  });
}

test("a short sheet dims the screen's header", () => {
  renderSheet(HEADER_HEIGHT);
  expect(screen.getByTestId('sheet-scrim')).toHaveStyle({
    backgroundColor: colors.scrim,
  });
});

test("a sheet that raises its banner hides the screen's header", () => {
  renderSheet(HEADER_HEIGHT / 2);
  expect(screen.getByTestId('sheet-scrim')).toHaveStyle({
    backgroundColor: colors.ink,
  });
});
