import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../support/renderApp';
import {createChatMessage, openThread} from './openThread';

function listLines() {
  return screen.getAllByText(/^Line/).map(line => line.children.join(''));
}

test('a daughter whose message got no answer keeps it, and sends it again under the same id', async () => {
  const {api} = await openThread('Chat');
  const {emitWithAck} = api.socket;
  emitWithAck
    .mockRejectedValueOnce(new Error('timed out'))
    .mockResolvedValueOnce({data: createChatMessage(1)});
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');

  await pressControl('button', 'Send');
  expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  await pressControl('button', 'Send');

  expect(emitWithAck.mock.calls[1]).toEqual(emitWithAck.mock.calls[0]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a daughter who missed several pages of messages gets all of them on reconnecting', async () => {
  const messages = [createChatMessage(1)];
  const {api} = await openThread('Chat', messages);
  await screen.findByText('Line 1');

  messages.push(...[2, 3, 4].map(createChatMessage));
  act(() => api.socket.setConnected(true));

  await screen.findByText('Line 4');
  expect(listLines()).toEqual(['Line 4', 'Line 3', 'Line 2', 'Line 1']);
});

test('a daughter loads the earlier messages of a long thread', async () => {
  await openThread('Chat', [1, 2, 3].map(createChatMessage));

  await pressControl('button', 'Show earlier messages');

  expect(listLines()).toEqual(['Line 3', 'Line 2', 'Line 1']);
});
