import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import useNetworks from '../../hooks/useNetworks';
import { getNetworkOptions } from '../../utils/networkOptions';
import IconAction from '../common/IconAction';
import SelectField from '../form/SelectField';

/** Edits the form value `networkId`. A network added through its button comes back chosen. */
export default function NetworkField({ onEdit }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { setValue } = useFormContext();
  const { listNetworksWith } = useNetworks();
  const networkId = useWatch({ name: 'networkId' });
  const createdNetworkId = route.params?.createdNetworkId;

  const chooseNetwork = useEffectEvent(id => {
    setValue('networkId', id, { shouldDirty: true });
    onEdit?.(id);
  });
  useEffect(() => {
    if (createdNetworkId) {
      chooseNetwork(createdNetworkId);
    }
  }, [createdNetworkId]);

  return (
    <SelectField
      name="networkId"
      label="Network"
      options={getNetworkOptions(listNetworksWith(networkId))}
      trailing={
        <IconAction
          icon="plus"
          label="Add your own"
          color="primary"
          onPress={() => navigation.navigate('NetworkEdit', { returnTo: route.name })}
        />
      }
      onEdit={onEdit}
    />
  );
}
