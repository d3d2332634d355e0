import { TreeRow } from '../../../components';

export const AccountRows = () => <TreeRow label="Sync" value="Off" isLast />;
