import type english from '../en/insights';
import type { Translation } from '../translation';

export default {
  winnersAndLosers: {
    title: 'Yükselenler ve düşenler',
    description: 'Google tıklamalarında önceki 28 güne göre en büyük değişimler, {{range}}.',
    none: 'Henüz gösterilecek bir tıklama değişimi yok.',
    failed: 'Bu veriler yüklenemedi',
    seeAll: 'Tüm listeleri gör',
    seeAllHint: 'Yeniler, kaybedilenler, ülkeler ve cihazlar',
  },
  breakdownTitle: 'Google ayrıntıları',
  comparedRanges: '{{current}} · önceki dönem {{previous}}',
  before: 'Önceki: {{value}}',
  dimensionLabel: 'Liste',
  dimensions: {
    query: 'Sorgular',
    page: 'Sayfalar',
    country: 'Ülkeler',
    device: 'Cihazlar',
  },
  headlines: {
    query: 'İnsanlar ne arıyor?',
    page: 'Hangi sayfaya geliyorlar?',
    country: 'Hangi ülkeden geliyorlar?',
    device: 'Hangi cihazla arıyorlar?',
    week: 'Bu hafta ne değişti?',
  },
  counts: {
    query_one: '{{count, integer}} sorgu',
    query_other: '{{count, integer}} sorgu',
    page_one: '{{count, integer}} sayfa',
    page_other: '{{count, integer}} sayfa',
    country_one: '{{count, integer}} ülke',
    country_other: '{{count, integer}} ülke',
    device_one: '{{count, integer}} cihaz',
    device_other: '{{count, integer}} cihaz',
  },
  search: {
    query: 'Sorgularda ara',
    page: 'Sayfalarda ara',
    country: 'Ülkelerde ara',
    noMatch: 'Bu listede eşleşen bir şey yok.',
  },
  viewLabel: 'Göster',
  views: {
    all: {
      title: 'En çok tıklanan',
      rule: 'Bu dönemde görünen her şey.',
      empty: 'Google bu dönemde sitenizden bir şey göstermedi.',
    },
    winners: {
      title: 'Yükselenler',
      rule: 'Tıklaması artanlar; en büyük artış başta.',
      empty: 'Tıklaması artan yok.',
    },
    losers: {
      title: 'Düşenler',
      rule: 'Tıklaması azalanlar; en büyük kayıp başta.',
      empty: 'Tıklaması azalan yok.',
    },
    new: {
      title: 'Yeniler',
      rule: 'Önceki dönemde hiç görünmeyip şimdi tıklananlar.',
      empty: 'Tıklama getiren yeni bir şey yok.',
    },
    lost: {
      title: 'Kaybedilenler',
      rule: 'Önceden tıklanıp artık hiç görünmeyenler.',
      empty: 'Kaybedilen yok.',
    },
  },
  status: {
    new: 'yeni',
    lost: 'artık görünmüyor',
  },
  notes: {
    hiddenQueries:
      'Google nadir sorguları gizlilik nedeniyle göstermez; bu yüzden satırların toplamı genel toplamdan azdır.',
    truncated:
      'Google bu site için yalnızca en çok tıklananları listeler; listede olmayanlar yeni ya da kaybedilmiş sayılmaz. Kalanlar için arama yapın.',
    storedOnly:
      'Bunlar telefonda kayıtlı ilk satırlar. Kalanı için internet ve bağlı bir Google hesabı gerekir.',
  },
  devices: {
    MOBILE: 'Mobil',
    DESKTOP: 'Masaüstü',
    TABLET: 'Tablet',
  },
  unknownCountry: 'Bilinmeyen bölge',
  homePage: 'Ana sayfa',
  trackThis: 'Bu kelimeyi takip et',
  tracked: 'Takip ediliyor',
  inspectThis: 'URL’yi denetle',
  needsGoogle: {
    title: 'Bu veriler Google’dan gelir',
    message: 'Sorguları ve sayfaları görmek için bu siteyi Search Console’a bağlayın.',
  },
  opportunities: {
    title: 'Fırsatlar',
    headline_zero: 'Öne çıkan bir şey yok',
    headline_one: '{{count, integer}} arama göz atmaya değer',
    headline_other: '{{count, integer}} arama göz atmaya değer',
    caption: 'Google · {{range}}',
    estimate: {
      title: 'Bunlar tahmindir',
      message: 'Üzerinde çalışmaya değebilecek aramaları gösterir; sıralamada yükselme vaat etmez.',
    },
    empty: {
      title: 'Yeni fırsat yok',
      message: 'Google sitenizi daha çok aramada gösterdikçe yenileri burada görünür.',
    },
    nearFirstPage: {
      title: 'İlk sayfaya yakın',
      summary: 'Bu aramalarda zaten görünüyorsunuz. Bu bir tahmindir.',
      advice:
        'Aramayı ilgili sayfada daha kapsamlı yanıtlayın ve o sayfaya diğer sayfalarınızdan bağlantı verin.',
      row: 'Konum {{position}} · {{impressions}} gösterim',
    },
    rarelyClicked: {
      title: 'Görülüyor ama az tıklanıyor',
      summary: 'Bu konumda beklenenden çok daha az tıklanıyor. Bu bir tahmindir.',
      advice: 'Sayfanın başlığını ve meta tanımını aramayı yanıtlayacak şekilde yeniden yazın.',
      row: 'Konum {{position}} · {{impressions}} gösterimde {{clickRate}} tıklama',
    },
    track: 'Takip et: {{query}}',
    seeAll: 'Tümünü ve yapılacakları gör',
    rules:
      'İlk sayfaya yakın: konumu 10 ile 20 arasında olan ve en az 20 gösterim alan sorgular. Az tıklanan: ilk sayfada çıkıp en az 5 tıklama getirmesi beklenen ama beklenenin yarısına ulaşamayan sorgular.',
  },
} satisfies Translation<typeof english>;
