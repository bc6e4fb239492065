import { Button, type ButtonProps } from './Button';
import type { IconGlyph } from './Icon';
import { IconButton } from './IconButton';
import { sizes } from './theme';
import { useLayout } from './useLayout';

type HeaderButtonProps = Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress' | 'variant' | 'isDisabled'> & {
  icon: IconGlyph;
};

/** A button of a screen's navigation bar. It shows its label only where there is room. */
export function HeaderButton({ label, accessibilityLabel = label, variant = 'raised', ...props }: HeaderButtonProps) {
  const { isWide, isTextVeryLarge } = useLayout();
  if (isWide && !isTextVeryLarge)
    return <Button label={label} accessibilityLabel={accessibilityLabel} variant={variant} {...props} />;
  return (
    <IconButton accessibilityLabel={accessibilityLabel} variant={variant} diameter={sizes.minTouchTarget} {...props} />
  );
}
