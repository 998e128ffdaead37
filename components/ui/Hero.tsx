import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandRings } from './BrandRings';
import { Text } from './Text';

interface HeroProps {
  /** The screen's answer, in a sentence or one number. */
  headline?: string;
  headlineVariant?: 'headline' | 'display';
  caption?: string | null;
  /** A compact button beside the headline. */
  action?: ReactNode;
  /** Controls and banners under the headline. */
  children?: ReactNode;
  /** How far the brand field runs on behind the first card, in points. */
  overlap?: number;
}

/** The scrolling part of the brand field: the first child of a scroll view, or a list's header. */
export function Hero({
  headline,
  headlineVariant = 'headline',
  caption,
  action,
  children,
  overlap = 56,
}: HeroProps) {
  return (
    <View className="gap-3 px-4 pb-3">
      {/* Fills the gap that opens when the content is pulled down. */}
      <View className="pointer-events-none absolute inset-x-0 -top-[600px] h-[600px] bg-brand" />
      <View
        className="pointer-events-none absolute inset-x-0 top-0 overflow-hidden bg-brand"
        style={{ bottom: -overlap }}>
        <View className="absolute -top-[52px] right-9">
          <BrandRings />
        </View>
      </View>
      {headline ? (
        <View className="flex-row items-center gap-3 pl-1 pt-1">
          <View className="flex-1 gap-1">
            <Text variant={headlineVariant} role="heading">
              {headline}
            </Text>
            {caption ? (
              <Text variant={headlineVariant === 'display' ? 'label' : 'caption'}>{caption}</Text>
            ) : null}
          </View>
          {action}
        </View>
      ) : (
        // An empty first item, so that the gap keeps `children` clear of the header's buttons.
        <View />
      )}
      {children}
    </View>
  );
}
