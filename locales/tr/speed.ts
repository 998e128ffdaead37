import type english from '../en/speed';
import type { Translation } from '../translation';

export default {
  strategy: { label: 'Test cihazı', mobile: 'Mobil', desktop: 'Masaüstü' },
  rating: { good: 'İyi', needsWork: 'İyileştirilmeli', poor: 'Kötü' },
  notMeasured: 'Ölçülemedi',
  exactMilliseconds: '{{value, integer}}\u00A0ms',
  run: {
    start: 'Hızı ölç',
    running: 'Ana sayfanız test ediliyor…',
    runningHint: 'Bir dakika kadar sürebilir. Sekme değiştirseniz de devam eder.',
    overdueHint: 'Test sürüyor. Yavaş sayfalarda iki dakikayı bulabilir.',
    elapsed: '{{count, integer}}\u00A0sn. geçti',
  },
  empty: {
    title: {
      mobile: 'Siteniz telefonda ne kadar hızlı?',
      desktop: 'Siteniz bilgisayarda ne kadar hızlı?',
    },
    message: 'Google PageSpeed ana sayfanızı açar, puanlar ve onu nelerin yavaşlattığını listeler.',
  },
  score: {
    label: 'Performans puanı',
    verdict: { good: 'Hızlı', needsWork: 'Biraz yavaş', poor: 'Yavaş' },
    none: 'PageSpeed, puan için gereken ölçümlerin hepsini yapamadı.',
    explanation:
      'Google, beş laboratuvar ölçümünü tek bir puanda birleştirir. Payları şöyledir: engelleme süresi %30, ana içerik %25, düzen kayması %25, ilk içerik %10, görsel ilerleme %10.',
    variance:
      'Testler arasında birkaç puanlık fark normaldir. Yüksek puan, daha iyi bir sıralamayı garanti etmez.',
  },
  lab: {
    title: 'Laboratuvar testi',
    caption: {
      mobile: 'Orta seviye telefon ve yavaş 4G ile tek ziyaret',
      desktop: 'Kablolu internetli bir bilgisayarda tek ziyaret',
    },
    desktopNote:
      'Google masaüstünü bu sınırlardan daha sıkı puanlar; bu yüzden puan, renklere bakarak beklediğinizden düşük çıkabilir.',
  },
  field: {
    title: 'Gerçek ziyaretçiler',
    caption: '28 gün · 75. yüzdelik dilim',
    period: '{{range}} · 75. yüzdelik dilim',
    insufficient: 'Yeterli gerçek kullanıcı verisi yok',
    insufficientHint: 'Chrome bu değerleri yalnızca yeterince ziyaret alan siteler için yayınlar.',
    failed: 'Gerçek kullanıcı verileri alınamadı',
    failedHint: 'Laboratuvar sonuçları eksiksiz. Bu değerler için testi tekrarlayın.',
    noData: 'Veri yok',
    verdict: {
      good: 'Ziyaretçilerin çoğu iyi bir deneyim yaşıyor.',
      needsWork: 'Bazı ziyaretçiler sitede aksama hissediyor.',
      poor: 'Birçok ziyaretçi kötü bir deneyim yaşıyor.',
    },
    note: 'Son 28 günde sitenin tamamına yapılan gerçek Chrome ziyaretlerinde ölçüldü. Her dört ziyaretin üçünde sonuç bu kadar ya da daha iyiydi.',
  },
  metric: {
    lcp: {
      name: 'Ana içerik',
      acronym: 'LCP',
      fullName: 'Largest Contentful Paint',
      sentence: 'Ana içerik {{value}} sonra görünüyor.',
      explanation:
        'Ziyaretçinin en büyük görseli ya da metin bloğunu ne kadar beklediğini gösterir. Ziyaretçi sayfanın açıldığını bu anda hisseder.',
      advice: 'En üstteki görseli küçültün ve her şeyden önce yüklenmesini sağlayın.',
    },
    cls: {
      name: 'Düzen kayması',
      acronym: 'CLS',
      fullName: 'Cumulative Layout Shift',
      sentence: {
        good: 'Sayfa yüklenirken yerinde duruyor.',
        needsWork: 'Sayfa yüklenirken biraz kayıyor.',
        poor: 'Sayfa yüklenirken çok kayıyor.',
      },
      explanation:
        'Sayfanın yüklenirken kendiliğinden ne kadar kaydığını gösterir. İçerik kayınca insanlar okudukları yeri kaybeder ya da yanlış yere dokunur. Sıfır, hiç kayma olmadığı anlamına gelir.',
      advice: 'Görseller, reklamlar ve duyurular için yüklenmeden önce yer ayırın.',
    },
    fcp: {
      name: 'İlk içerik',
      acronym: 'FCP',
      fullName: 'First Contentful Paint',
      sentence: 'Ekran ilk {{value}} boyunca boş kalıyor.',
      explanation: 'İlk metin ya da görsel belirene kadar ekranın ne kadar boş kaldığını gösterir.',
      advice: 'Sunucunuzda önbelleği açın, başlangıçta daha az yazı tipi ve stil dosyası yükleyin.',
    },
    tbt: {
      name: 'Engelleme süresi',
      acronym: 'TBT',
      fullName: 'Total Blocking Time',
      sentence: 'Sayfa yüklenirken {{value}} boyunca tepki vermiyor.',
      goodSentence: 'Sayfa yüklenirken de tepki veriyor.',
      explanation:
        'Komut dosyalarının, yükleme sırasında sayfayı ne kadar süre tepkisiz bıraktığını gösterir. Bu bir laboratuvar tahminidir; asıl tepki süresi (INP) yalnızca gerçek ziyaretçilerle ölçülür.',
      advice: 'Artık kullanmadığınız uygulamaları, eklentileri ve izleme kodlarını kaldırın.',
    },
    speedIndex: {
      name: 'Görsel ilerleme',
      acronym: 'Hız Endeksi',
      fullName: 'Speed Index',
      sentence: 'Ekran yaklaşık {{value}} içinde doluyor.',
      explanation: 'Sayfanın görünen bölümünün ne kadar çabuk dolduğunu gösterir.',
      advice: 'Önce sayfanın üst kısmını yükleyin, gerisini sonraya bırakın.',
    },
    inp: {
      name: 'Dokunmaya tepki',
      acronym: 'INP',
      fullName: 'Interaction to Next Paint',
      sentence: 'Sayfa bir dokunuşa {{value}} içinde tepki veriyor.',
      explanation:
        'Sayfanın bir dokunuşa, tıklamaya ya da tuşa ne kadar sürede tepki verdiğini gösterir. Laboratuvar testi sayfaya hiç dokunmadığı için yalnızca gerçek ziyaretçilerle ölçülür.',
      advice:
        'Gerekmeyen komut dosyalarını, özellikle sohbet, reklam ve izleme araçlarını kaldırın.',
    },
  },
  sheet: {
    upTo: 'En çok {{value}}',
    between: '{{from}} – {{to}}',
    over: '{{value}} üzeri',
    advice: 'Genellikle ne işe yarar?',
    hint: 'Bu ölçümü açıklar',
  },
  improvements: {
    title: 'En etkili iyileştirmeler',
    caption: 'Kazançlar PageSpeed’in tahminidir.',
    none: 'PageSpeed, zaman kazandıracak bir iyileştirme bulmadı.',
    savings: {
      time: 'Yaklaşık {{value}} kazandırır',
      cls: 'Düzen kaymasını {{value}} azaltır',
      bytes: '{{value}} daha az veri',
    },
    openReport: 'Dosyaları PageSpeed’de gör',
  },
  audit: {
    'image-delivery-insight': {
      title: 'Görselleri hafifletin',
      advice:
        'Bazı görseller ekranda göründüklerinden çok daha büyük. Yüklemeden önce küçültün ve WebP ya da AVIF olarak kaydedin.',
    },
    'render-blocking-insight': {
      title: 'Önce sayfayı gösterin',
      advice:
        'Tarayıcı, herhangi bir şey göstermeden önce bazı stil ve komut dosyalarını bekliyor. Başta gerekmeyenleri sonradan yükleyin.',
    },
    'cache-insight': {
      title: 'Tarayıcı önbelleğinden yararlanın',
      advice:
        'Geri gelen ziyaretçiler aynı dosyaları yeniden indiriyor. Sunucunuzda ya da CDN’de görsellere, yazı tiplerine ve komut dosyalarına uzun bir önbellek süresi verin.',
    },
    'document-latency-insight': {
      title: 'Sunucunun ilk yanıtını hızlandırın',
      advice:
        'Sayfanın kendisi geç geliyor. Sunucunuzda sayfa önbelleğini ve sıkıştırmayı açın, gereksiz yönlendirmeleri kaldırın.',
    },
    'unused-javascript': {
      title: 'Kullanılmayan kodları kaldırın',
      advice:
        'Sayfa, hiç çalıştırmadığı JavaScript kodlarını indiriyor. Artık kullanmadığınız uygulamaları, eklentileri ve etiketleri kaldırın.',
    },
    'legacy-javascript-insight': {
      title: 'Eski tarayıcı kodlarını kaldırın',
      advice:
        'Bazı JavaScript kodları artık neredeyse hiç kullanılmayan tarayıcılar için yazılmış. Temanızı ve eklentilerinizi güncelleyin ya da bir geliştiriciden destek alın.',
    },
    'duplicated-javascript-insight': {
      title: 'Aynı kodu iki kez yüklemeyin',
      advice:
        'Aynı JavaScript kodu, çoğunlukla aynı işi yapan eklentiler yüzünden birden fazla kez indiriliyor. Yalnızca birini bırakın.',
    },
    'bootup-time': {
      title: 'Daha az JavaScript çalıştırın',
      advice:
        'Komut dosyaları sayfayı tepki veremeyecek kadar meşgul ediyor. Gerekmeyen slaytları ve araçları kaldırın, kalanları sayfa göründükten sonra yükleyin.',
    },
    'mainthread-work-breakdown': {
      title: 'Tarayıcının yükünü azaltın',
      advice:
        'Sayfanın hesaplanıp çizilmesi uzun sürüyor. Ana sayfada daha az bölüm, animasyon ve efekt kullanın.',
    },
    'unused-css-rules': {
      title: 'Kullanılmayan stilleri kaldırın',
      advice:
        'Sayfa, çoğunlukla tema ya da sayfa oluşturucudan gelen, kullanmadığı CSS kodlarını indiriyor. Gerekmeyen özellikleri kapatın.',
    },
    'unminified-css': {
      title: 'Stil dosyalarını küçültün',
      advice:
        'Bazı CSS dosyalarında hâlâ boşluklar ve yorumlar var. Site altyapınızda, önbellek eklentinizde ya da CDN’de küçültmeyi (minify) açın.',
    },
    'unminified-javascript': {
      title: 'Komut dosyalarını küçültün',
      advice:
        'Bazı JavaScript dosyalarında hâlâ boşluklar ve yorumlar var. Site altyapınızda, önbellek eklentinizde ya da CDN’de küçültmeyi (minify) açın.',
    },
    'lcp-discovery-insight': {
      title: 'Önce en üstteki görseli yükleyin',
      advice:
        'Tarayıcı en önemli görseli geç buluyor. Bu görselde geç yüklemeyi (lazy load) kapatın ve ona yüksek öncelik verin.',
    },
    'cls-culprits-insight': {
      title: 'Sayfanın kaymasını önleyin',
      advice:
        'Üstte bir şey yüklendiğinde içerik kayıyor. Reklamlar, duyurular ve gömülü videolar için baştan yer ayırın.',
    },
    'unsized-images': {
      title: 'Görseller için yer ayırın',
      advice:
        'Bazı görsellerin genişliği ve yüksekliği belirtilmediği için sayfa, görseller gelince kayıyor. Her görselde ikisini de belirtin.',
    },
    'font-display-insight': {
      title: 'Yazı tipi yüklenirken metni gösterin',
      advice:
        'Metin, yazı tipi gelene kadar görünmüyor. Daha az web yazı tipi kullanın ve font-display değerini swap yapın.',
    },
    'network-dependency-tree-insight': {
      title: 'İndirme zincirlerini kısaltın',
      advice:
        'Bazı dosyalar ancak başka dosyalar geldikten sonra isteniyor. Önemli olanları önceden yükleyin, gerisini kaldırın.',
    },
    'modern-http-insight': {
      title: 'Güncel bir HTTP sürümü kullanın',
      advice:
        'Dosyalar HTTP/1.1 ile sunuluyor. Barındırma firmanızdan HTTP/2 ya da HTTP/3 desteğini açmasını isteyin.',
    },
    'third-parties-insight': {
      title: 'Dış hizmetleri azaltın',
      advice:
        'Sohbet, reklam, video ve izleme hizmetleri sayfayı yavaşlatıyor. Gerekmeyenleri kaldırın, diğerlerini sonradan yükleyin.',
    },
  },
  unknownAudit: {
    title: {
      lcp: 'Ana içeriği daha erken gösterin',
      fcp: 'İlk içeriği daha erken gösterin',
      tbt: 'Sayfanın tepkisini hızlandırın',
      cls: 'Sayfa düzenini sabit tutun',
      speedIndex: 'Ekranı daha çabuk doldurun',
      bytes: 'İndirilen veriyi azaltın',
    },
    advice: 'PageSpeed bu sayfayı hızlandırmanın bir yolunu daha buldu. Ayrıntılar tam raporda.',
  },
} satisfies Translation<typeof english>;
