import { View } from 'react-native';
import { Card, LineArt, Notice, Screen, Section, Text } from '../../components';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/csv/read-table';
import { formatNumber } from '../../utils/format';

const FILE_DESCRIPTIONS = [
  {
    art: 'razor',
    title: 'A shave log',
    text: 'A row per shave, with a date and what you used. Gear and blade counts come along.',
  },
  { art: 'brush', title: 'A den', text: 'A row per item, with its category, brand and name.' },
] as const;

type Props = { failure?: { fileName: string; message: string }; onChooseFile(): void };

export const ChooseStep = ({ failure, onChooseFile }: Props) => (
  <Screen
    title="Import"
    actions={[{ label: 'Choose a file', variant: 'primary', onPress: onChooseFile }]}
  >
    {failure && (
      <View className="gap-2 pt-gutter">
        <Text size="name" numberOfLines={2}>
          {failure.fileName}
        </Text>
        <Notice tone="coral" message={failure.message} />
      </View>
    )}
    <Section title="What you can bring">
      {FILE_DESCRIPTIONS.map(({ art, title, text }) => (
        <Card key={title} className="flex-row items-center gap-3" onPress={onChooseFile}>
          <LineArt category={art} size={56} />
          <View className="flex-1">
            <Text size="name">{title}</Text>
            <Text tone="sage">{text}</Text>
          </View>
        </Card>
      ))}
    </Section>
    <Section title="How it works">
      <Text>
        Save your own spreadsheet as CSV, or take an export from Third Pass. You see every row
        before anything is saved.
      </Text>
      <Text tone="sage">
        Importing a file twice adds nothing. Up to {MAX_FILE_MEGABYTES} MB and{' '}
        {formatNumber(MAX_ROW_COUNT)} rows.
      </Text>
    </Section>
  </Screen>
);
