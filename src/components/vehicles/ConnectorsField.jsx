import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { CONNECTORS } from '../../domain/recordFields';
import SecondaryText from '../common/SecondaryText';
import MultiSelectChips from '../form/MultiSelectChips';

export default function ConnectorsField() {
  const { field } = useController({ name: 'connectors' });
  return (
    <View>
      <SecondaryText>Plugs it can use, for planning routes</SecondaryText>
      <MultiSelectChips
        label="Plugs"
        options={CONNECTORS}
        values={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
