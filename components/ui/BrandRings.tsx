import { View } from 'react-native';

const RING_RADII = [390, 310, 230, 155, 84];

/** Concentric rings around the centre of the parent view, which an ancestor must clip. */
export function BrandRings() {
  return (
    <View className="pointer-events-none absolute left-1/2 top-1/2">
      {RING_RADII.map((radius) => (
        <View
          key={radius}
          className="absolute rounded-full bg-brand-ring"
          style={{ left: -radius, top: -radius, width: 2 * radius, height: 2 * radius }}
        />
      ))}
    </View>
  );
}
