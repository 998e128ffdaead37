import type english from '../en/competitors';
import type { Translation } from '../translation';

export default {
  title: 'Rakipler',
  you: 'Siz',
  leader: 'Lider',
  headline: {
    lead: 'Lider sizsiniz.',
    sharedLead: 'Liderliği paylaşıyorsunuz.',
    rank: '{{total, integer}} site içinde {{rank, integer}}.\u00A0sıradasınız.',
    unranked: 'Yerinizi görün.',
  },
  count_one: '{{count, integer}} rakip',
  count_other: '{{count, integer}} rakip',
  entry: {
    title: 'Rakiplerle karşılaştırın',
    subtitle: 'Hız ve SEO yan yana',
    pro: 'Pro',
  },
  locked: {
    headline: 'Kimin önde olduğunu görün.',
    message: 'Sitenizi rakiplerinizin yanına koyun. Adreslerini bilmeniz yeterli.',
    action: 'Pro ile aç',
  },
  benefits: {
    scores: { title: 'Hız ve denetim puanları', subtitle: 'Lideri gösteren tek bir tablo' },
    checks: { title: 'Dokuz SEO kontrolü yan yana', subtitle: 'Nerede önde, nerede geridesiniz' },
    report: {
      title: 'Dilediğiniz kadar rakip',
      subtitle: 'Hepsini birden test edin, raporlara ekleyin',
    },
  },
  lapsed: {
    title: 'Rakipler salt okunur',
    message: 'Görüntüleyebilir ve kaldırabilirsiniz. Eklemek ve test etmek için Pro gerekir.',
    action: 'Pro’yu incele',
  },
  empty: {
    headline: 'Rakipleriniz kim?',
    caption: 'Sizinle aynı aramalarda çıkan bir site ekleyin.',
  },
  add: {
    open: 'Rakip ekle',
    label: 'Rakibin adresi',
    placeholder: 'rakip.com',
    hint: 'Yalnızca herkese açık sayfaları okunur.',
    submit: 'Ekle ve karşılaştır',
    ownSite: 'Bu sizin siteniz. Karşılaştırmada zaten yer alıyor.',
    duplicate: 'Bu rakibi zaten eklediniz.',
  },
  run: {
    all: 'Tümünü test et',
    progress: '{{completedCount, integer}}/{{totalCount, integer}} site tamamlandı',
    hint: 'Bu ekrandan ayrılabilirsiniz.',
    queued: 'Sırada…',
    audit: 'Denetleniyor…',
    speed: 'Hız ölçülüyor…',
    notRun: 'Henüz test edilmedi',
    retry: '{{domain}} için tekrar dene',
    one: 'Bu siteyi test et',
    cancelOne: 'Testi iptal et',
  },
  table: {
    rank: 'Sıra',
    speed: 'Hız',
    audit: 'Denetim',
    sortBy: 'Sıralama ölçütü: {{column}}',
    bestFirst: 'En iyi başta',
    worstFirst: 'En kötü başta',
    note: 'Sıralama, mobil hız puanı ile denetim puanının ortalamasına göredir.',
  },
  details: {
    speed: 'Mobil hız',
    audit: 'SEO denetimi',
    remove: 'Rakibi kaldır',
    removeTitle: 'Bu rakip kaldırılsın mı?',
    removeMessage:
      '{{domain}} ve puanları karşılaştırmadan çıkarılır. Daha sonra yeniden ekleyebilirsiniz.',
    removeConfirm: 'Kaldır',
  },
  checks: {
    title: 'Kontroller yan yana',
    scrollHint: 'Diğer rakipler için yana kaydırın.',
    notAudited: 'Denetlenmedi',
  },
  summary: {
    leadsAndTrails:
      'Rakiplerinize göre {{leads}} konusunda önde, {{trails}} konusunda geridesiniz.',
    leads: 'Rakiplerinize göre {{leads}} konusunda öndesiniz.',
    trails: 'Rakiplerinize göre {{trails}} konusunda geridesiniz.',
    level: 'Rakiplerinizle aşağı yukarı başa başsınız.',
    list: '{{others}} ve {{last}}',
    otherTopics_one: '{{count, integer}} başka kontrol',
    otherTopics_other: '{{count, integer}} başka kontrol',
  },
  topic: {
    speed: 'hız',
    title: 'sayfa başlıkları',
    meta: 'meta tanım',
    headings: 'ana başlık',
    alt: 'alternatif metin',
    canonical: 'standart URL',
    robots: 'tarama izni',
    sitemap: 'site haritası',
    brokenLinks: 'çalışan bağlantılar',
    https: 'HTTPS güvenliği',
  },
} satisfies Translation<typeof english>;
