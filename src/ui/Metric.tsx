import { memo } from 'react';
import { Text } from './Text';

const MetricUnit = memo(function MetricUnit({ text }: { text: string }) {
  return (
    <Text variant="metricUnit" color="textSecondary">
      {text}
    </Text>
  );
});

/** A large serif figure such as "85.4 nm" or "14 h 14 m", with its units in small italics. */
export function Metric({ text }: { text: string }) {
  // split() puts the captured units at odd indices.
  const parts = text.split(/( [a-z]+)/i);
  return (
    <Text variant="metric">
      {parts.map((part, index) => (index % 2 === 0 ? part : <MetricUnit key={index} text={part} />))}
    </Text>
  );
}
