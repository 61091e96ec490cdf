import type {Sweep} from '../../../platform/work/sweep';
import {addRecipients} from './addRecipients';
import {
  announceAlert,
  askProviderToCall,
  notifyFamilyOfAlert,
} from './announceAlert';
import {criticalRepeatNotice} from './messages';

/** Acknowledging or withdrawing an alert clears `repeat_at`. */
export const criticalRepeatSweep: Sweep = {
  table: 'critical_results',
  dueColumn: 'repeat_at',
  async processRow(transaction, alertId) {
    await transaction.query(
      `UPDATE critical_results SET repeat_at = NULL, escalated_at = coalesce(escalated_at, $2)
       WHERE id = $1`,
      [alertId, transaction.now],
    );
    const alert = await announceAlert(transaction, alertId);
    await addRecipients(transaction, alert);
    await notifyFamilyOfAlert(transaction, alert, criticalRepeatNotice);
    if (alert.isOpen) {
      await askProviderToCall(transaction, alert);
    }
  },
};
