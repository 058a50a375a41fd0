import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/hooks/useTheme';
import { STATUSES, type Reading } from '@/label/types';
import { Icon } from '../ui/Icon';
import { RATING_LOOK, STATUS_LOOK } from '../ui/statusLook';

const SIZE = 76;
const STROKE = 8;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
/** Round ends take up one stroke's width of it. */
const GAP = STROKE + 3;

/** A ring shared out between the colours, around the rating's icon. One item in sixty still shows as a dot. */
export function CountGauge({ reading: { counts, items, rating } }: { reading: Reading }) {
  const { colors } = useTheme();
  const { icon, tint } = RATING_LOOK[rating];
  const present = STATUSES.filter((status) => counts[status] > 0);
  const gap = present.length > 1 ? GAP : 0;
  const lengths = present.map((status) => ((AROUND - gap * present.length) * counts[status]) / items.length);
  const startOf = (index: number) =>
    lengths.slice(0, index).reduce((sum, length) => sum + length + gap, gap / 2);

  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={RADIUS - STROKE / 2 - 3} fill={colors.card} />
        {present.map((status, index) => (
          <Circle
            key={status}
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={RADIUS}
            fill="none"
            stroke={colors[STATUS_LOOK[status].tint]}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeDasharray={[lengths[index], AROUND]}
            transform={`rotate(${(360 * startOf(index)) / AROUND - 90} ${SIZE / 2} ${SIZE / 2})`}
          />
        ))}
      </Svg>
      <Icon name={icon} size={28} color={`${tint}-ink`} />
    </View>
  );
}
