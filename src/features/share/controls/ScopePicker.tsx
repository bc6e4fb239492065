import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayRoute, VoyageRoute } from '../../../domain/voyage';
import { useStoredSelectedDayId } from '../../../store/hooks';
import { DayBadge } from '../../../ui/DayBadge';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { isDayShareable, VOYAGE_SCOPE, type UpdateDraft } from '../useCardEditor';
import { OptionRow } from './OptionRow';
import { SelectionRing } from './SelectionRing';

type ScopePickerProps = {
  voyageId: string;
  route: VoyageRoute;
  selectedDay: DayRoute | undefined;
  updateDraft: UpdateDraft;
};

const SEGMENTS = [
  { value: 'voyage', label: 'Whole voyage' },
  { value: 'day', label: 'One day' },
];

export const ScopePicker = memo(function ScopePicker({ voyageId, route, selectedDay, updateDraft }: ScopePickerProps) {
  const plannerDayId = useStoredSelectedDayId(voyageId);
  const days = route.days.filter(isDayShareable);
  const suggestedDay = selectedDay ?? days.find(({ day }) => day.id === plannerDayId) ?? days[0];
  return (
    <View style={styles.picker}>
      <SegmentedControl
        accessibilityLabel="Show"
        segments={SEGMENTS}
        value={selectedDay ? 'day' : 'voyage'}
        onChange={(value) =>
          updateDraft({ scope: value === 'day' && suggestedDay ? suggestedDay.day.id : VOYAGE_SCOPE })
        }
      />
      {selectedDay && (
        <OptionRow accessibilityLabel="Day">
          {days.map(({ day, dayNumber, isLayDay }) => (
            <Touchable
              key={day.id}
              accessibilityRole="radio"
              accessibilityLabel={`Day ${dayNumber}`}
              aria-checked={day === selectedDay.day}
              onPress={() => updateDraft({ scope: day.id })}
            >
              <SelectionRing isSelected={day === selectedDay.day}>
                <View style={styles.day}>
                  <DayBadge dayNumber={dayNumber} width={28} isHollow={isLayDay} />
                </View>
              </SelectionRing>
            </Touchable>
          ))}
        </OptionRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  day: { width: 39, height: 36, alignItems: 'center', justifyContent: 'center' },
});
