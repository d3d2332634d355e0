import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '../../theme/tokens';
import { ButtonRow, type ButtonList } from '../button/ButtonRow';
import { IconButton } from '../button/IconButton';
import { Text } from '../text/Text';

export type SheetProps = {
  title: string;
  tone?: 'mint' | 'coral';
  /** Pinned below the content. */
  actions?: ButtonList;
  /** For content with its own list: the sheet takes the full height and adds no scrolling. */
  fullHeight?: boolean;
  children: ReactNode;
  onClose(): void;
};

export const SheetPanel = ({
  title,
  tone = 'mint',
  actions,
  fullHeight,
  children,
  onClose,
}: SheetProps) => {
  const insets = useSafeAreaInsets();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    // Android calls the latest listener first, so Back closes the top sheet before any screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1 justify-end bg-ground/80"
      style={{ paddingTop: insets.top + SIZES.gutter }}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={onClose}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className={`w-full max-w-content shrink self-center border-2 border-b-0 bg-ground ${tone === 'mint' ? 'border-mint' : 'border-coral'} ${fullHeight ? 'flex-1' : ''}`}
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center py-1 pl-gutter pr-1">
          <Text
            role="heading"
            tone={tone}
            size="name"
            uppercase
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton icon="close" label="Close" color={tone} onPress={onClose} />
        </View>
        {fullHeight ? (
          <View className="flex-1 px-gutter">{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName={`gap-3 px-gutter ${actions ? 'pb-1' : 'pb-gutter'}`}
          >
            {children}
          </ScrollView>
        )}
        {actions && (
          <View className="px-gutter pb-gutter pt-3">
            <ButtonRow buttons={actions} />
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};
