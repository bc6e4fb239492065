import { Fragment } from 'react';
import { Text } from './Text';

/** A large serif figure such as "85.4 nm" or "14 h 14 m", with its units in small italics. */
export function Metric({ text }: { text: string }) {
  return (
    <Text variant="metric">
      {text.split(/( [a-z]+)/i).map((part, index) =>
        // split() puts the captured units at odd indices.
        index % 2 === 0 ? (
          <Fragment key={index}>{part}</Fragment>
        ) : (
          <Text key={index} variant="metricUnit" color="textSecondary">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
