import {
  Button,
  Card,
  ItemRow,
  Label,
  PhotoPreview,
  Screen,
  Section,
  Stars,
  Text,
} from '../../components';
import type { ShaveSummary, SlottedItem } from '../../db/summaries';
import { CATEGORY_LABELS } from '../../domain/categories';
import { AREA_LABELS } from '../../domain/labels';
import { toLocalTime } from '../../domain/local-time';
import { useAppNavigation, useSavePhoto, useUndoableAction } from '../../hooks';
import { toRepeatDraft } from '../../navigation/shave-drafts';
import { shaveEndpoints } from '../../store/shaves';
import { formatCount, formatDate, joinDetails } from '../../utils/format';

type Props = { shave: ShaveSummary };

export const ShaveOverview = ({ shave }: Props) => {
  const navigation = useAppNavigation();
  const savePhoto = useSavePhoto();
  const deleteShave = useUndoableAction(shaveEndpoints.deleteShave);
  const { id: shaveId, photoKey, rating, notes } = shave;

  const deleteAndLeave = async () => {
    if (await deleteShave(shaveId, 'Shave deleted')) navigation.goBack();
  };

  const getItemDetail = ({ slot }: SlottedItem) => {
    if (slot === 'razor') return shave.setting;
    return slot === 'blade' && shave.bladeUseNumber ? `use ${shave.bladeUseNumber}` : null;
  };

  return (
    <Screen
      title="Shave"
      actions={[
        { label: 'Edit', onPress: () => navigation.push('LogShave', { shaveId }) },
        { label: 'Share', onPress: () => navigation.push('Share', { shaveId }) },
        {
          label: 'Repeat',
          variant: 'primary',
          onPress: () => navigation.push('LogShave', toRepeatDraft(shave)),
        },
      ]}
    >
      <Card className="mt-3 items-start gap-1">
        <Text role="heading" size="figure">
          {formatDate(shave.localDay, 'EEE, MMM d, yyyy')}
        </Text>
        <Text tone="sage">
          {joinDetails(
            toLocalTime(shave.performedAt, shave.utcOffsetMinutes),
            AREA_LABELS[shave.area],
            formatCount(shave.passes, 'pass', 'passes'),
          )}
        </Text>
        {rating === null ? <Label>Not rated</Label> : <Stars rating={rating} size={28} />}
      </Card>
      {photoKey !== null && (
        <Section
          title="Photo"
          action={{
            label: '[Save photo]',
            accessibilityLabel: 'Save photo',
            onPress: () => savePhoto(photoKey),
          }}
        >
          <PhotoPreview photoKey={photoKey} />
        </Section>
      )}
      <Section title="Combination">
        {shave.items.map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            label={CATEGORY_LABELS[item.slot].singular}
            detail={getItemDetail(item)}
          />
        ))}
      </Section>
      {notes !== null && (
        <Section title="Notes">
          <Text selectable>{notes}</Text>
        </Section>
      )}
      <Section title="Manage">
        <Button label="Delete" variant="danger" onPress={deleteAndLeave} />
      </Section>
    </Screen>
  );
};
