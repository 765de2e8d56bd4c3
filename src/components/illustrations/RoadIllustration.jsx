import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path } from 'react-native-svg';

import IconTile from '../common/IconTile';

const ROAD_PATH = 'M16 104C72 104 70 38 130 38S196 74 236 74S284 16 334 16';

/** A winding road with `icon` at its middle. It fills the width of its parent. */
export default function RoadIllustration({ icon, tone = 'accent', isOnHeader = false }) {
  const { colors } = useTheme();
  const roadColor = isOnHeader ? colors.headerOutline : colors.surfaceVariant;
  const markingColor = isOnHeader ? colors.onHeader : colors.outline;
  const pointProps = {
    r: 8,
    strokeWidth: 3,
    stroke: isOnHeader ? markingColor : colors.background,
  };

  return (
    <View style={styles.illustration} aria-hidden>
      <Svg viewBox="0 0 350 120" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={ROAD_PATH} fill="none" stroke={roadColor} strokeWidth={22} strokeLinecap="round" />
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={markingColor}
          strokeWidth={2}
          strokeDasharray="8 9"
        />
        <Circle cx={16} cy={104} fill={colors.chartSeries[0]} {...pointProps} />
        <Circle cx={334} cy={16} fill={colors.tertiary} {...pointProps} />
      </Svg>
      <IconTile icon={icon} tone={tone} size={56} isRound />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: '100%',
    aspectRatio: 350 / 120,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
