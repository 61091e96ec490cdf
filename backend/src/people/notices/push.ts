import type {PushNotification} from '../../adapters';
import type {OutboxHandler} from '../../platform/work/outbox';

export const pushOutboxHandler: OutboxHandler<{noticeId: string}> = {
  kind: 'push',
  async deliver({database, notifier}, {noticeId}) {
    const [notification] = await database.queryBatched<PushNotification>(
      `SELECT notice.user_id AS "userId", notice.id AS "noticeId", notice.target,
              notice.title ->> users.language AS title, notice.body ->> users.language AS body
       FROM visible_notices notice JOIN users ON users.id = notice.user_id
       WHERE notice.id = $1::uuid`,
      [noticeId],
    );
    if (notification) {
      await notifier.sendNotification(notification);
    }
  },
};
