import appConfig from '../../../app.json';
import { Screen, TreeBranch, TreeRow } from '../../components';
import { useAppNavigation, useLegalPages } from '../../hooks';
import { AccountRows } from './account/AccountRows';
import { DataRows } from './DataRows';
import { DefaultThresholdRow } from './DefaultThresholdRow';
import { NotificationsRow } from './NotificationsRow';
import { RepeatReminderRow } from './RepeatReminderRow';
import { SubscriptionRow } from './SubscriptionRow';

export const Settings = () => {
  const navigation = useAppNavigation();
  const legalPages = useLegalPages();
  return (
    <Screen title="Settings">
      <TreeBranch title="Blades">
        <DefaultThresholdRow />
        <NotificationsRow />
        <RepeatReminderRow />
      </TreeBranch>
      <TreeBranch title="Account">
        <SubscriptionRow />
        <AccountRows />
      </TreeBranch>
      <TreeBranch title="Data">
        <TreeRow label="Scent tags" onPress={() => navigation.navigate('ScentTags')} />
        <DataRows />
      </TreeBranch>
      <TreeBranch title="About">
        {legalPages.map((page) => (
          <TreeRow key={page.label} {...page} />
        ))}
        <TreeRow label="Version" value={appConfig.expo.version} valueTone="sage" isLast />
      </TreeBranch>
    </Screen>
  );
};
