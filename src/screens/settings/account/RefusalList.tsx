import type { RecordKind } from '@third-pass/protocol';
import { View } from 'react-native';
import { Notice, Text } from '../../../components';
import type { Refusal, SyncSummary } from '../../../db/sync';
import { useToday } from '../../../hooks';
import { formatCount, formatNumber, formatShortDay, joinDetails } from '../../../utils/format';

const KIND_LABELS: Record<RecordKind, string> = {
  scentTag: 'Tag',
  item: 'Item',
  matchPair: 'Matching pair',
  bladeLoad: 'Blade change',
  shave: 'Shave',
};

const describeRecord = ({ kind, name, day }: Refusal, today: string) =>
  joinDetails(KIND_LABELS[kind], name, day && formatShortDay(day, today));

type Props = { summary: SyncSummary };

export const RefusalList = ({ summary }: Props) => {
  const today = useToday();
  const { refusals, refusedRecordCount, refusedPhotoCount } = summary;
  const unlistedCount = refusedRecordCount - refusals.length;
  return (
    <>
      {refusedRecordCount > 0 && (
        <Notice
          tone="coral"
          message={`The server refused ${formatCount(refusedRecordCount, 'entry', 'entries')}, now on this phone only. An edit or Sync now tries again.`}
        >
          {refusals.map((refusal) => (
            <View key={refusal.recordId}>
              <Text numberOfLines={2}>{describeRecord(refusal, today)}</Text>
              <Text tone="sage" size="small" numberOfLines={3}>
                {refusal.reason}
              </Text>
            </View>
          ))}
          {unlistedCount > 0 && <Text tone="sage">And {formatNumber(unlistedCount)} more</Text>}
        </Notice>
      )}
      {refusedPhotoCount > 0 && (
        <Notice
          tone="coral"
          message={`The server refused ${formatCount(refusedPhotoCount, 'photo')} as damaged or too large.`}
        />
      )}
    </>
  );
};
