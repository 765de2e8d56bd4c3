import { useDispatch } from 'react-redux';

import SyncStatusRow from '../../components/account/SyncStatusRow';
import LinkRow from '../../components/common/LinkRow';
import SectionHeader from '../../components/common/SectionHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import Select from '../../components/form/Select';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import useFeedback from '../../hooks/useFeedback';
import useFormatter from '../../hooks/useFormatter';
import useSettings from '../../hooks/useSettings';
import { updateSettings } from '../../store/settingsSlice';
import { getCurrencyOptions } from '../../utils/currencyOptions';

const UNIT_OPTIONS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSettings();
  const { formatRate } = useFormatter();
  const { runAction } = useFeedback();
  const changeSettings = changes => runAction(() => dispatch(updateSettings(changes)));

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent>
        <SyncStatusRow />
        <SectionHeader title="Units and prices" />
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.unit}
          onChange={unit => changeSettings({ unit })}
        />
        <Select
          label="Currency"
          hint="For new trips and charges. Earlier ones keep theirs."
          options={getCurrencyOptions(settings.currency)}
          value={settings.currency}
          onChange={currency => changeSettings({ currency })}
        />
        <LinkRow
          icon="home-lightning-bolt-outline"
          title="Electricity price"
          subtitle={
            settings.defaultPrice === null
              ? 'Not set'
              : `${formatRate(settings.defaultPrice)} per kWh`
          }
          onPress={() => navigation.navigate('ElectricityPrice')}
        />
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={theme => changeSettings({ theme })}
        />
        <SectionHeader title="Help" />
        <LinkRow
          icon="lifebuoy"
          title="Contact support"
          onPress={() => navigation.navigate('Support')}
        />
      </ScrollContent>
    </Screen>
  );
}
