import { TreeRow } from '../../components';
import { useAppNavigation } from '../../hooks';

export const DataRows = () => {
  const navigation = useAppNavigation();
  return (
    <TreeRow label="Import from CSV" isLast onPress={() => navigation.navigate('ImportCsv')} />
  );
};
