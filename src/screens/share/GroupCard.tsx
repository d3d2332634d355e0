import { useState } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components';
import type { SharedShave } from '../../domain/post';
import { isAllowed } from '../../domain/tier';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { requireCapability, selectTier } from '../../store/premium';
import { GROUP_SHARING, type ShareImage } from '../../store/share';
import { GroupSheet } from './GroupSheet';

type Props = { shave: SharedShave; image: ShareImage | undefined };

export const GroupCard = ({ shave, image }: Props) => {
  const dispatch = useAppDispatch();
  const isLocked = !isAllowed(useAppSelector(selectTier), GROUP_SHARING);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = async () => setIsSheetOpen(await dispatch(requireCapability(GROUP_SHARING)));

  return (
    <>
      <Card
        accessibilityLabel="Share to a group"
        className="flex-row items-center gap-3"
        onPress={openSheet}
      >
        <View className="flex-1">
          <Text tone="mint" size="action" uppercase>
            Share to a group{isLocked && ' [Premium]'}
          </Text>
          <Text tone="sage" size="small">
            Adds the post text that Reddit and the forums expect.
          </Text>
        </View>
        <Icon name={isLocked ? 'locked' : 'next'} />
      </Card>
      {isSheetOpen && (
        <GroupSheet shave={shave} image={image} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
