import CallRoomScreen from '../screens/calls/CallRoomScreen';
import ChatScreen from '../screens/chat/ChatScreen';
import ChatsScreen from '../screens/chat/ChatsScreen';
import type {AreaScreens, ScreenTable} from './routes';

declare module './routes' {
  interface StackParams {
    Chats: undefined;
    Chat: {bookingId: string};
    CallRoom: {bookingId: string};
  }
}

const screens: ScreenTable = {
  Chats: () => ChatsScreen,
  Chat: () => ChatScreen,
  CallRoom: () => CallRoomScreen,
};

export const chatScreens: AreaScreens = {family: screens, provider: screens};
