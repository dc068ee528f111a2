import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { openTab, pressButton } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

it('scrolls to its field and buttons when the keyboard opens', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('Erase all data');
  await screen.findByLabelText('Type ERASE to confirm');
  const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd');

  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
