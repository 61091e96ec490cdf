import {
  chatRoutes,
  type ChatMessage,
  type Thread,
} from '@kushalam/domain/contract/chat';
import {act} from '@testing-library/react-native';
import {navigationRef} from '../../navigation/navigationRef';
import {ASHA, FATHER} from '../support/people';
import {flushUpdates, renderApp} from '../support/renderApp';
import {START_TIME} from '../support/testDevice';
import {createTestPhone} from '../support/testPhone';

const THREAD: Thread = {
  id: 'booking-1',
  bookingId: 'booking-1',
  memberId: FATHER.id,
  title: {en: 'Consultation', hi: 'परामर्श', te: 'సంప్రదింపు'},
  patientName: FATHER.name,
  providerName: 'Dr. Meera Iyer',
  unreadCount: 0,
  participantIds: [ASHA.id, 'doctor-1'],
  participantNames: ['Asha', 'Dr. Meera Iyer'],
};

export function createChatMessage(sequence: number): ChatMessage {
  return {
    id: `message-${sequence}`,
    threadId: THREAD.id,
    sequence,
    senderId: 'doctor-1',
    senderName: THREAD.providerName,
    text: `Line ${sequence}`,
    attachment: null,
    attachmentUrl: null,
    sentAt: START_TIME,
  };
}

/** Opens a screen of a thread whose `messages` are served in pages of two. */
export async function openThread(
  routeName: 'Chat' | 'CallRoom',
  messages: ChatMessage[] = [],
  {isSocketConnected = true} = {},
) {
  const {device, api} = await createTestPhone();
  api.handleRoute(chatRoutes.getThread, () => THREAD);
  api.handleRoute(chatRoutes.markThreadRead, () => undefined);
  api.handleRoute(
    chatRoutes.listMessages,
    ({params: {after, before = Infinity}}) => {
      const matching = messages.filter(
        ({sequence}) => sequence > (after ?? 0) && sequence < before,
      );
      return {
        items: after === undefined ? matching.slice(-2) : matching.slice(0, 2),
        hasMore: matching.length > 2,
      };
    },
  );
  api.socket.setConnected(isSocketConnected);
  await renderApp(device);
  act(() => navigationRef.navigate(routeName, {bookingId: THREAD.id}));
  await flushUpdates();
  return {device, api};
}
