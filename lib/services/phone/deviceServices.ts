import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';

import { languageSchema } from '~/contracts/language';
import type { Services } from '~/lib/services/services';

/** The services that need no configuration and no setup. */
export const deviceServices = {
  openSqlConnection: () => openDatabaseAsync('sitepano.db'),
  clock: { getTimeMs: () => Date.now() },
  createId: () => randomUUID(),
  getDeviceLanguage() {
    const languages = getLocales().map(({ languageCode }) =>
      languageSchema.safeParse(languageCode)
    );
    return languages.find(({ success }) => success)?.data ?? 'en';
  },
  openUrl: (url) => Linking.openURL(url),
} satisfies Partial<Services>;
