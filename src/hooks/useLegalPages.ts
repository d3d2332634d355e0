import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

const PAGES = [
  { label: 'Privacy', path: '/privacy' },
  { label: 'Terms', path: '/terms' },
];

/** The links to the server's privacy and terms pages. */
export const useLegalPages = () => {
  const navigation = useAppNavigation();
  const { serverUrl } = useServices();
  return PAGES.map(({ label, path }) => ({
    label,
    onPress: () => navigation.navigate('Browser', { url: `${serverUrl}${path}`, title: label }),
  }));
};
