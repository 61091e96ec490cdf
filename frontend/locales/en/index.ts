import {auth} from './auth';
import {bookings} from './bookings';
import {common} from './common';
import {emergency} from './emergency';
import {family} from './family';
import {home} from './home';
import {jobs} from './jobs';
import {labs} from './labs';
import {notices} from './notices';
import {publishing} from './publishing';
import {records} from './records';
import {results} from './results';
import {settings} from './settings';

export const en = {
  auth,
  bookings,
  common,
  emergency,
  family,
  home,
  jobs,
  labs,
  notices,
  publishing,
  records,
  results,
  settings,
};
