import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

export const useIsBrowserOpen = () => {
  const container = useContext(NavigationContainerRefContext);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () =>
      container?.addListener('state', () =>
        setIsOpen(container.getCurrentRoute()?.name === 'Browser'),
      ),
    [container],
  );
  return isOpen;
};
