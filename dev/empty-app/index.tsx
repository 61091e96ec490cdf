// The baseline of the start-up benchmark.
import {registerRootComponent} from 'expo';
import {Text, View} from 'react-native';

registerRootComponent(() => (
  <View>
    <Text>Started</Text>
  </View>
));
