// The entry that a development build loads. Unlike the release entry, it accepts a plain HTTP server.
import App from '@kushalam/frontend/App';
import {createPhoneDevice} from '@kushalam/frontend/device/phone/createPhoneDevice';
import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {z} from 'zod';

const apiUrl = z.url().parse(process.env.EXPO_PUBLIC_API_URL);
const device = createPhoneDevice();

registerRootComponent(() => createElement(App, {device, apiUrl}));
