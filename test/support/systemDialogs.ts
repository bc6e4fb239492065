import { act } from '@testing-library/react-native';
import { ActionSheetIOS, Alert } from 'react-native';

export function spyOnSystemDialogs(): void {
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockClear()
    .mockImplementation(() => undefined);
  jest
    .spyOn(Alert, 'alert')
    .mockClear()
    .mockImplementation(() => undefined);
}

function getOpenMenu() {
  const call = jest.mocked(ActionSheetIOS.showActionSheetWithOptions).mock.lastCall;
  if (!call) throw new Error('No action sheet is open');
  const [{ options, disabledButtonIndices = [] }, selectIndex] = call;
  return { options, enabledLabels: options.filter((_, index) => !disabledButtonIndices.includes(index)), selectIndex };
}

export function listEnabledMenuLabels(): string[] {
  return getOpenMenu().enabledLabels;
}

export async function chooseMenuItem(label: string): Promise<void> {
  const { options, enabledLabels, selectIndex } = getOpenMenu();
  if (!enabledLabels.includes(label))
    throw new Error(`label must be one of ${enabledLabels.join(', ')}; received "${label}"`);
  await act(async () => selectIndex(options.indexOf(label)));
}

export async function pressAlertButton(label: string): Promise<void> {
  const button = jest.mocked(Alert.alert).mock.lastCall?.[2]?.find(({ text }) => text === label);
  if (!button) throw new Error(`No open alert has a button with label "${label}"`);
  await act(async () => button.onPress?.());
}
