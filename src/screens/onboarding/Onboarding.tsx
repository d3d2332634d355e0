import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Header, LineArt, ScreenFrame, Text, TextButton } from '../../components';
import { useAppDispatch, useAppSelector, useLegalPages, useTask } from '../../hooks';
import { selectIsSignedIn, signIn } from '../../store/account';
import { updateSettings } from '../../store/settings';

const FEATURES = [
  {
    art: 'blade',
    title: 'A blade count that is right',
    detail: 'It follows each blade from razor to razor, and tells you when to change.',
  },
  { art: 'bowl', title: 'A shave logged in seconds', detail: 'With wet hands and no signal.' },
  {
    art: 'splash',
    title: 'Your whole den',
    detail: 'What you own, when you last used it and with what.',
  },
] as const;

export const Onboarding = () => {
  const dispatch = useAppDispatch();
  const { runTask } = useTask();
  const legalPages = useLegalPages();
  const finishOnboarding = () => runTask(() => dispatch(updateSettings({ hasOnboarded: true })));

  // On Android a sign-in can complete through a link, after its browser tab was dismissed.
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const handleSignedIn = useEffectEvent(finishOnboarding);
  useEffect(() => {
    if (isSignedIn) handleSignedIn();
  }, [isSignedIn]);

  return (
    <ScreenFrame
      header={<Header title="Third Pass" />}
      actions={[
        { label: 'Sign in to sync', className: 'w-full', onPress: () => dispatch(signIn()) },
        { label: 'Continue without an account', variant: 'primary', onPress: finishOnboarding },
      ]}
    >
      <View className="grow justify-center gap-6 pt-gutter">
        <View className="flex-row items-end justify-center border-b-2 border-edge">
          <LineArt category="brush" size={88} color="sage" />
          <LineArt category="razor" size={120} />
          <LineArt category="soap" size={80} color="sage" />
        </View>
        <Text role="heading" size="figure" className="text-center">
          Never guess how old that blade is.
        </Text>
        <View className="gap-gutter">
          {FEATURES.map(({ art, title, detail }) => (
            <View key={art} className="flex-row items-center gap-3">
              <LineArt category={art} size={48} />
              <View className="flex-1">
                <Text size="name">{title}</Text>
                <Text tone="sage">{detail}</Text>
              </View>
            </View>
          ))}
        </View>
      </View>
      <View className="-mb-3 flex-row justify-center gap-6 pt-2">
        {legalPages.map((page) => (
          <TextButton key={page.label} {...page} />
        ))}
      </View>
    </ScreenFrame>
  );
};
