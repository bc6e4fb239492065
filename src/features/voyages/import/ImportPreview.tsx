import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RouteThumbnail } from '../../../chart/thumbnail/RouteThumbnail';
import { formatCount } from '../../../domain/format';
import { listDefaultRoutes, planImport, type GpxDocument } from '../../../domain/gpx';
import { buildRoute } from '../../../domain/voyage';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../store/hooks';
import { openNewVoyage } from '../../../store/voyageList';
import { Button } from '../../../ui/Button';
import { Text } from '../../../ui/Text';
import { createStyles, radii, spacing } from '../../../ui/theme';
import { useShowToast } from '../../../ui/toast/ToastProvider';
import { useLayout } from '../../../ui/useLayout';
import { listImportNotices } from './importMessages';
import { RouteChecklist } from './RouteChecklist';

const SIDE_CHECKLIST_WIDTH = 420;
const STACKED_CHART_ASPECT_RATIO = 1.8;

export function ImportPreview({ gpxDocument, fileName }: { gpxDocument: GpxDocument; fileName: string }) {
  const styles = useStyles();
  const store = useAppStore();
  const { playHaptic } = useServices();
  const showToast = useShowToast();
  const { isTextLarge } = useLayout();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const safeArea = useSafeAreaInsets();
  const [chosenRoutes, setChosenRoutes] = useState(() => listDefaultRoutes(gpxDocument));
  // Keeps a second tap during the closing transition from importing twice.
  const [isImported, setIsImported] = useState(false);
  const plan = useMemo(
    () => planImport({ name: gpxDocument.name, routes: chosenRoutes }, fileName),
    [gpxDocument, chosenRoutes, fileName],
  );
  const route = useMemo(() => buildRoute(plan.days), [plan]);
  const notices = listImportNotices(plan, gpxDocument.routes.length);

  function importVoyage() {
    setIsImported(true);
    openNewVoyage(store, { name: plan.name, days: plan.days });
    playHaptic('success');
    // The notices may have been out of view, below a long list.
    if (notices.length > 0) showToast({ icon: Info, text: notices.map(({ title }) => title).join(', ') });
    router.dismissTo('/');
  }

  const chart = (
    <RouteThumbnail
      route={route}
      style={[styles.chart, isSideBySide ? styles.sideChart : { height: width / STACKED_CHART_ASPECT_RATIO }]}
    />
  );
  const hint = (
    <Text variant="footnote" color="textSecondary" style={styles.hint}>
      Each route becomes one day of a new voyage.
    </Text>
  );
  return (
    <View style={[styles.preview, { paddingBottom: Math.max(safeArea.bottom, spacing.lg) }]}>
      {isSideBySide && chart}
      <View style={isSideBySide ? styles.sideChecklist : styles.stackedChecklist}>
        <RouteChecklist
          fileName={fileName}
          routes={gpxDocument.routes}
          chosenRoutes={chosenRoutes}
          onChange={setChosenRoutes}
          header={
            <>
              {!isSideBySide && chart}
              {isTextLarge && hint}
            </>
          }
          notices={notices}
        />
        <View style={styles.footer}>
          {!isTextLarge && hint}
          <Button
            label={chosenRoutes.length === 0 ? 'Import' : `Import ${formatCount(chosenRoutes.length, 'route')}`}
            variant="primary"
            size="large"
            isDisabled={chosenRoutes.length === 0 || isImported}
            onPress={importVoyage}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { flex: 1, flexDirection: 'row' },
  chart: {
    overflow: 'hidden',
    borderRadius: radii.listCard,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  sideChart: { flex: 1, marginLeft: spacing.lg },
  stackedChecklist: { flex: 1 },
  sideChecklist: { width: SIDE_CHECKLIST_WIDTH },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  hint: { paddingTop: spacing.xs, textAlign: 'center' },
}));
