import {accountRoutes} from '@kushalam/domain/contract/account';
import {noticeRoutes} from '@kushalam/domain/contract/notices';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {listNotices} from './listNotices';
import {markAllNoticesRead, markNoticeRead} from './markNoticesRead';
import {getNoticePreferences, saveNoticePreferences} from './noticePreferences';
import {pushOutboxHandler} from './push';
import {smsOutboxHandler} from './sms';

export function createNoticeFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, noticeRoutes.listNotices, listNotices),
      createEndpoint(context, noticeRoutes.markNoticeRead, markNoticeRead),
      createEndpoint(
        context,
        noticeRoutes.markAllNoticesRead,
        markAllNoticesRead,
      ),
      createEndpoint(
        context,
        accountRoutes.getNoticePreferences,
        getNoticePreferences,
      ),
      createEndpoint(
        context,
        accountRoutes.saveNoticePreferences,
        saveNoticePreferences,
      ),
    ],
    outboxHandlers: [smsOutboxHandler, pushOutboxHandler],
  };
}
