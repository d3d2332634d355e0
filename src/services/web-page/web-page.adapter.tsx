import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from './web-page';

export const NativeWebPage = ({ url, title, isUrlAllowed, onLoad, onError }: WebPageProps) => {
  const webViewRef = useRef<WebView>(null);
  const [uri, setUri] = useState(url);
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={{ uri }}
      // A URL outside this list would skip the check below and open in another app.
      originWhitelist={['*']}
      // iOS also asks about frames, and video players start theirs at about:blank.
      onShouldStartLoadWithRequest={(request) =>
        isUrlAllowed(request.url) ||
        (request.isTopFrame === false && request.url.startsWith('about:'))
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isUrlAllowed(targetUrl)) setUri(targetUrl);
      }}
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
};
