import type {Quote} from '@kushalam/domain/contract/pharmacy';
import {findCheapestQuote} from '../../utils/medicineOrders';

const LINE = {name: 'Calcium 500 mg', quantity: '30 tablets'};

function createQuote(
  id: string,
  pricesPaise: (number | null)[],
  state: Quote['state'] = 'sent',
): Quote {
  return {
    id,
    state,
    bookingId: 'order',
    pharmacyId: id,
    pharmacyName: id,
    items: pricesPaise.map(pricePaise => ({
      ...LINE,
      pricePaise,
      needsPrescription: false,
    })),
    deliveryFeePaise: 0,
    totalPaise: pricesPaise.reduce<number>(
      (sum, price) => sum + (price ?? 0),
      0,
    ),
    expiresAt: '2027-01-12T04:30:00Z',
  };
}

function findCheapestId(...quotes: Quote[]) {
  return findCheapestQuote({lines: [LINE, LINE], prescription: null, quotes})
    ?.id;
}

test('a quote that is cheap because it lacks a medicine is not the best price', () => {
  expect(
    findCheapestId(
      createQuote('partial', [100, null]),
      createQuote('dear', [300, 300]),
      createQuote('cheap', [200, 200]),
    ),
  ).toBe('cheap');
});

test('a quote whose only competitor has expired is not called the best price', () => {
  expect(
    findCheapestId(
      createQuote('open', [100, 100]),
      createQuote('old', [200, 200], 'expired'),
    ),
  ).toBeUndefined();
});

test('neither of two equal quotes is called the best price', () => {
  expect(
    findCheapestId(
      createQuote('first', [100, 200]),
      createQuote('second', [200, 100]),
    ),
  ).toBeUndefined();
});
