import type english from '../en/report';
import type { Translation } from '../translation';

export default {
  title: 'Rapor',
  headline: 'Göndermeye hazır bir\u00A0PDF.',
  period: 'Dönem',
  recent: 'Son 28 gün',
  periodHints: {
    recent: 'Arama verileri önceki 28 günle karşılaştırılır.',
    month: 'Arama verileri bir önceki ayla karşılaştırılır.',
  },
  summaryHint: 'Sonuç, temel veriler ve sıradaki adımlar',
  noDataYet: 'Henüz veri yok',
  language: 'Rapor dili',
  note: {
    label: 'Not (isteğe bağlı)',
    placeholder: 'İlk sayfanın başında yer alır',
    tooLong:
      'Notunuz {{count, integer}} karakter. En fazla {{maximum, integer}} karakter olabilir.',
  },
  logo: {
    title: 'Logonuz',
    add: 'Logo ekle',
    hint: 'Her raporda yer alır',
    pro: 'Pro',
    replace: 'Değiştir',
    remove: 'Kaldır',
    lapsed: 'Ücretsiz planda raporlara logonuz eklenmez.',
  },
  share: 'PDF oluştur ve paylaş',
  chooseSection: 'Bir bölüm seç',
  document: {
    title: 'Site raporu',
    fileName: '{{domain}}-rapor-{{date}}.pdf',
    asOf: '{{date}} itibarıyla',
    change: 'Değişim',
    nextActions: 'Sıradaki adımlar',
    sections: {
      summary: 'Özet',
      search: 'Arama performansı',
      movers: 'Yükselenler ve düşenler',
      keywords: 'Anahtar kelimeler',
      speed: 'Hız',
      audit: 'SEO denetimi',
      ssl: 'SSL ve erişim',
      competitors: 'Rakipler',
    },
    noData: {
      summary: 'Henüz veri yok.',
      search: 'Bu dönemin tamamı için arama motoru verisi yok.',
      movers: 'Bu dönem için Google’dan sorgu ya da sayfa verisi yok.',
      keywords: 'Henüz verisi olan bir anahtar kelime yok.',
      speed: 'Sitenin hızı henüz test edilmedi.',
      audit: 'Site henüz denetlenmedi.',
      ssl: 'Sertifika henüz kontrol edilmedi.',
      competitors: 'Henüz karşılaştırılan bir rakip yok.',
    },
    verdict: {
      allEngines: 'Arama motorları',
      visits_one: '{{source}} {{count, integer}} ziyaret getirdi.',
      visits_other: '{{source}} {{count, integer}} ziyaret getirdi.',
      rise_one: '{{source}} {{count, integer}} ziyaret getirdi; önceki dönemden {{percent}} fazla.',
      rise_other:
        '{{source}} {{count, integer}} ziyaret getirdi; önceki dönemden {{percent}} fazla.',
      drop_one: '{{source}} {{count, integer}} ziyaret getirdi; önceki dönemden {{percent}} az.',
      drop_other: '{{source}} {{count, integer}} ziyaret getirdi; önceki dönemden {{percent}} az.',
      lengths: 'Raporlanan ay {{current}}, önceki ay {{previous}} gün sürdü.',
    },
    search: {
      chart: 'Günlük tıklama sayısı',
      dashed: '(kesikli çizgi)',
      glossary:
        'Tıklama, arama sonuçlarından gelen bir ziyarettir; gösterim ise sonuçlarda bir kez görünmektir. Konum değeri ne kadar küçükse o kadar iyidir.',
    },
    movers: {
      query: {
        winners: 'Yükselen sorgular',
        losers: 'Düşen sorgular',
      },
      page: {
        winners: 'Yükselen sayfalar',
        losers: 'Düşen sayfalar',
      },
      none: 'Yok',
    },
    keywords: {
      keyword: 'Anahtar kelime',
      caption:
        '{{engine}} · {{range}}, önceki 28 güne göre. Tire, bu günlerde veri olmadığını gösterir.',
    },
    audit: {
      pageCount_one: '{{count, integer}} sayfada dokuz kontrol',
      pageCount_other: '{{count, integer}} sayfada dokuz kontrol',
      more_one: 'Ve {{count, integer}} tane daha',
      more_other: 'Ve {{count, integer}} tane daha',
    },
    ssl: {
      expiry: 'Sertifika bitiş tarihi: {{date}}.',
    },
    madeWith: 'Sitepano ile hazırlandı.',
    noRankingPromise: 'Bu rapor sıralamada yükselme vaat etmez.',
  },
} satisfies Translation<typeof english>;
