import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '../../components';
import type { RowSummary } from '../../domain/csv/import-plan';
import { RowLine } from './RowLine';
import { RowsSheet } from './RowsSheet';

const SAMPLE_SIZE = 2;

type Props = { title: string; rows: RowSummary[]; tone?: 'coral' };

/** The first of `rows`, with a button that opens them all. */
export const RowSample = ({ title, rows, tone }: Props) => {
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) return null;
  return (
    <Section
      title={title}
      action={
        rows.length > SAMPLE_SIZE && {
          label: 'All',
          accessibilityLabel: `All ${title.toLowerCase()}`,
          hasArrow: true,
          onPress: () => setIsOpen(true),
        }
      }
    >
      <View>
        {rows.slice(0, SAMPLE_SIZE).map((row) => (
          <RowLine key={row.rowNumber} row={row} tone={tone} />
        ))}
      </View>
      {isOpen && (
        <RowsSheet title={title} rows={rows} tone={tone} onClose={() => setIsOpen(false)} />
      )}
    </Section>
  );
};
