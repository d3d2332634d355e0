import { useAppNavigation } from '../../hooks';
import { IconButton } from '../button/IconButton';
import { Header } from './Header';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';
import { TabRow } from './TabRow';

/** The first screen of a tab's stack, under the app's name and the tab row. */
export const TabScreen = (props: ScreenContentProps) => {
  const navigation = useAppNavigation();
  const header = (
    <>
      <Header
        title="Third Pass"
        button={
          <IconButton
            icon="menu"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      <TabRow />
    </>
  );
  return <ScreenFrame header={header} {...props} />;
};
