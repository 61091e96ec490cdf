import type {OrderLine, Quote} from '../contract/pharmacy';
import type {PrescribedMedicine} from '../contract/prescriptions';
import {FREQUENCY_NAMES} from './consultTexts';

/** The quantity is the prescribed course, from which the pharmacy works out the packs. */
export function toOrderLine(medicine: PrescribedMedicine): OrderLine {
  const frequency = FREQUENCY_NAMES[medicine.frequency].en.toLowerCase();
  return {
    name: `${medicine.genericName} ${medicine.strength}`,
    quantity: `${medicine.dose} ${frequency}, ${medicine.durationDays}-day course`,
  };
}

export function getQuoteTotal({
  items,
  deliveryFeePaise,
}: Pick<Quote, 'items' | 'deliveryFeePaise'>): number {
  return items.reduce(
    (sum, item) => sum + (item.pricePaise ?? 0),
    deliveryFeePaise,
  );
}

/** True if the quote cannot be paid for until a prescription is attached. */
export function needsPrescription({items}: Pick<Quote, 'items'>): boolean {
  return items.some(item => item.needsPrescription && item.pricePaise !== null);
}
