import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ChartThumbnail } from '../../../chart/thumbnail/ChartThumbnail';
import { pickCoordinate } from '../../../domain/geo';
import type { VoyageRoute } from '../../../domain/voyage';
import { CARD_THEMES, type CardTheme } from '../../../render/card/cardThemes';
import type { ThumbnailSubject } from '../../../render/renderThumbnail';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { UpdateDraft } from '../useCardEditor';
import { OptionRow } from './OptionRow';
import { SelectionRing } from './SelectionRing';

type ThemePickerProps = { route: VoyageRoute; selectedTheme: CardTheme; updateDraft: UpdateDraft };

const MIN_OPTION_WIDTH = 72;

/** A swatch shows the voyage's first leg in the colours of `theme`. */
function buildSwatch({ legs, stops }: VoyageRoute, { routeColor: color, casingColor }: CardTheme): ThumbnailSubject {
  const firstLegs = legs.slice(0, 1);
  const lines = firstLegs.map(({ path }) => ({ path, color, width: 1.8 }));
  const pins = stops
    .slice(0, 2)
    .map(({ waypoint }) => ({ coordinate: pickCoordinate(waypoint), color, symbolColor: casingColor }));
  return {
    coordinates: firstLegs.flatMap((leg) => leg.path),
    paddingRatio: 0.22,
    overlay: { lines, pins, casingColor, pinRadius: 0, dotRadius: 2.6, cornerRadius: 4 },
  };
}

export const ThemePicker = memo(function ThemePicker({ route, selectedTheme, updateDraft }: ThemePickerProps) {
  const { fontScale } = useWindowDimensions();
  const options = useMemo(() => CARD_THEMES.map((theme) => ({ theme, swatch: buildSwatch(route, theme) })), [route]);
  return (
    <OptionRow accessibilityLabel="Theme">
      {options.map(({ theme, swatch }) => {
        const isSelected = theme === selectedTheme;
        return (
          <Touchable
            key={theme.id}
            accessibilityRole="radio"
            accessibilityLabel={theme.name}
            aria-checked={isSelected}
            onPress={() => updateDraft({ themeId: theme.id })}
            style={[styles.option, { width: MIN_OPTION_WIDTH * fontScale }]}
          >
            <SelectionRing isSelected={isSelected}>
              <ChartThumbnail subject={swatch} theme={theme.chart} style={styles.swatch} />
            </SelectionRing>
            <Text
              variant={isSelected ? 'footnoteStrong' : 'footnote'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              style={styles.name}
            >
              {theme.name}
            </Text>
          </Touchable>
        );
      })}
    </OptionRow>
  );
});

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: spacing.xxs },
  swatch: { height: 58, borderRadius: radii.thumbnail, borderCurve: 'continuous' },
  name: { textAlign: 'center' },
});
