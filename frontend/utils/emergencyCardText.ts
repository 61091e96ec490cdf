import type {EmergencyCard} from '@kushalam/domain/contract/emergency';
import type {Medication} from '@kushalam/domain/contract/medications';
import {INDIA_NUMBERS} from '@kushalam/domain/emergency/emergencyNumbers';
import {
  fromIndiaTime,
  getAge,
  toIndiaWallClock,
  type PlainDate,
} from '@kushalam/domain/time';
import type {TFunction} from 'i18next';
import type {LocationResult} from '../device/Device';

/** A crew needs a younger child's age in months. */
const MIN_AGE_IN_YEARS = 2;

/** Five decimal places are about one metre. */
const COORDINATE_PRECISION = 5;

export interface CardEntry {
  label: string;
  /** Empty if the family has not filled it in. */
  value: string;
}

function joinList(items: (string | null)[]): string {
  return items.filter(Boolean).join(', ');
}

function formatAge(t: TFunction, dob: PlainDate, now: Date): string {
  const yearCount = getAge(dob, now);
  if (yearCount >= MIN_AGE_IN_YEARS) {
    return t('emergency.card.ageYears', {count: yearCount});
  }
  const monthCount = toIndiaWallClock(now).diff(
    toIndiaWallClock(fromIndiaTime(dob)),
    'month',
  );
  return monthCount > 0
    ? t('emergency.card.ageMonths', {count: monthCount})
    : t('emergency.card.newborn');
}

/** Spells out the sign, because a minus is easily missed when the card is read aloud. */
function formatBloodGroup(t: TFunction, bloodGroup: string): string {
  const sign = bloodGroup.endsWith('+') ? 'positive' : 'negative';
  return t(`emergency.card.${sign}`, {group: bloodGroup.slice(0, -1)});
}

function formatLocation(t: TFunction, location?: LocationResult): string {
  if (location?.status !== 'found') {
    return '';
  }
  const {latitude, longitude, accuracyMeters} = location;
  const coordinates = joinList(
    [latitude, longitude].map(degrees => degrees.toFixed(COORDINATE_PRECISION)),
  );
  return accuracyMeters
    ? `${coordinates} (${t('emergency.card.accuracy', {meters: Math.ceil(accuracyMeters)})})`
    : coordinates;
}

function omitIfEmpty(entry: CardEntry): CardEntry[] {
  return entry.value ? [entry] : [];
}

/** Lists what to say, in the language of `t`. Empty health entries stay, so that none is read as "no". */
export function listCardEntries(
  t: TFunction,
  card: EmergencyCard & {
    medications: Pick<Medication, 'name' | 'dose'>[] | undefined;
  },
  now: Date,
  location?: LocationResult,
): CardEntry[] {
  const {gender, bloodGroup, medications} = card;
  return [
    {
      label: t('emergency.card.patient'),
      value: joinList([
        card.name,
        formatAge(t, card.dob, now),
        gender && gender !== 'other'
          ? t(`emergency.card.genders.${gender}`)
          : null,
      ]),
    },
    {label: t('emergency.card.address'), value: card.address},
    ...omitIfEmpty({label: t('emergency.card.landmark'), value: card.landmark}),
    ...omitIfEmpty({
      label: t('emergency.card.coordinates'),
      value: formatLocation(t, location),
    }),
    {
      label: t('emergency.card.conditions'),
      value: joinList([
        ...card.conditions.map(code => t(`emergency.conditions.${code}`)),
        card.otherConditions,
      ]),
    },
    {
      label: t('emergency.card.allergies'),
      value: joinList([
        ...card.allergies.map(code => t(`emergency.allergies.${code}`)),
        card.otherAllergies,
      ]),
    },
    {
      label: t('medications.list.current'),
      value: medications
        ? joinList(medications.map(({name, dose}) => `${name} (${dose})`))
        : t('common.loadFailed'),
    },
    {
      label: t('emergency.card.bloodGroup'),
      value: bloodGroup ? formatBloodGroup(t, bloodGroup) : '',
    },
  ];
}

export function formatCardMessage(t: TFunction, entries: CardEntry[]): string {
  return [
    t('emergency.card.shareTitle'),
    ...entries.map(
      ({label, value}) =>
        `${label}: ${value || t('emergency.card.notFilledIn')}`,
    ),
    t('emergency.card.shareFooter', INDIA_NUMBERS),
  ].join('\n');
}
