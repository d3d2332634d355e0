import { useController } from 'react-hook-form';
import { NumberField } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectDefaultThreshold } from '../../store/settings';
import type { ItemControl } from './form-values';

type Props = { control: ItemControl };

export const BladeLifeFields = ({ control }: Props) => {
  const defaultThreshold = useAppSelector(selectDefaultThreshold);
  const threshold = useController({ control, name: 'bladeThreshold' });
  const stock = useController({ control, name: 'stockCount' });
  return (
    <>
      <NumberField
        label="Change after"
        min={1}
        placeholder={`${defaultThreshold} (default)`}
        hint="Shaves per blade before you are reminded."
        value={threshold.field.value}
        error={threshold.fieldState.error?.message}
        onChangeText={threshold.field.onChange}
      />
      <NumberField
        label="In stock"
        min={0}
        placeholder="Not counted"
        hint="Each fresh blade that you load takes one off."
        value={stock.field.value}
        error={stock.fieldState.error?.message}
        onChangeText={stock.field.onChange}
      />
    </>
  );
};
