import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { COASTLINE_CREDIT, DISCLAIMER } from '../../domain/disclaimer';
import type { DayRoute } from '../../domain/voyage';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { ItineraryDayRow } from './ItineraryDayRow';
import { ItineraryHeader } from './ItineraryHeader';
import type { ItineraryPreview } from './itineraryPreview';

type ItineraryDescriptionProps = {
  preview: ItineraryPreview;
  selectedDay?: DayRoute;
  onDayPress?: (dayRoute: DayRoute) => void;
};

export function ItineraryDescription({ preview, selectedDay, onDayPress }: ItineraryDescriptionProps) {
  return (
    <>
      <ItineraryHeader preview={preview} />
      {preview.days.map(({ day, dayRoute }) => (
        <Fragment key={day.index}>
          <ItineraryDayRow
            day={day}
            distanceNm={dayRoute.distanceNm}
            isSelected={dayRoute === selectedDay}
            onPress={onDayPress && (() => onDayPress(dayRoute))}
          />
          <Divider />
        </Fragment>
      ))}
      <View style={styles.footer}>
        <Text variant="note" color="textSecondary">
          {preview.itinerary.seasonNote}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${DISCLAIMER.text} Coastline ${COASTLINE_CREDIT}.`}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingTop: spacing.md } });
