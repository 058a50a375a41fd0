import { useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so that the second tap of a double tap does not land on what the first opened. */
export function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View testID="tap-shield" collapsable={false} className="absolute inset-0" /> : null;
}
