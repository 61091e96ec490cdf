import {chatRequests, chatRoutes} from '@kushalam/domain/contract/chat';
import type {Context} from '../../platform/context';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {createSocketHandler} from '../../platform/live/socketHandler';
import {countUnreadMessages} from './countUnreadMessages';
import {downloadAttachment} from './downloadAttachment';
import {getThread} from './getThread';
import {listMessages} from './listMessages';
import {listThreads} from './listThreads';
import {markThreadRead} from './markThreadRead';
import {unreadMessagesSweep} from './notifyUnread';
import {sendMessage} from './sendMessage';

export function createChatFeature(context: Context): Feature {
  return {
    endpoints: [
      createEndpoint(context, chatRoutes.listThreads, listThreads),
      createEndpoint(context, chatRoutes.getThread, getThread),
      createEndpoint(context, chatRoutes.listMessages, listMessages),
      createEndpoint(context, chatRoutes.markThreadRead, markThreadRead),
      createEndpoint(
        context,
        chatRoutes.countUnreadMessages,
        countUnreadMessages,
      ),
      createEndpoint(
        context,
        chatRoutes.downloadAttachment,
        downloadAttachment,
      ),
    ],
    socketHandlers: [
      createSocketHandler(context, chatRequests.sendMessage, sendMessage),
    ],
    sweeps: [unreadMessagesSweep],
  };
}
