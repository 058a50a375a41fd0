import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { clamp } from '@/label/layout/maths';
import { STATUSES, type Box, type LabelItem } from '@/label/types';
import type { Size } from '@/services/photos/types';
import { placeBox, printHeight } from './framing';
import { Mark } from './Mark';

/** Strokes have their plain weight on print of this height. */
const PLAIN_PRINT_HEIGHT = 16;

interface Props {
  uri: string;
  items: LabelItem[];
  view: Size;
  /** Where the whole photo lies in the view: see `placePhoto`. */
  placement: Box;
}

/** The photo with a rectangle for each line that an item touches. Red is drawn last, on top. */
export function MarkedPhoto({ uri, items, view, placement }: Props) {
  const marks = items
    .flatMap(({ boxes, status, rawText }) =>
      boxes.map((box) => ({ box: placeBox(box, placement), status, rawText })),
    )
    .sort((a, b) => STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status));
  const weight = clamp(printHeight(marks.map(({ box }) => box)) / PLAIN_PRINT_HEIGHT, 0.5, 1.2);

  return (
    <View className="overflow-hidden bg-backdrop" style={view}>
      <Image
        testID="label-photo"
        source={uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="none"
        allowDownscaling={false}
        style={{
          position: 'absolute',
          left: placement.x,
          top: placement.y,
          width: placement.w,
          height: placement.h,
        }}
      />
      <Svg {...view} style={StyleSheet.absoluteFill}>
        {marks.map(({ box, status, rawText }, index) => (
          <Mark key={index} box={box} status={status} weight={weight} testID={`mark:${status}:${rawText}`} />
        ))}
      </Svg>
    </View>
  );
}
