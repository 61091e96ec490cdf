import {
  getStepDetailText,
  getStepTitle,
} from '@kushalam/domain/bookings/describeStep';
import {getJourney} from '@kushalam/domain/bookings/journeys';
import type {BookingEvent} from '@kushalam/domain/bookings/timeline';
import {createRequiredTextSchema} from '@kushalam/domain/contract/fields';
import {formatRupees} from '@kushalam/domain/money';
import {normalizeDigits} from '@kushalam/domain/text';
import {InvalidArgumentError, type Command} from 'commander';
import {z} from 'zod';
import {grantRefund} from '../bookings/checkout/grantRefund';
import type {BookingHooks, BookingTransaction} from '../bookings/journey/hooks';
import {lockBooking} from '../bookings/journey/lockBooking';
import {
  EVENTS_COLUMN,
  type StoredBooking,
} from '../bookings/journey/storedBooking';
import {toTracking} from '../bookings/journey/trackingView';
import {reassignJob} from '../bookings/visits/reassignJob';
import {withdrawReportAsOperations} from '../care/labs/reports/withdrawReport';
import type {Transaction} from '../platform/database';
import {parseFields} from '../platform/http/parseInput';
import {
  formatIndiaTime,
  listAttentionItems,
  printAttentionItems,
} from './attention';
import {parseRupeeArgument} from './parseRupeeArgument';
import {requireProvider} from './providerCommands';
import type {RunTransaction} from './runTransaction';

const REASON_OPTION = [
  '--reason <text>',
  "shown on the family's timeline",
] as const;
const reasonOptionSchema = z.object({reason: createRequiredTextSchema(200)});

type BookingHistory = StoredBooking & {events: BookingEvent[]};

async function findBookingId(
  transaction: Transaction,
  input: string,
): Promise<string> {
  const characters = normalizeDigits(input).toUpperCase().replace(/[\s-]/g, '');
  const reference = `${characters.slice(0, 4)}-${characters.slice(4)}`;
  const booking = await transaction.queryOptional<{id: string}>(
    'SELECT id FROM bookings WHERE reference = $1 OR id = $2',
    [reference, z.uuid().safeParse(input).data],
  );
  if (!booking) {
    throw new InvalidArgumentError(
      `No booking has the reference "${input}". It looks like K7M4-92QD.`,
    );
  }
  return booking.id;
}

async function readHistory(
  transaction: BookingTransaction,
  bookingId: string,
): Promise<BookingHistory> {
  const booking = await lockBooking(transaction, bookingId);
  const {events} = await transaction.queryOne<{events: BookingEvent[]}>(
    `SELECT ${EVENTS_COLUMN} FROM bookings WHERE id = $1`,
    [bookingId],
  );
  return {...booking, events};
}

function printHistory(booking: BookingHistory): void {
  const journey = getJourney(booking.type);
  const {title, nextStep} = toTracking(booking);
  console.log(
    `${booking.reference}  ${title.en} for ${booking.patientName}  (${booking.status})`,
  );
  console.log(`Call back: ${booking.callbackPhone}`);
  console.log(
    `Price: ${formatRupees(booking.amountPaise)}, kept: ${formatRupees(booking.retainedPaise)}`,
  );
  if (nextStep) {
    const overdueMark = nextStep.isOverdue ? ', overdue' : '';
    console.log(
      `Next: ${nextStep.title.en} ${formatIndiaTime(nextStep.dueAt)} (${nextStep.owner}${overdueMark})`,
    );
  }
  for (const {step, detail, party, actorName, occurredAt} of booking.events) {
    const stepTitle = getStepTitle(journey, step, detail).en;
    const detailText = getStepDetailText(journey, booking.items, detail);
    const line = `${formatIndiaTime(occurredAt)}  ${stepTitle} [${actorName ?? party}]`;
    console.log(detailText ? `${line} ${detailText.en}` : line);
  }
}

export function addBookingCommands(
  program: Command,
  runTransaction: RunTransaction,
  bookingHooks: BookingHooks,
): void {
  /** Applies `change`, if any, and prints the booking's history. */
  async function runBookingCommand(
    reference: string,
    change?: (
      transaction: BookingTransaction,
      bookingId: string,
    ) => Promise<void>,
  ): Promise<void> {
    const history = await runTransaction(async plainTransaction => {
      const transaction = {...plainTransaction, bookingHooks};
      const bookingId = await findBookingId(transaction, reference);
      await change?.(transaction, bookingId);
      return readHistory(transaction, bookingId);
    });
    printHistory(history);
  }

  program
    .command('attention')
    .description(
      'list overdue bookings, failing refunds, unacknowledged critical results and providers to verify',
    )
    .action(async () =>
      printAttentionItems(await runTransaction(listAttentionItems)),
    );

  const group = program
    .command('booking')
    .description(
      'show, reassign and refund bookings, and withdraw their reports',
    );

  group
    .command('history <reference>')
    .alias('show')
    .description('print every step of a booking, in India time')
    .action((reference: string) => runBookingCommand(reference));

  group
    .command('reassign <reference>')
    .description(
      'take an unstarted visit from its provider and offer it to others',
    )
    .requiredOption(...REASON_OPTION)
    .option('--to <phone>', 'give it to this provider, who has agreed to it')
    .action((reference: string, options: {to?: string}) => {
      const {reason} = parseFields(reasonOptionSchema, options);
      return runBookingCommand(reference, async (transaction, bookingId) => {
        const provider = options.to
          ? await requireProvider(transaction, options.to)
          : undefined;
        await reassignJob(transaction, bookingId, {
          reason,
          providerId: provider?.id,
        });
      });
    });

  group
    .command('withdraw-report <reference>')
    .description("withdraw a wrong lab report on the lab's behalf")
    .requiredOption(...REASON_OPTION)
    .action((reference: string, options: unknown) => {
      const {reason} = parseFields(reasonOptionSchema, options);
      return runBookingCommand(reference, (transaction, bookingId) =>
        withdrawReportAsOperations(transaction, bookingId, reason),
      );
    });

  group
    .command('refund <reference>')
    .description(
      'close an unfinished booking and refund what was not delivered, or refund the rest of a finished one',
    )
    .requiredOption(...REASON_OPTION)
    .option(
      '--amount <rupees>',
      'refund only this, and let the booking go on',
      parseRupeeArgument,
    )
    .action((reference: string, options: {amount?: number}) => {
      const {reason} = parseFields(reasonOptionSchema, options);
      return runBookingCommand(reference, (transaction, bookingId) =>
        grantRefund(transaction, bookingId, {
          reason,
          amountPaise: options.amount,
        }),
      );
    });
}
