import type { ReactNode } from 'react';
import { Dimensions, Text, type TextProps } from 'react-native';

type WebText = { render: (props: Omit<TextProps, 'style'> & { style?: unknown }, ref: unknown) => ReactNode };

/** react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so each is translated to CSS here. */
function applyTextScaleLimits(fontScale: number): void {
  const webText = Text as unknown as WebText;
  const renderText = webText.render;
  webText.render = (props, ref) => {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    const limitStyle = maxScale ? { textSizeAdjust: `${100 * Math.min(fontScale, maxScale)}%` } : null;
    return renderText({ ...props, style: [props.style, limitStyle] }, ref);
  };
}

/** Stands in for Dynamic Type: `?fontScale=1.9` in the URL. Chromium scales text only under mobile emulation. */
export function applyFontScaleParameter(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  if (fontScale === 1) return;
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  applyTextScaleLimits(fontScale);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}
