import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/Screen';
import { sizes } from '../../ui/theme';

export function CloseButton() {
  return (
    <IconButton
      icon={X}
      accessibilityLabel="Close"
      variant="raised"
      diameter={sizes.minTouchTarget}
      onPress={navigateBack}
    />
  );
}
