import {expect, test} from 'vitest';
import {getEmergencyNumber} from '../../src/emergency/emergencyNumbers';
import {getCountryFromTimeZone} from '../../src/emergency/getCountryFromTimeZone';

test.each([
  ['Asia/Kolkata', 'IN', '112'],
  ['Asia/Calcutta', 'IN', '112'],
  ['Asia/Katmandu', 'NP', '102'],
  ['Asia/Dubai', 'AE', '998'],
  ['Asia/Muscat', 'OM', '9999'],
  ['Europe/London', 'GB', '999'],
  ['America/Los_Angeles', 'US', '911'],
  ['America/Indiana/Knox', 'US', '911'],
  ['US/Eastern', 'US', '911'],
  ['America/Toronto', 'CA', '911'],
  ['Australia/Perth', 'AU', '000'],
  ['Singapore', 'SG', '995'],
])(
  'a caller in %s is in %s and dials %s',
  (zone, expectedCountry, expectedNumber) => {
    const country = getCountryFromTimeZone(zone);

    expect([country, getEmergencyNumber(country)]).toEqual([
      expectedCountry,
      expectedNumber,
    ]);
  },
);

test.each([
  'UTC',
  'GMT',
  'Etc/UTC',
  'Etc/GMT-4',
  'Etc/Unknown',
  'GMT+05:30',
  '',
  null,
])('a caller whose zone %j names no place is in India', zone => {
  expect(getCountryFromTimeZone(zone)).toBe('IN');
});

test.each([
  'Asia/Tokyo',
  'Japan',
  'Asia/Colombo',
  'Indian/Maldives',
  'America/Mexico_City',
])('a caller in %s is in an unlisted country', zone => {
  expect(getCountryFromTimeZone(zone)).toBe('unlisted');
});
