import type { ChartLabel } from './ChartLabel';
import { LegLabelView } from './LegLabelView';
import { NameLabelView } from './NameLabelView';

export function LabelView({ label }: { label: ChartLabel }) {
  return label.kind === 'leg' ? <LegLabelView label={label} /> : <NameLabelView label={label} />;
}
