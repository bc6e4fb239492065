import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { REGIONS, type Region } from '../../../catalog';
import type { Stop } from '../../../domain/voyage';
import { Card } from '../../../ui/Card';
import { CompassRose } from '../../../ui/compassRose/CompassRose';
import { Divider } from '../../../ui/Divider';
import { FieldError } from '../../../ui/FieldError';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing, useTheme } from '../../../ui/theme';
import { usePlanValue } from '../state/usePlan';
import { DestinationRow, RegionRow, type DestinationActions } from './ResultRows';
import { listNearbyDestinations, type SearchOutcome } from './runSearch';

type SearchResultsProps = DestinationActions & {
  query: string;
  outcome: SearchOutcome;
  onShowRegion: (region: Region) => void;
};

function ResultGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  if (Children.count(children) === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {Children.map(children, (row, index) => (
          <Fragment>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

function NearbyDestinations({ stop, ...actions }: DestinationActions & { stop: Stop }) {
  return (
    <ResultGroup title={`Near ${stop.displayName}`}>
      {listNearbyDestinations(stop.waypoint).map((destination, index) => (
        <DestinationRow key={index} destination={destination} query="" {...actions} />
      ))}
    </ResultGroup>
  );
}

function NoMatchMessage({ query }: { query: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.noMatch}>
      <CompassRose radius={52} color={colors.iconTertiary} />
      <Text accessibilityRole="header" variant="title3" style={styles.centeredText}>
        No places match “{query.trim()}”
      </Text>
      <Text variant="footnote" color="textSecondary" style={styles.centeredText}>
        Search covers the {REGIONS.length} cruising grounds.{'\n'}Anywhere else, move the chart and tap.
      </Text>
    </View>
  );
}

export function SearchResults({ query, outcome, onShowRegion, ...actions }: SearchResultsProps) {
  const lastStop = usePlanValue(({ selectedDay }) => selectedDay.stops.at(-1));
  const renderRegions = (regions: readonly Region[]) =>
    actions.purposeKind === 'add' && (
      <ResultGroup title="Cruising grounds">
        {regions.map((region) => (
          <RegionRow key={region.id} region={region} query={query} onShow={onShowRegion} />
        ))}
      </ResultGroup>
    );

  switch (outcome.kind) {
    case 'emptyQuery':
      return (
        <>
          <Text variant="footnote" color="textSecondary" style={styles.hint}>
            Search for an anchorage, harbour or island, or type a position such as 43 30.5 N 16 26.1 E.
          </Text>
          {lastStop && actions.purposeKind === 'add' ? (
            <NearbyDestinations stop={lastStop} {...actions} />
          ) : (
            renderRegions(REGIONS)
          )}
        </>
      );
    case 'noMatch':
      return <NoMatchMessage query={query} />;
    case 'incompletePosition':
      return (
        <Text variant="footnote" color="textSecondary" style={styles.hint}>
          {outcome.message}
        </Text>
      );
    case 'invalidPosition':
      return <FieldError message={outcome.message} />;
    case 'position':
      return (
        <ResultGroup title="Typed position">
          <DestinationRow destination={outcome.destination} query="" {...actions} />
        </ResultGroup>
      );
    case 'matches':
      // Index keys let each keystroke reuse the mounted rows.
      return (
        <>
          {outcome.groups.map(({ regionName, destinations }, groupIndex) => (
            <ResultGroup key={groupIndex} title={regionName}>
              {destinations.map((destination, index) => (
                <DestinationRow key={index} destination={destination} query={query} {...actions} />
              ))}
            </ResultGroup>
          ))}
          {renderRegions(outcome.regions)}
        </>
      );
  }
}

const styles = StyleSheet.create({
  divider: { marginLeft: 64 },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  noMatch: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  centeredText: { textAlign: 'center' },
});
