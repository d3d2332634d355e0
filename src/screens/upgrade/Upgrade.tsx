import { Sheet, Text } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { selectUpgradeRequest, upgradeClosed } from '../../store/premium';

export const Upgrade = () => {
  const dispatch = useAppDispatch();
  if (!useAppSelector(selectUpgradeRequest)) return null;
  return (
    <Sheet title="Third Pass Premium" onClose={() => dispatch(upgradeClosed())}>
      <Text>That needs Premium.</Text>
    </Sheet>
  );
};
