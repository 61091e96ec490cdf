import type {Language} from '@kushalam/domain/language';
import type {Transaction} from '../../platform/database';

export async function setUserLanguage(
  transaction: Transaction,
  userId: string,
  language: Language,
): Promise<void> {
  await transaction.query('UPDATE users SET language = $2 WHERE id = $1', [
    userId,
    language,
  ]);
  await transaction.query(
    'UPDATE patients SET language = $2 WHERE user_id = $1',
    [userId, language],
  );
}
