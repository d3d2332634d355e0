import { Screen, TreeBranch } from '../../components';
import { AccountRows } from './account/AccountRows';
import { DataRows } from './DataRows';
import { SubscriptionRow } from './SubscriptionRow';

export const Settings = () => (
  <Screen title="Settings">
    <TreeBranch title="Account">
      <SubscriptionRow />
      <AccountRows />
    </TreeBranch>
    <TreeBranch title="Data">
      <DataRows />
    </TreeBranch>
  </Screen>
);
