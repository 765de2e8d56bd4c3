import { useState } from 'react';

import { createSavedLocationSite } from '../../domain/stopSites';
import useFormatter from '../../hooks/useFormatter';
import useNetworks from '../../hooks/useNetworks';
import useSavedLocations from '../../hooks/useSavedLocations';
import { useListRecentSitesQuery } from '../../store/stopEndpoints';
import { describeTariff } from '../../utils/tariffText';
import { joinDetails } from '../../utils/text';
import IconAction from '../common/IconAction';
import OptionSheet from '../common/OptionSheet';
import TextField from '../form/TextField';

/** The station's name, with a button that fills in the whole site from a saved or recent one. */
export default function StationNameField({ form }) {
  const formatter = useFormatter();
  const { getNetwork } = useNetworks();
  const savedLocations = useSavedLocations();
  const { data: recentSites = [] } = useListRecentSitesQuery();
  const [isOpen, setIsOpen] = useState(false);

  const options = [
    ...savedLocations.map(location => ({
      site: createSavedLocationSite(location),
      description: joinDetails('Saved', describeTariff(location, formatter)),
    })),
    ...recentSites.map(site => ({
      site,
      description: joinDetails(getNetwork(site.networkId).name, site.address),
    })),
  ].map((option, index) => ({ ...option, value: index, label: option.site.stationName }));
  const { networkId, stationName } = form.stop;

  return (
    <>
      <TextField
        name="stationName"
        label="Station name"
        autoCapitalize="words"
        nextField="kwh"
        trailing={
          options.length > 0 && (
            <IconAction
              icon="history"
              label="Recent stations"
              color="primary"
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      {isOpen && (
        <OptionSheet
          title="Recent stations"
          options={options}
          value={options.findIndex(
            ({ site }) => site.networkId === networkId && site.stationName === stationName,
          )}
          onSelect={index => form.setValues(options[index].site)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
