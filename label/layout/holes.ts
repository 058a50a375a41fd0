import { isBeneath, type ListShape } from './list-shape';
import { dropBetween } from './line';
import { endsSentence } from './wording';

export function hasHoles({ lines, spacing }: ListShape): boolean {
  return lines.slice(1).some((lower, index) => {
    const upper = lines[index];
    return isBeneath(upper, lower) && !endsSentence(upper.text) && dropBetween(upper, lower) > spacing * 1.75;
  });
}
