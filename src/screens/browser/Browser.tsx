import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, ErrorState, Screen } from '../../components';
import { useServices, useTask } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { isBrowsableUrl } from '../../services/backend/server-url';
import { AddressBar } from './AddressBar';

export const Browser = ({ route }: ScreenProps<'Browser'>) => {
  const { url, title } = route.params;
  const { serverUrl, system, WebPage } = useServices();
  const { runTask } = useTask();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const isUrlAllowed = (candidate: string) => isBrowsableUrl(candidate, serverUrl);
  const currentUrl = loadedUrl !== null && isUrlAllowed(loadedUrl) ? loadedUrl : url;
  const openOutside = () => runTask(() => system.openUrl(currentUrl));
  const reloadPage = () => {
    setLoadedUrl(null);
    setHasFailed(false);
  };

  // Android's WebView loads its first page without asking.
  if (!isUrlAllowed(url)) {
    return (
      <Screen title={title}>
        <EmptyState
          art="blade"
          title="This link is not secure"
          message="Third Pass opens only https pages."
        />
      </Screen>
    );
  }

  return (
    <Screen title={title} hasOwnList actions={[{ label: 'Open in browser', onPress: openOutside }]}>
      <AddressBar url={currentUrl} isLoading={loadedUrl === null && !hasFailed} />
      {hasFailed ? (
        <ErrorState
          title="This page did not load"
          message="Check your connection, then try again."
          onRetry={reloadPage}
        />
      ) : (
        <View className="flex-1">
          <WebPage
            url={url}
            title={title}
            isUrlAllowed={isUrlAllowed}
            onLoad={setLoadedUrl}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
    </Screen>
  );
};
