import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { createNetworkSchema } from '../../domain/networkSchema';
import useFeedback from '../../hooks/useFeedback';
import useNetworks from '../../hooks/useNetworks';
import useSaveForm from '../../hooks/useSaveForm';
import { useCreateNetworkMutation, useUpdateNetworkMutation } from '../../store/networkEndpoints';

/**
 * Params: `networkId`, or none for a new network. With `returnTo`, the name of a route, the new
 * network's id goes back to that route as its `createdNetworkId` param.
 */
export default function NetworkEditScreen({ navigation, route }) {
  const { networkId, returnTo } = route.params ?? {};
  const { networks, getNetwork } = useNetworks();
  const { showMessage } = useFeedback();
  const [createNetwork] = useCreateNetworkMutation();
  const [updateNetwork] = useUpdateNetworkMutation();

  async function saveNetwork({ name }) {
    const mutation = networkId ? updateNetwork({ id: networkId, name }) : createNetwork({ name });
    const savedId = await mutation.unwrap();
    showMessage(`${name} saved`);
    if (returnTo) {
      navigation.popTo(returnTo, { createdNetworkId: savedId }, { merge: true });
    } else {
      navigation.goBack();
    }
  }

  const form = useSaveForm({
    schema: createNetworkSchema(networks.filter(network => network.id !== networkId)),
    defaultValues: { name: networkId ? getNetwork(networkId).name : null },
    onSave: saveNetwork,
  });

  return (
    <FormScreen
      title={networkId ? 'Rename network' : 'Add network'}
      form={form}
      submitButton={{ label: 'Save network' }}
    >
      <TextField
        name="name"
        label="Network name"
        hint="An operator that isn’t listed, or your own depot."
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
