import type english from '../en/billing';
import type { Translation } from '../translation';

export default {
  restore: 'Geri yükle',
  restorePurchases: 'Satın alımları geri yükle',
  restoreHint: 'Pro’yu başka bir cihazda aldıysanız',
  purchased: 'Pro etkinleştirildi',
  restored: 'Pro geri yüklendi',
  nothingToRestore: {
    title: 'Geri yüklenecek abonelik yok',
    message: 'Bu mağaza hesabında etkin bir Sitepano aboneliği bulunamadı.',
  },
  cancelled: { title: 'İşlem iptal edildi', message: 'Sizden ücret alınmadı.' },
  paywall: {
    general: {
      headline: 'Büyük resmi görün.',
      message: 'Pro, ücretsiz plan sınırlarını kaldırır.',
    },
    sites: {
      headline: 'Tüm siteleriniz tek\u00A0yerde.',
      message: 'Ücretsiz plan tek site içindir.',
    },
    connections: {
      headline: 'Üç arama motoru bir\u00A0arada.',
      message: 'Ücretsiz planda tek hesap bağlanır.',
    },
    keywords: {
      headline: 'Her kelimeyi takip\u00A0edin.',
      message: 'Ücretsiz planda sınır {{keywordLimit}} kelimedir.',
    },
    competitors: {
      headline: 'Kimin önde olduğunu görün.',
      message: 'Rakip karşılaştırması bir Pro özelliğidir.',
    },
    logo: {
      headline: 'Raporlarda sizin logonuz.',
      message: 'Rapora logo eklemek bir Pro özelliğidir.',
    },
    readOnlySite: {
      headline: 'Her siteniz güncel kalsın.',
      message: 'Pro olmadan yalnızca ilk siteniz etkin kalır.',
    },
    active: {
      headline: 'Pro planınız etkin.',
      message: 'Aşağıdakilerin hepsini kullanabilirsiniz.',
    },
    subscribe: 'Abone ol · ayda {{price}}',
    loadingPrice: 'Fiyat alınıyor',
    renewalTerms: 'Mağaza hesabınızdan iptal edene kadar her ay yenilenir.',
    terms: 'Koşullar',
    privacy: 'Gizlilik',
  },
  comparison: {
    free: 'Ücretsiz',
    pro: 'Pro',
    sites: 'Site',
    connections: 'Arama motoru',
    keywords: 'Site başına kelime',
    competitors: 'Rakipler',
    logo: 'Raporda logonuz',
    unlimited: 'Sınırsız',
    allEngines: 'Üçü de',
    included: 'Var',
    notIncluded: 'Yok',
    rowLabel: '{{feature}}. Ücretsiz: {{free}}. Pro: {{pro}}.',
  },
  readOnly: {
    title: 'Bu site salt okunur',
    message: 'Pro olmadan yalnızca {{name}} güncellenir. Buradaki kayıtlar silinmez.',
    action: 'Pro’yu incele',
  },
  plan: {
    free: 'Ücretsiz plan',
    freeDetails: '1 site, 1 arama motoru, {{keywordLimit}} kelime',
    pro: 'Sitepano Pro',
    active: 'Etkin',
    paidUntil: '{{date}} tarihine kadar ödendi',
    ended: 'Pro {{date}} tarihinde sona erdi. Verileriniz duruyor.',
    upgrade: 'Pro’ya geç',
    resubscribe: 'Yeniden abone ol',
    manage: 'Aboneliği yönet',
  },
} satisfies Translation<typeof english>;
