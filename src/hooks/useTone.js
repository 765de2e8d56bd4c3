import { useTheme } from 'react-native-paper';

import { TONES } from '../config/theme';

/** Returns the `{ background, content }` colours of a key of TONES in the current theme. */
export default function useTone(tone) {
  const { colors } = useTheme();
  return { background: colors[TONES[tone].background], content: colors[TONES[tone].content] };
}
