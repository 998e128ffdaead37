import type english from '../en/dashboard';
import type { Translation } from '../translation';

export default {
  settings: 'Ayarlar',
  addSite: 'Site ekle',
  empty: {
    title: 'İlk sitenizi ekleyin',
    message: 'Adresini yazmanız yeterli. Arama trafiğini, hızını ve sağlığını görün.',
    import: 'Arama motorundan içe aktar',
  },
  failedRefresh: {
    title: 'Bazı veriler güncellenemedi',
    message: 'Nedeni aşağıdaki kartlarda yazıyor.',
  },
  totals: {
    clicks_one: '{{value}} tıklama',
    clicks_other: '{{value}} tıklama',
    sites_one: '{{count, integer}} site',
    sites_other: '{{count, integer}} site',
    countedSites: '{{countedCount, integer}}/{{siteCount, integer}} site',
    latestWeek: 'Son 7 gün',
    attention_one: '{{count, integer}} sitede sorun var',
    attention_other: '{{count, integer}} sitede sorun var',
    noFigures: 'Henüz arama verisi yok',
  },
  activeSite: {
    title: 'Pro etkin değil',
    message: 'Yalnızca {{name}} güncelleniyor. Diğer sitelerinizin kayıtları silinmez.',
  },
  card: {
    clicks_one: '{{count}} günlük tıklama',
    clicks_other: '{{count}} günlük tıklama',
    enginePosition: '{{engine}} konumu',
    littleData: 'Az veri',
    audit: 'Denetim',
    speed: 'Hız',
    notConnected: 'Tıklamaları görmek için bir arama motoru bağlayın.',
    noFigures: 'Henüz arama verisi yok.',
    blocked: 'Arama motorlarına kapalı',
    realDrop: 'Olağan dışı, gerçek bir düşüş',
    stale: 'Bağlantı kesildi',
    readOnly: 'Pro olmadan salt okunur',
    needsReconnect: '{{engine}}: güncellemek için yeniden bağlayın',
  },
  search: {
    label: 'Site ara',
    emptyTitle: 'Eşleşen site yok',
    emptyMessage: 'Sitenin adının ya da alan adının bir bölümünü deneyin.',
  },
  sort: {
    title: 'Sırala',
    button: 'Sırala: {{sort}}',
    attention: {
      short: 'Öncelik',
      title: 'Sorunlu siteler',
      subtitle: 'Önce erişim, SSL, engel ve düşüş sorunları',
    },
    clicks: {
      short: 'Tıklama',
      title: 'Tıklama sayısı',
      subtitle: 'Önce 7 günde en çok tıklananlar',
    },
    change: { short: 'Değişim', title: 'Değişim', subtitle: 'Önce en çok düşenler' },
    name: { short: 'Ad', title: 'Ad', subtitle: 'A’dan Z’ye' },
    custom: { short: 'Özel', title: 'Kendi sıralamam', subtitle: 'Eşitlenen tüm cihazlarda aynı' },
  },
  reorder: {
    open: 'Sıralamamı düzenle',
    title: 'Kendi sıralamam',
    move: {
      first: '{{name}}: en üste taşı',
      up: '{{name}}: yukarı taşı',
      down: '{{name}}: aşağı taşı',
    },
  },
} satisfies Translation<typeof english>;
