import { useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, LineArt, LoadBladeSheet, Section, Text } from '../../components';
import type { ItemSummary } from '../../db/summaries';
import { useAppNavigation } from '../../hooks';

type Props = { hasRazor: boolean; hasBlade: boolean; emptyRazor?: ItemSummary };

export const FirstSteps = ({ hasRazor, hasBlade, emptyRazor }: Props) => {
  const navigation = useAppNavigation();
  const [razorToLoad, setRazorToLoad] = useState<ItemSummary>();
  const addRazor = () => navigation.navigate('ItemEditor', { category: 'razor' });

  const steps = [
    {
      art: 'razor',
      title: 'Add your razor',
      detail: 'The one you shave with most.',
      isDone: hasRazor,
      onPress: addRazor,
    },
    {
      art: 'blade',
      title: 'Load a blade',
      detail: 'Fresh, or with its uses so far.',
      // A den of straight razors has nothing to load.
      isDone: hasBlade || (hasRazor && !emptyRazor),
      onPress: emptyRazor ? () => setRazorToLoad(emptyRazor) : addRazor,
    },
    {
      art: 'brush',
      title: 'Log your first shave',
      detail: 'The blade is counted for you.',
      isDone: false,
      onPress: () => navigation.navigate('LogShave', {}),
    },
  ] as const;
  const nextIndex = steps.findIndex(({ isDone }) => !isDone);

  return (
    <Section title="First steps">
      {steps.map(({ art, title, detail, isDone, onPress }, index) => (
        <Card
          key={title}
          outline={index === nextIndex ? 'mint' : 'rule'}
          accessibilityLabel={title}
          className="flex-row items-center gap-3"
          onPress={isDone ? undefined : onPress}
        >
          <LineArt category={art} size={56} color={index === nextIndex ? 'mint' : 'edge'} />
          <View className="flex-1">
            <Text size="name" tone={isDone ? 'sage' : 'foam'}>{`${index + 1}. ${title}`}</Text>
            <Text tone="sage" size="small">
              {isDone ? 'Done' : detail}
            </Text>
          </View>
          <Icon name={isDone ? 'check' : 'next'} size={isDone ? 24 : 18} />
        </Card>
      ))}
      {razorToLoad && (
        <LoadBladeSheet razor={razorToLoad} onClose={() => setRazorToLoad(undefined)} />
      )}
    </Section>
  );
};
