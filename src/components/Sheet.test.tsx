import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from './Sheet';

jest.useFakeTimers();

test('a sheet rises above the keyboard, though its window keeps its size', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet visible title="Review payment" closeLabel="Close" onClose={jest.fn()}>
        {null}
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  const sheet = screen.getByTestId('sheet');
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  await act(async () =>
    fireEvent(sheet, 'layout', { nativeEvent: { layout }, persist: jest.fn() }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 },
    }),
  );
  expect(sheet).toHaveStyle({ paddingBottom: 300 });
});
