import { useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../../config/theme';
import useIsMotionReduced from '../../hooks/useIsMotionReduced';
import useSettings from '../../hooks/useSettings';
import AppIcon from '../common/AppIcon';

const PAPER_SETTINGS = { icon: props => <AppIcon {...props} /> };

export default function ThemeProvider({ children }) {
  const { theme: preference } = useSettings();
  const systemScheme = useColorScheme();
  const isMotionReduced = useIsMotionReduced();
  const scheme = preference === 'system' ? systemScheme : preference;

  // The system's pickers, dialogs and keyboard follow this override.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  const theme = useMemo(
    () => ({
      ...(scheme === 'dark' ? darkTheme : lightTheme),
      animation: { scale: isMotionReduced ? 0 : 1 },
    }),
    [isMotionReduced, scheme],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
