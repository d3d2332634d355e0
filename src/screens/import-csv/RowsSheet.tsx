import { FlashList } from '@shopify/flash-list';
import { Sheet } from '../../components';
import type { RowSummary } from '../../domain/csv/import-plan';
import { RowLine } from './RowLine';

type Props = { title: string; rows: RowSummary[]; tone?: 'coral'; onClose(): void };

export const RowsSheet = ({ title, rows, tone, onClose }: Props) => (
  <Sheet title={title} tone={tone} fullHeight onClose={onClose}>
    <FlashList
      // The rows are not controls, so a keyboard needs the list itself to take the focus.
      tabIndex={0}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      renderItem={({ item }) => <RowLine row={item} tone={tone} />}
    />
  </Sheet>
);
