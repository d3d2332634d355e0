import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findButton, renderApp, tapButton, tapControl } from './support/render-app';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

// Class names yield no styles under Jest, so the sum holds only the insets and the keyboard.
const sumAncestorStyle = (element, property) => {
  if (!element) return 0;
  const style = typeof element.type === 'string' ? StyleSheet.flatten(element.props.style) : null;
  return (style?.[property] ?? 0) + sumAncestorStyle(element.parent, property);
};

const openScreenWithActionBar = async () => {
  await tapControl('tab', 'Stats');
  return findButton('Unlock Stats');
};

const openSheet = async () => {
  await openScreenWithActionBar();
  await tapButton('Unlock Stats');
  return findButton('Subscribe');
};

/** `frameHeight` is the height of the `KeyboardAvoidingView` around `element`. */
const showKeyboard = (element, frameHeight) =>
  act(async () => {
    fireEvent(element, 'layout', {
      persist: () => {},
      nativeEvent: { layout: { y: 0, height: frameHeight } },
    });
    DeviceEventEmitter.emit(
      Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }),
      {
        endCoordinates: { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
      },
    );
  });

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue(INSETS);
  await renderApp();
});

test('the header clears the status bar', async () => {
  expect(sumAncestorStyle(await findButton('Settings'), 'paddingTop')).toBe(INSETS.top);
});

test('a sheet of full height clears the status bar', async () => {
  await openSheet();
  expect(sumAncestorStyle(await findButton('Close'), 'paddingTop')).toBeGreaterThan(INSETS.top);
});

test('a toast over a sheet clears the status bar', async () => {
  await openSheet();
  await tapButton('Restore');
  expect(sumAncestorStyle(screen.getByText(/no active subscription/), 'top')).toBe(INSETS.top);
});

describe.each([
  ["a screen's action bar", openScreenWithActionBar, WINDOW_HEIGHT - INSETS.bottom],
  ["a sheet's action", openSheet, WINDOW_HEIGHT],
])('%s', (_name, findAction, frameHeight) => {
  test('clears the home bar', async () => {
    expect(sumAncestorStyle(await findAction(), 'paddingBottom')).toBe(INSETS.bottom);
  });

  test('clears the keyboard', async () => {
    const action = await findAction();
    await showKeyboard(action, frameHeight);
    expect(sumAncestorStyle(action, 'paddingBottom')).toBeGreaterThanOrEqual(KEYBOARD_HEIGHT);
  });
});
