import type english from '../en/search';
import type { Translation } from '../translation';

export default {
  engineSwitch: { label: 'Arama motoru', all: 'Tümü' },
  values: {
    clicks_one: '{{count, integer}} tıklama',
    clicks_other: '{{count, integer}} tıklama',
    impressions_one: '{{count, integer}} gösterim',
    impressions_other: '{{count, integer}} gösterim',
    ctr: 'tıklama oranı {{value}}',
    position: 'konum\u00A0{{value}}',
    none: 'veri yok',
  },
  change: { new: 'yeni', points: '{{value}} puan' },
  headline: {
    allEngines: 'Aramalar',
    thisWeek: 'bu hafta',
    pastWeek: '{{range}} haftasında',
    rise: '{{source}} {{week}} {{percent}} daha fazla ziyaret getirdi.',
    drop: '{{source}} {{week}} {{percent}} daha az ziyaret getirdi.',
    unchanged: '{{source}} {{week}} yaklaşık önceki haftaki kadar ziyaret getirdi.',
    unchangedDetail: 'Değişim {{percent}}.',
    visits_one: '{{source}} {{week}} {{count, integer}} ziyaret getirdi.',
    visits_other: '{{source}} {{week}} {{count, integer}} ziyaret getirdi.',
    noClicks: '{{source}} {{week}} ziyaret getirmedi.',
    seenOnly_one: 'Yine de siteniz sonuçlarda bir kez göründü.',
    seenOnly_other: 'Yine de siteniz sonuçlarda {{count, integer}} kez göründü.',
    neverSeen: 'Siteniz sonuçlarda görünmedi. Yeni sitelerde bu birkaç hafta sürebilir.',
    noComparison: 'Karşılaştırılacak tam bir hafta henüz yok.',
    new: 'Bu yeni: önceki hafta hiç ziyaret yoktu.',
    newWithinVariation: 'Önceki hafta hiç yoktu. Bu site için olağan bir dalgalanma.',
    fewClicks: 'Önceki hafta {{previousClicks}} ziyaret vardı. Bu site için olağan bir dalgalanma.',
    withinVariation: 'Bu site için olağan bir dalgalanma.',
    drivers: {
      rise: {
        impressions: 'Gerçek bir artış: gösterimleriniz arttı.',
        position: 'Gerçek bir artış: konumunuz iyileşti.',
        ctr: 'Gerçek bir artış: tıklama oranınız yükseldi.',
      },
      drop: {
        impressions: 'Gerçek bir düşüş: gösterimleriniz azaldı.',
        position: 'Gerçek bir düşüş: konumunuz geriledi.',
        ctr: 'Gerçek bir düşüş: tıklama oranınız azaldı.',
      },
    },
    ranges: '{{current}}, önceki hafta {{previous}}',
    explain: 'Değişimi nasıl yorumluyoruz?',
    explanation:
      'Ziyaretler, özellikle küçük sitelerde, kendiliğinden de artıp azalır. Bir değişimi gerçek saymamız için en az 5 tıklama olması ve rastlantıyla ancak 20 haftada bir görülecek kadar büyük olması gerekir.',
    lag: 'Arama motorları verileri yaklaşık üç gün gecikmeyle yayınlar. Bu yüzden “bu hafta”, tamamlanmış son 7 gündür.',
  },
  loading: { title: 'Verileriniz alınıyor…', caption: 'İlk seferde birkaç saniye sürer.' },
  unavailable: { title: 'Henüz veri yok.', caption: 'İlk güncellemeden sonra burada görünür.' },
  notConnected: {
    title: 'Aramadan gelen ziyaretleri görün.',
    caption: 'Hız, Denetim ve SSL, hesap bağlamadan da çalışır.',
  },
  checks: {
    hasProblem: 'Sitenizde düzeltilecek noktalar var.',
    noProblem: 'Şimdilik acil bir sorun yok.',
    audit: 'SEO denetimi puanı',
    speed: 'Performans puanı',
    notRun: 'Henüz ölçülmedi',
  },
  chart: {
    titles: {
      day: {
        clicks: 'Günlük tıklama',
        impressions: 'Günlük gösterim',
        ctr: 'Günlük tıklama oranı',
        position: 'Günlük konum',
      },
      week: {
        clicks: 'Haftalık tıklama',
        impressions: 'Haftalık gösterim',
        ctr: 'Haftalık tıklama oranı',
        position: 'Haftalık konum',
      },
    },
    periods: { month: '28 gün', quarter: '3 ay', year: '12 ay' },
    days_one: '{{count}} gün',
    days_other: '{{count}} gün',
    chooseMetric: 'Grafikteki ölçüm',
    choosePeriod: 'Dönem',
    control: '{{label}}: {{value}}',
    summary: '{{title}}, {{range}}: {{total}}.',
    incomplete: 'Veri eksik',
  },
  table: {
    title_one: 'Son gün',
    title_other: 'Son {{count, integer}} gün',
    before: 'Önce',
    now: 'Şimdi',
    change: 'Değişim',
    unavailable: 'Veri yok',
    littleData: 'Az veriye dayanıyor',
    explainHint: 'Bu ölçümü açıklar',
  },
  engines: {
    title: 'Arama motoruna göre',
    description: 'Hepsinde verisi olan günler toplandı.',
    share: 'Tıklama payı {{percent}}',
    notCounted: 'Toplama dahil değil',
  },
  metrics: {
    clicks: {
      title: 'Tıklama sayısı',
      summary: 'Arama sonuçlarından gelen ziyaretler',
      explanation:
        'Arama sonuçlarında sitenize kaç kez tıklandığı. Reklamlar ve doğrudan ziyaretler sayılmaz; bu yüzden analiz aracınızda farklı bir sayı görürsünüz.',
      reading:
        'Tıklamaları iki şey belirler: ne sıklıkta göründüğünüz ve görenlerin kaçının sizi seçtiği.',
    },
    impressions: {
      title: 'Gösterim sayısı',
      summary: 'Sonuçlarda kaç kez göründüğünüz',
      explanation:
        'Tıklansın ya da tıklanmasın, sitenizin bağlantısının açılan bir sonuç sayfasında kaç kez yer aldığı.',
      reading: 'Gösterimler mevsime ve kaç farklı aramada göründüğünüze göre değişir.',
    },
    ctr: {
      title: 'Tıklama oranı (TO)',
      summary: 'Tıklamaların gösterimlere oranı',
      explanation:
        'Gösterimlerin ne kadarının tıklamaya dönüştüğü. %3, sitenizi gören yüz kişiden üçünün ziyaret ettiği anlamına gelir.',
      reading:
        'En çok konumunuza, sonra başlığınıza ve meta tanımınıza bağlıdır. Değişim puanla gösterilir: %2,4’ten %2,7’ye çıkış +0,3 puandır.',
    },
    position: {
      title: 'Ortalama konum',
      summary: 'Sonuçlardaki sıranız; küçüldükçe iyileşir',
      explanation:
        'Sitenizin sonuçlardaki ortalama sırası. 1 en üsttür, 1–10 arası genellikle ilk sayfadır; yani sayı ne kadar küçükse o kadar iyidir. Gösterimi çok olan günler daha ağır basar.',
      reading:
        'İyi bir nedenle de gerileyebilir: yeni aramalarda alt sıralarda görünmek ortalamayı kötüleştirir. 20 gösterimin altında az veriye dayanır. Bing günlük konum vermez.',
    },
  },
  stale: {
    title: '{{engine}} bağlantısı kesildi',
    message: 'Bu veriler saklanıyor ama artık güncellenmiyor.',
    action: 'Yeniden bağla',
  },
  engineError: '{{engine}}: {{error}}',
  chooseProperty: 'Başka bir mülk seç',
  status: {
    title: 'Bu site',
    ssl: 'SSL ve erişim',
    connections: 'Bağlı hesaplar',
    noLink: 'Bağlı arama motoru yok',
  },
  nextActions: {
    title: 'Sıradaki adımlar',
    availability: 'Ne anlama geldiğine ve çözümüne bakın',
    indexingBlocked: {
      title: 'Sitenizin dizine eklenmesine izin verin',
      subtitle: 'Son denetimde ana sayfanız aramaya kapalı çıktı',
    },
    trafficDrop: {
      title: '{{percent}} oranındaki düşüşü inceleyin',
      subtitle: 'Bu site için olağan dalgalanmanın ötesinde',
    },
    failedChecks_one: 'Denetimdeki {{count}} hatayı düzeltin',
    failedChecks_other: 'Denetimdeki {{count}} hatayı düzeltin',
    poorSpeed: {
      title: 'Ana sayfanızı hızlandırın',
      subtitle: '100 üzerinden {{score}} puan aldı',
    },
    opportunity: {
      title: '“{{query}}” sorgusuna göz atın',
      subtitle: 'Şimdiden görünüyorsunuz: konum {{position}}',
    },
    firstAudit: {
      title: 'İlk denetiminizi yapın',
      subtitle: 'Arama motorlarının gözünden dokuz kontrol',
    },
    firstSpeedTest: {
      title: 'Sitenizin hızını ölçün',
      subtitle: 'Ziyaretçilerin ne kadar beklediğini görün',
    },
    allClear: {
      title: 'Acil bir şey yok',
      subtitle: 'Son kontrollerde ilgilenmeniz gereken bir şey çıkmadı',
    },
  },
} satisfies Translation<typeof english>;
