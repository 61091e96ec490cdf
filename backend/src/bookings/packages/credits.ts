import {
  findUsableCredit,
  isCoveredBy,
  type CreditUse,
} from '@kushalam/domain/care/credits';
import type {Package, PackageCredit} from '@kushalam/domain/contract/packages';
import {addDays, toIndiaDate, type PlainDate} from '@kushalam/domain/time';
import {acquireAdvisoryLock} from '../../platform/advisoryLock';
import type {Queryable, Transaction} from '../../platform/database';
import {publishEvent} from '../../platform/live/publishEvent';
import {ProblemError} from '../../platform/problemError';

const RESTORED_CREDIT_DAYS = 7;

export function listCredits(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<PackageCredit[]> {
  return database.query(
    `SELECT credit.id, user_id AS "userId", package_id AS "packageId", name, type, item_id AS "itemId",
            item_name AS "itemName", credits, remaining, expires_on AS "expiresAt",
            expires_on < $2 AS "isExpired", payments.receipt_record_id AS "receiptRecordId"
     FROM package_credits credit
     JOIN payments ON payments.package_credit_id = coalesce(credit.purchase_id, credit.id)
     WHERE user_id = $1 AND expires_on IS NOT NULL
     ORDER BY remaining = 0 OR expires_on < $2, expires_on, payments.receipt_number`,
    [userId, toIndiaDate(now)],
  );
}

export function publishCreditChange(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  return publishEvent(transaction, 'credits.changed', {}, {userIds: [userId]});
}

/** Serializes an account's purchases and uses of credits. */
export async function lockCredits(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await acquireAdvisoryLock(transaction, `credits:${userId}`);
}

/** Returns the id of an unpaid copy of the package. */
export async function insertPurchase(
  transaction: Transaction,
  userId: string,
  {id, name, type, itemId, itemName, credits, validDays}: Package,
): Promise<string> {
  const purchase = await transaction.queryOne<{id: string}>(
    `INSERT INTO package_credits (user_id, package_id, name, type, item_id, item_name, credits, valid_days)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [userId, id, name, type, itemId, itemName, credits, validDays],
  );
  return purchase.id;
}

export async function grantCredits(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE package_credits SET remaining = credits, expires_on = $2::date + valid_days
     WHERE id = (SELECT package_credit_id FROM payments WHERE payments.id = $1)`,
    [paymentId, toIndiaDate(transaction.now)],
  );
}

/** Spends the user's soonest-expiring credit that covers the booking, and returns its id. */
export async function spendCredit(
  transaction: Transaction,
  userId: string,
  use: CreditUse,
): Promise<string> {
  await lockCredits(transaction, userId);
  const credits = (
    await listCredits(transaction, userId, transaction.now)
  ).filter(credit => isCoveredBy(use, credit));
  if (credits.length === 0) {
    throw new ProblemError('credit_not_applicable');
  }
  const credit = findUsableCredit(credits, use);
  if (!credit) {
    throw new ProblemError(
      credits.every(({isExpired}) => isExpired)
        ? 'credit_expired'
        : 'credit_spent',
    );
  }
  await transaction.query(
    'UPDATE package_credits SET remaining = remaining - 1 WHERE id = $1',
    [credit.id],
  );
  await publishCreditChange(transaction, userId);
  return credit.id;
}

/** Moves one spent credit to a row of its own, where it is usable until `expiresOn`. */
async function splitOffCredit(
  transaction: Transaction,
  creditId: string,
  expiresOn: PlainDate,
): Promise<void> {
  await transaction.query(
    `WITH source AS (UPDATE package_credits SET credits = credits - 1 WHERE id = $1 RETURNING *)
     INSERT INTO package_credits (user_id, package_id, name, type, item_id, item_name, valid_days,
                                  purchase_id, credits, remaining, expires_on)
     SELECT user_id, package_id, name, type, item_id, item_name, valid_days,
            coalesce(purchase_id, id), 1, 1, $2
     FROM source`,
    [creditId, expiresOn],
  );
}

/** Returns one credit, usable for at least `RESTORED_CREDIT_DAYS`. The unspent ones keep their expiry. */
export async function restoreCredit(
  transaction: Transaction,
  creditId: string,
): Promise<{userId: string}> {
  const minExpiresOn = addDays(
    toIndiaDate(transaction.now),
    RESTORED_CREDIT_DAYS,
  );
  const {userId, needsOwnExpiry} = await transaction.queryOne<{
    userId: string;
    needsOwnExpiry: boolean;
  }>(
    `SELECT user_id AS "userId", remaining > 0 AND expires_on < $2 AS "needsOwnExpiry"
     FROM package_credits WHERE id = $1 FOR NO KEY UPDATE`,
    [creditId, minExpiresOn],
  );
  if (needsOwnExpiry) {
    await splitOffCredit(transaction, creditId, minExpiresOn);
  } else {
    await transaction.query(
      'UPDATE package_credits SET remaining = remaining + 1, expires_on = greatest(expires_on, $2) WHERE id = $1',
      [creditId, minExpiresOn],
    );
  }
  await publishCreditChange(transaction, userId);
  return {userId};
}
