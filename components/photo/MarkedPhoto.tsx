import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { centreOf, clamp } from '@/label/layout/maths';
import { STATUSES, type Box } from '@/label/types';
import type { Size } from '@/services/photos/types';
import { placeBox, printHeight } from './framing';
import { Mark } from './Mark';
import type { OutlinedItem } from './tilt';
import type { Turns } from './upright';

/** Strokes have their plain weight on print of this height. */
const PLAIN_PRINT_HEIGHT = 18;

/** A browser can still scroll what `hidden` hides, which would move the rectangles away from their taps. */
export const CLIPPED = 'overflow-hidden web:overflow-clip';

interface Props {
  uri: string;
  items: OutlinedItem[];
  view: Size;
  /** Where the whole photo lies in the view: see `placePhoto`. */
  placement: Box;
  /** How the photo must turn to match the items and the placement: see `uprightView`. */
  turns?: Turns;
}

/** The photo with a rectangle for each line that an item touches. Red is drawn last, on top. */
export function MarkedPhoto({ uri, items, view, placement, turns = 0 }: Props) {
  const marks = items
    .flatMap(({ outlines, status, rawText }) =>
      outlines.map((outline) => ({ box: placeBox(outline, placement), tilt: outline.tilt, status, rawText })),
    )
    .sort((a, b) => STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status));
  const weight = clamp(printHeight(marks.map(({ box }) => box)) / PLAIN_PRINT_HEIGHT, 0.45, 1.2);
  const [width, height] = turns % 2 === 0 ? [placement.w, placement.h] : [placement.h, placement.w];
  const centre = centreOf(placement);

  return (
    <View className={`${CLIPPED} bg-sunken`} style={view}>
      <Image
        testID="label-photo"
        source={uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="none"
        allowDownscaling={false}
        style={{
          position: 'absolute',
          left: centre.x - width / 2,
          top: centre.y - height / 2,
          width,
          height,
          transform: [{ rotate: `${90 * turns}deg` }],
        }}
      />
      <Svg {...view} style={StyleSheet.absoluteFill}>
        {marks.map(({ rawText, ...mark }, index) => (
          <Mark key={index} {...mark} weight={weight} testID={`mark:${mark.status}:${rawText}`} />
        ))}
      </Svg>
    </View>
  );
}
