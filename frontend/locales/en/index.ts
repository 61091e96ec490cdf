import {abha} from './abha';
import {account} from './account';
import {auth} from './auth';
import {bookings} from './bookings';
import {calls} from './calls';
import {chat} from './chat';
import {common} from './common';
import {consults} from './consults';
import {emergency} from './emergency';
import {family} from './family';
import {home} from './home';
import {homeCare} from './homeCare';
import {jobs} from './jobs';
import {labs} from './labs';
import {medications} from './medications';
import {medicines} from './medicines';
import {notices} from './notices';
import {packages} from './packages';
import {publishing} from './publishing';
import {records} from './records';
import {results} from './results';
import {settings} from './settings';

export const en = {
  abha,
  account,
  auth,
  bookings,
  calls,
  chat,
  common,
  consults,
  emergency,
  family,
  home,
  homeCare,
  jobs,
  labs,
  medications,
  medicines,
  notices,
  packages,
  publishing,
  records,
  results,
  settings,
};
