import { useEffect } from 'react';
import type { WebPageProps } from '../../src/services/web-page/web-page';
import type { Device } from '../stand-ins/device';

/** A frame in place of the phone's WebView. */
export const createBrowserWebPage = (device: Device) => {
  const BrowserWebPage = ({ url, title, onLoad, onError }: WebPageProps) => {
    const { isOffline } = device.getState();
    useEffect(() => {
      if (isOffline) onError();
    }, [isOffline, onError]);

    if (isOffline) return null;
    return (
      <iframe
        src={url}
        title={title}
        sandbox="allow-forms allow-same-origin allow-scripts"
        style={{ flex: 1, border: 0 }}
        onLoad={() => onLoad(url)}
      />
    );
  };
  return BrowserWebPage;
};
