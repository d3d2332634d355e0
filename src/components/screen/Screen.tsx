import { useAppNavigation } from '../../hooks';
import { IconButton } from '../button/IconButton';
import { Header } from './Header';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

type Props = ScreenContentProps & { title: string };

/** A screen that was opened from another, with a Back button. */
export const Screen = ({ title, ...props }: Props) => {
  const navigation = useAppNavigation();
  const backButton = <IconButton icon="back" label="Back" onPress={navigation.goBack} />;
  return <ScreenFrame header={<Header title={title} button={backButton} />} {...props} />;
};
