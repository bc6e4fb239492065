import { ActionSheetIOS, Alert, findNodeHandle } from 'react-native';
import type { Dialogs, MenuItem } from '../services/Services';

function findIndices(items: MenuItem[], flag: 'isDestructive' | 'isDisabled'): number[] {
  return items.flatMap((item, index) => (item[flag] ? [index] : []));
}

export const dialogs: Dialogs = {
  showMenu({ title, items, anchor }) {
    const options = {
      title,
      options: [...items.map((item) => item.label), 'Cancel'],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: findIndices(items, 'isDestructive'),
      disabledButtonIndices: findIndices(items, 'isDisabled'),
      anchor: findNodeHandle(anchor) ?? undefined,
    };
    ActionSheetIOS.showActionSheetWithOptions(options, (index) => items[index]?.onSelect());
  },
  confirmAction: ({ title, message, confirmLabel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ]);
    }),
};
