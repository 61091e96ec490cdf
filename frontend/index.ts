import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {parseServerUrl} from './api/serverUrl';
import App from './App';
import {createPhoneDevice} from './device/phone/createPhoneDevice';

const apiUrl = parseServerUrl(process.env.EXPO_PUBLIC_API_URL);
const device = createPhoneDevice();

registerRootComponent(() => createElement(App, {device, apiUrl}));
