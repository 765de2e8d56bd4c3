import { OTHER_NETWORK } from '../../config/builtInNetworks';
import { findOperatorNetwork } from '../../domain/stopSites';
import useFeedback from '../../hooks/useFeedback';
import useNetworks from '../../hooks/useNetworks';
import { useCreateNetworkMutation } from '../../store/networkEndpoints';
import Notice from '../common/Notice';

/** Offers to add the station's operator as a custom network, when no network matches it. */
export default function OperatorNotice({ form, station }) {
  const { networks } = useNetworks();
  const { runAction, showMessage } = useFeedback();
  const [createNetwork, { isLoading }] = useCreateNetworkMutation();
  const { operatorName: name, operatorId: externalOperatorId } = station;

  async function addOperator() {
    const networkId = await createNetwork({ name, externalOperatorId }).unwrap();
    form.setValues({ networkId });
    showMessage(`${name} added to your networks`);
  }

  if (!name || form.stop.networkId !== OTHER_NETWORK.id || findOperatorNetwork(networks, station)) {
    return null;
  }
  return (
    <Notice
      message={`${name} isn’t one of your networks yet.`}
      action={{ label: 'Add network', disabled: isLoading, onPress: () => runAction(addOperator) }}
    />
  );
}
