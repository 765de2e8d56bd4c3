import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../config/theme';
import useSettings from '../../hooks/useSettings';
import { getCurrencyOptions } from '../../utils/currencyOptions';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import PickerTrigger from '../form/PickerTrigger';

/** The currency picker inside an amount's field. */
export default function CurrencyButton({ currency, initialCurrency, onChange }) {
  const options = getCurrencyOptions(useSettings().currency, initialCurrency);
  return (
    <PickerTrigger
      label="Currency"
      options={options}
      value={currency}
      style={styles.trigger}
      onChange={onChange}
    >
      <AppText color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
        {currency}
      </AppText>
      <AppIcon name="menu-down" size={20} color="onSurfaceVariant" />
    </PickerTrigger>
  );
}

const styles = StyleSheet.create({
  trigger: { minHeight: TOUCH_TARGET_SIZE, paddingRight: 4 },
});
