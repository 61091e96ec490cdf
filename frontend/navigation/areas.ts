import {accountScreens} from './accountScreens';
import {bookingScreens} from './bookingScreens';
import {emergencyScreens} from './emergencyScreens';
import {recordScreens} from './recordScreens';
import type {AreaScreens} from './routes';

export const AREAS: AreaScreens[] = [
  accountScreens,
  bookingScreens,
  recordScreens,
  emergencyScreens,
];
