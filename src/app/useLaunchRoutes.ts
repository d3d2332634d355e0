import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useServices } from '../hooks';
import type { Routes } from '../navigation/routes';
import { takeInterruptedForm } from '../store/photos';

/** Opens what the system asks for: the razor of a tapped reminder, or a form that it interrupted. */
export const useLaunchRoutes = (navigation: NavigationContainerRef<Routes>, isReady: boolean) => {
  const dispatch = useAppDispatch();
  const { notifications, system } = useServices();

  useEffect(() => {
    if (!isReady) return undefined;
    dispatch(takeInterruptedForm()).then(
      (form) => form && navigation.dispatch(CommonActions.navigate(form.name, form.params)),
      system.logError,
    );
    return notifications.addTapListener((itemId) => navigation.navigate('ItemDetail', { itemId }));
  }, [isReady, dispatch, navigation, notifications, system]);
};
