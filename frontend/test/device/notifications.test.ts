import {Linking} from 'react-native';
import {createNotifications} from '../../device/phone/notifications';

const BOOKING_ID = '3f0c6f0e-5a55-4f0b-9f43-0d5a3c1f7b21';
const BOOKING_LINK = `kushalam://notice?type=booking&id=${BOOKING_ID}`;

async function launchWithLink(url: string) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  const notifications = createNotifications();
  await Linking.getInitialURL();
  return notifications;
}

test('a tap that launched the app is delivered when the app subscribes', async () => {
  const listener = jest.fn();

  (await launchWithLink(BOOKING_LINK)).subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{type: 'booking', id: BOOKING_ID}]]);
});

test('the next person to sign in does not receive an earlier tap', async () => {
  const notifications = await launchWithLink(BOOKING_LINK);
  const unsubscribe = notifications.subscribeToTaps(jest.fn());
  unsubscribe();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('a link with an invalid target opens nothing', async () => {
  const listener = jest.fn();

  (await launchWithLink('kushalam://notice?type=booking&id=7')).subscribeToTaps(
    listener,
  );

  expect(listener).not.toHaveBeenCalled();
});
