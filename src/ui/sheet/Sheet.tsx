import { useLayout } from '../useLayout';
import { BottomSheetFrame } from './BottomSheetFrame';
import { ModalLayer } from './ModalLayer';
import { PopoverFrame, type SheetFrameProps } from './PopoverFrame';

type SheetProps = SheetFrameProps & {
  /** Called on a tap outside, a swipe down and the screen reader's escape gesture. */
  onDismiss: () => void;
};

/** A popover beside `anchor` in a wide window, otherwise a bottom sheet. Render it last in a screen's root view. */
export function Sheet({ onDismiss, ...frameProps }: SheetProps) {
  const { isWide } = useLayout();
  return (
    <ModalLayer anchor={frameProps.anchor} onDismiss={onDismiss}>
      {isWide ? <PopoverFrame {...frameProps} /> : <BottomSheetFrame {...frameProps} onSwipeDown={onDismiss} />}
    </ModalLayer>
  );
}
