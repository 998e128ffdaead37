import type english from '../en/settings';
import type { Translation } from '../translation';

export default {
  title: 'Ayarlar',
  general: 'Genel',
  connections: {
    title: 'Bağlı hesaplar',
    none: 'Henüz arama motoru yok',
    needsAttention: 'Yeniden bağlanmalı',
  },
  about: 'Hakkında',
  privacySummary: 'İzleme yok, reklam yok',
  notAffiliated:
    'Sitepano bağımsız bir uygulamadır. Google, Microsoft Bing ya da Yandex ile ilişkili değildir ve bu şirketlerce onaylanmamıştır.',
  noRankingPromise: 'Sitenizin durumunu gösterir; sıralamada yükselme vaat etmez.',
  version: 'Sitepano {{version}}',
} satisfies Translation<typeof english>;
