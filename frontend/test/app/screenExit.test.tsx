import {
  createNavigationContainerRef,
  NavigationContainer,
  usePreventRemove,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useScreenExit} from '../../hooks/useScreenExit';

const Stack = createNativeStackNavigator();

function PlainScreen() {
  return null;
}

function GuardedScreen() {
  usePreventRemove(true, () => {});
  return null;
}

function CheckoutScreen() {
  const {closeFlow} = useScreenExit();
  return <Text onPress={() => closeFlow({name: 'Booking'})}>Pay</Text>;
}

test.each([
  [
    ['Home', 'Catalogue', 'Checkout'],
    ['Home', 'Booking'],
  ],
  [
    ['Home', 'Checkout', 'Emergency'],
    ['Home', 'Booking', 'Emergency'],
  ],
  [
    ['Home', 'Draft', 'Catalogue', 'Checkout'],
    ['Home', 'Draft', 'Booking'],
  ],
])('finishing the checkout in %j leaves %j', (routeNames, expected) => {
  const ref = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={ref}
      initialState={{routes: routeNames.map(name => ({name}))}}>
      <Stack.Navigator>
        {['Home', 'Catalogue', 'Booking', 'Emergency'].map(name => (
          <Stack.Screen key={name} name={name} component={PlainScreen} />
        ))}
        <Stack.Screen name="Draft" component={GuardedScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  fireEvent.press(screen.getByText('Pay', {includeHiddenElements: true}));

  expect(ref.getRootState().routes.map(({name}) => name)).toEqual(expected);
});
