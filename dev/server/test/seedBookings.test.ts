import {bookingRoutes} from '@kushalam/domain/contract/bookings';
import {fromIndiaTime} from '@kushalam/domain/time';
import {expect, onTestFinished, test} from 'vitest';
import {seedBookings} from '../src/demo/seedBookings';
import {seedPeople} from '../src/demo/seedPeople';
import {startTestServer} from '../src/startTestServer';

test.each(['00:00', '08:29', '15:59', '18:00'])(
  'a demo that opens at %s has bookings at the same stages',
  async time => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const demo = await seedPeople(server, fromIndiaTime('2027-02-01', time));
    await seedBookings(server, demo);
    expect(server.clock.now() <= demo.now).toBe(true);
    server.clock.setTime(demo.now);

    const {items} = await demo.daughter.call(bookingRoutes.listBookings);
    expect(items.map(booking => booking.statusLabel.en)).toEqual([
      'Report overdue',
      'At the lab',
      'Confirmed',
      'Confirmed',
      'Finding a lab',
      'Refunded',
    ]);
  },
);
