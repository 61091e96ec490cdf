import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {z} from 'zod';
import App from './App';
import {createPhoneDevice} from './device/phone/createPhoneDevice';

const apiUrl = z
  .url("EXPO_PUBLIC_API_URL must be the server's URL when the app is bundled")
  .parse(process.env.EXPO_PUBLIC_API_URL);
const device = createPhoneDevice();

registerRootComponent(() => createElement(App, {device, apiUrl}));
