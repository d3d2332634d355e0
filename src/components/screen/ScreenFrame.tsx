import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonRow, type ButtonList } from '../button/ButtonRow';
import { HasOverlayContext } from '../overlay/overlay-context';
import { Toast } from '../toast/Toast';
import { TapGuard } from './TapGuard';

export type ScreenContentProps = {
  /** The bottom bar, which stays above the keyboard. The primary button is the screen's main action. */
  actions?: ButtonList;
  /** For content with its own list: the screen adds neither scrolling nor gutters. */
  hasOwnList?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

type Props = ScreenContentProps & { header: ReactNode };

const COLUMN_CLASS = 'w-full max-w-content self-center';

const ScreenToast = () => {
  const isFocused = useIsFocused();
  const hasOverlay = useContext(HasOverlayContext);
  if (!isFocused || hasOverlay) return null;
  return <Toast />;
};

export const ScreenFrame = ({ header, actions, hasOwnList, scrollRef, children }: Props) => {
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-ground"
      style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        <View className="flex-1">
          {hasOwnList ? (
            <View className={`flex-1 ${COLUMN_CLASS}`}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              className="flex-1"
              contentContainerClassName={`grow px-gutter pb-gutter ${COLUMN_CLASS}`}
            >
              {children}
            </ScrollView>
          )}
          <ScreenToast />
          {actions && (
            <View className="border-t-2 border-rule">
              <View className={`px-gutter py-3 ${COLUMN_CLASS}`}>
                <ButtonRow buttons={actions} />
              </View>
            </View>
          )}
          <TapGuard />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};
