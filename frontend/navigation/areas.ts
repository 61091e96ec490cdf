import {accountScreens} from './accountScreens';
import {bookingScreens} from './bookingScreens';
import {careScreens} from './careScreens';
import {chatScreens} from './chatScreens';
import {consultScreens} from './consultScreens';
import {emergencyScreens} from './emergencyScreens';
import {homeScreens} from './homeScreens';
import {medicationScreens} from './medicationScreens';
import {recordScreens} from './recordScreens';
import type {AreaScreens} from './routes';

/** `homeScreens` is first because it holds the providers' initial route. */
export const AREAS: AreaScreens[] = [
  homeScreens,
  accountScreens,
  bookingScreens,
  consultScreens,
  careScreens,
  chatScreens,
  recordScreens,
  medicationScreens,
  emergencyScreens,
];
