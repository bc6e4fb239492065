import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { GpxRoute } from '../../../domain/gpx';
import { MAX_DAY_COUNT } from '../../../domain/voyage';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { Notice, type NoticeText } from '../Notice';
import { RouteRow } from './RouteRow';

type RouteChecklistProps = {
  fileName: string;
  routes: GpxRoute[];
  /** A subset of `routes`, in the same order. */
  chosenRoutes: GpxRoute[];
  onChange: (chosenRoutes: GpxRoute[]) => void;
  /** Scrolls with the list, above it. */
  header: ReactNode;
  notices: NoticeText[];
};

export function RouteChecklist({ fileName, routes, chosenRoutes, onChange, header, notices }: RouteChecklistProps) {
  const isChosen = (route: GpxRoute) => chosenRoutes.includes(route);
  const toggleRoute = (toggledRoute: GpxRoute) =>
    onChange(routes.filter((route) => (route === toggledRoute ? !isChosen(route) : isChosen(route))));
  return (
    <FlatList
      data={routes}
      renderItem={({ item: route, index }) => (
        <RouteRow
          route={route}
          dayNumber={isChosen(route) ? chosenRoutes.indexOf(route) + 1 : null}
          isDisabled={!isChosen(route) && chosenRoutes.length === MAX_DAY_COUNT}
          isFirst={index === 0}
          isLast={index === routes.length - 1}
          onToggle={() => toggleRoute(route)}
        />
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.heading}>
            <SectionHeader title="Choose routes" />
            <Text
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.fileName}
            >
              {fileName}
            </Text>
          </View>
        </>
      }
      ListFooterComponent={
        <>
          {notices.map((notice) => (
            <Notice key={notice.title} {...notice} />
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  fileName: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
