import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { IPAD_WINDOW, IPHONE_WINDOW, pressButton } from './support/launchApp';
import { launchLoop } from './support/launchLoop';

const KEYBOARD_HEIGHT = 340;

/** Opens the note sheet, shows the keyboard, and returns the sheet's style. */
async function openSheetWithKeyboard(window) {
  await launchLoop({ window });
  await pressButton('Add a note');
  const endCoordinates = {
    screenX: 0,
    screenY: window.height - KEYBOARD_HEIGHT,
    width: window.width,
    height: KEYBOARD_HEIGHT,
  };
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
  return StyleSheet.flatten(screen.getByTestId('sheet').props.style);
}

it("lifts a bottom sheet's content above the keyboard", async () => {
  expect((await openSheetWithKeyboard(IPHONE_WINDOW)).paddingBottom).toBe(KEYBOARD_HEIGHT);
});

it('limits a popover to the height above the keyboard', async () => {
  expect((await openSheetWithKeyboard(IPAD_WINDOW)).maxHeight).toBeLessThanOrEqual(
    IPAD_WINDOW.height - KEYBOARD_HEIGHT,
  );
});
