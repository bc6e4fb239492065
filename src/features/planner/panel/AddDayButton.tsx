import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useCommands } from '../editing/CommandsProvider';

const MIN_LABELLED_WINDOW_WIDTH = 375;

export const AddDayButton = memo(function AddDayButton({ isCompact = false }: { isCompact?: boolean }) {
  const { addDay } = useCommands();
  const { width } = useWindowDimensions();
  if (isCompact || width < MIN_LABELLED_WINDOW_WIDTH)
    return <IconButton icon={Plus} accessibilityLabel="Add day" onPress={addDay} />;
  return <Button icon={Plus} label="Add day" onPress={addDay} />;
});
