import { act, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { NativeWebPage } from './web-page.adapter';

const mockGoBack = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ goBack: mockGoBack }));
    return createElement('WebView', props);
  };
  return { WebView };
});

const PAGE_URL = 'https://shop.example.com/soap';

const onError = jest.fn();
const getProps = () => screen.getByLabelText('Product').props;

/** Asks through the library's own filter, which opens any URL outside `originWhitelist` in another app. */
const isLoaded = (url, isTopFrame = true) => {
  const { createOnShouldStartLoadWithRequest } = jest.requireActual(
    'react-native-webview/lib/WebViewShared',
  );
  const { originWhitelist, onShouldStartLoadWithRequest } = getProps();
  const decideLoad = jest.fn(onShouldStartLoadWithRequest);
  createOnShouldStartLoadWithRequest(
    jest.fn(),
    originWhitelist,
    decideLoad,
  )({ nativeEvent: { url, isTopFrame } });
  return decideLoad.mock.results[0].value;
};

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <NativeWebPage
      url={PAGE_URL}
      title="Product"
      isUrlAllowed={(url) => url.startsWith('https://')}
      onLoad={jest.fn()}
      onError={onError}
    />,
  );
});

test.each([
  ['https://example.com/', true],
  ['http://example.com/', false],
  ['intent://scan/#Intent;end', false],
  ['about:blank', false],
])('a navigation to %s is decided by the app, and loads: %s', (url, expected) => {
  expect(isLoaded(url)).toBe(expected);
});

test('a frame may start at about:blank', () => {
  expect(isLoaded('about:blank', false)).toBe(true);
});

test.each([
  ['https://example.com/next', 'https://example.com/next'],
  ['http://example.com/next', PAGE_URL],
])('a new window for %s leaves the view at %s', (targetUrl, expectedUrl) => {
  act(() => getProps().onOpenWindow({ nativeEvent: { targetUrl } }));
  expect(getProps().source).toEqual({ uri: expectedUrl });
});

test('the page gets no bridge, script, file access or camera', () => {
  expect(Object.keys(getProps()).join()).not.toMatch(/onMessage|inject|FileAccess|MultipleWindows/);
  expect(getProps().mediaCapturePermissionGrantType).toBe('deny');
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s reports a failure',
  (eventName) => {
    getProps()[eventName]({ nativeEvent: {} });
    expect(onError).toHaveBeenCalledTimes(1);
  },
);

test('the back button is taken over only once the page has a history', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  act(() => getProps().onNavigationStateChange({ canGoBack: false }));
  expect(addListener).not.toHaveBeenCalled();

  act(() => getProps().onNavigationStateChange({ canGoBack: true }));
  expect(addListener.mock.lastCall[1]()).toBe(true);
  expect(mockGoBack).toHaveBeenCalled();
});
