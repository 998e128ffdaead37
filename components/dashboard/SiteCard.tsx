import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { SiteAvatar } from '~/components/sites/SiteAvatar';
import { SslBadge } from '~/components/ssl/SslBadge';
import { Text } from '~/components/ui/Text';
import type { SiteSummary } from '~/lib/dashboard/siteSummary';
import { getSiteSubtitle } from '~/lib/sites/siteName';
import { useIsCompactLayout } from '~/lib/theme/useIsCompactLayout';

import { SiteCardFigures } from './SiteCardFigures';
import { SiteCardNotices } from './SiteCardNotices';
import { SiteName } from './SiteName';

/** Two buttons open the site, because a screen reader cannot reach the badge inside a button. */
export function SiteCard({ summary }: { summary: SiteSummary }) {
  const { site, sslCheck } = summary;
  const [isPressed, setIsPressed] = useState(false);
  const isCompact = useIsCompactLayout();
  const subtitle = getSiteSubtitle(site);
  const buttonProps = {
    role: 'button',
    onPress: () => router.navigate(`/sites/${site.id}`),
    onPressIn: () => setIsPressed(true),
    onPressOut: () => setIsPressed(false),
  } as const;

  return (
    <View className="mx-4 mb-3 rounded-card bg-surface">
      <View className={isPressed ? 'opacity-60' : 'opacity-100'}>
        <View className="flex-row items-center pr-4">
          <Pressable
            {...buttonProps}
            className="flex-1 flex-row items-center gap-2.5 pb-2 pl-4 pr-2 pt-4">
            {!isCompact && <SiteAvatar domain={site.domain} displayName={site.displayName} />}
            <View className="flex-1">
              <SiteName site={site} variant="title" />
              {subtitle ? (
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </Pressable>
          <View className="max-w-[45%] pt-2">
            <SslBadge site={site} check={sslCheck} />
          </View>
        </View>
        <Pressable {...buttonProps} className="gap-2.5 px-4 pb-3.5">
          <SiteCardFigures summary={summary} />
          <SiteCardNotices summary={summary} />
        </Pressable>
      </View>
    </View>
  );
}
