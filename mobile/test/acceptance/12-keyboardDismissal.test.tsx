import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createMessage } from '../../../backend/test/support/chatFactories.ts';
import { createChat, openChat } from '../support/chatDriver.ts';
import { setUpBackend } from '../support/testBackend.ts';

const backend = setUpBackend();
const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

function dragVertically(element, distance) {
  dismissKeyboard.mockClear();
  fireEvent(element, 'touchStart', { nativeEvent: { changedTouches: [{ pageY: 300 }] } });
  fireEvent(element, 'touchMove', { nativeEvent: { changedTouches: [{ pageY: 300 + distance }] } });
}

it('acceptance check 12: dragging down on the message list closes the keyboard', async () => {
  const chat = await createChat(backend);
  await createMessage(backend, chat.walk, chat.host, 'Left at the bridge');
  await openChat(backend, chat);

  dragVertically(await screen.findByText('Left at the bridge'), 40);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('acceptance check 12: dragging down in an empty chat closes the keyboard', async () => {
  await openChat(backend, await createChat(backend));

  dragVertically(await screen.findByText('Say hello'), 40);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('acceptance check 12: the small movement of a tap keeps the keyboard open', async () => {
  await openChat(backend, await createChat(backend));

  dragVertically(await screen.findByText('Say hello'), 3);

  expect(dismissKeyboard).not.toHaveBeenCalled();
});
