import type english from '../en/audit';
import type { Translation } from '../translation';

export default {
  run: 'Siteyi denetle',
  severities: { fail: 'Hata', warn: 'Uyarı', pass: 'Geçti' },
  groups: { fail: 'Önce bunları düzeltin', warn: 'İyileştirmeye değer', pass: 'Sorunsuz' },
  changes: { new: 'Yeni', fixed: 'Düzeldi' },
  checks: {
    title: {
      name: 'Sayfa başlıkları',
      question: 'Her sayfanın net bir başlığı var mı?',
      passed: 'Her sayfanın başlığı uygun',
      about:
        'Başlık, arama sonuçlarında tıklanan bağlantıdır. Kontrol edilen her sayfada 10–60 karakterlik bir başlık var.',
    },
    meta: {
      name: 'Meta tanım',
      question: 'Bağlantınızın altında görünecek metin var mı?',
      passed: 'Her sayfanın meta tanımı var',
      about:
        'Meta tanım, arama sonuçlarında bağlantınızın altındaki metindir. Kontrol edilen her sayfada 50–160 karakterlik bir tanım var.',
    },
    headings: {
      name: 'Ana başlık',
      question: 'Her sayfada tek bir ana başlık var mı?',
      passed: 'Her sayfada tek ana başlık var',
      about:
        'Ana başlık (H1), arama motorlarına ve ekran okuyuculara sayfanın konusunu söyler. Kontrol edilen her sayfada yalnızca bir tane var.',
    },
    alt: {
      name: 'Alternatif metin',
      question: 'Görsellerde ne olduğu anlaşılıyor mu?',
      passed: 'Alternatif metni eksik görsel yok',
      about:
        'Görsel araması ve ekran okuyucular, alternatif metin denen kısa açıklamayı kullanır. Süs olarak işaretlenen görsellerde gerekmez.',
    },
    canonical: {
      name: 'Standart URL',
      question: 'Her sayfa tercih ettiği adresi belirtiyor mu?',
      passed: 'Her sayfanın standart URL’si var',
      about:
        'Bir sayfa birden fazla adresten açılabilir. Kontrol edilen her sayfada, arama motorlarına hangisini göstereceklerini söyleyen canonical etiketi var.',
    },
    robots: {
      name: 'Tarama izni',
      question: 'robots.txt arama motorlarına izin veriyor mu?',
      passed: 'Site arama motorlarına açık',
      about:
        'robots.txt dosyanız açılıyor ve ana sayfayı Google’a, Bing’e ya da Yandex’e kapatan bir kural yok.',
    },
    sitemap: {
      name: 'Site haritası',
      question: 'Sayfalarınızın bir listesi var mı?',
      passed: 'Site haritanız çalışıyor',
      about:
        'Site haritası, arama motorlarının yeniler dahil tüm sayfalarınızı bulmasını sağlar. Sizinki açılıyor ve boş değil.',
    },
    brokenLinks: {
      name: 'Kırık bağlantılar',
      question: 'Sayfalar arası bağlantılar çalışıyor mu?',
      passed: 'Kırık bağlantı bulunmadı',
      about:
        'Denetim, ana sayfadan başlayarak site içindeki en fazla 20 bağlantıyı izler. Hiçbiri hata vermedi.',
    },
    https: {
      name: 'HTTPS güvenliği',
      question: 'Site her zaman HTTPS ile açılıyor mu?',
      passed: 'Site her zaman HTTPS ile açılıyor',
      about: 'http:// adresi https:// adresine yönlendiriyor ve tarayıcılar sertifikaya güveniyor.',
    },
  },
  firstRun: {
    title: 'Neyi düzelteceğinizi öğrenin',
    message:
      'Sitepano ana sayfanızı ve site içindeki en fazla {{count}} bağlantıyı okur, neyi değiştirmeniz gerektiğini adım adım gösterir.',
    checks: 'Neler kontrol edilir?',
  },
  progress: {
    starting: 'Siteniz açılıyor…',
    pages: '{{completed}}/{{total}} sayfa okundu',
    finishing: 'Son kontroller yapılıyor…',
    hint: 'Sekme değiştirseniz de devam eder.',
  },
  summary: {
    toFix_one: '{{count}} sorun bulundu',
    toFix_other: '{{count}} sorun bulundu',
    toImprove_one: '{{count}} öneri var',
    toImprove_other: '{{count}} öneri var',
    allPassed: 'Her şey yolunda',
    pageCount_one: '{{count}} sayfa',
    pageCount_other: '{{count}} sayfa',
    severityCounts: 'Hata: {{fail}}. Uyarı: {{warn}}. Geçen: {{pass}}.',
  },
  finding: {
    moreIssues_one: '{{headline}}; {{count}} sorun daha var',
    moreIssues_other: '{{headline}}; {{count}} sorun daha var',
    worth: '{{severity}} · {{count}} puan değerinde',
    problems: 'Bulunan sorunlar',
    affectedPages: 'Etkilenen sayfalar',
    showAll: 'Tümünü göster ({{count}})',
    notListed: 'Burada listelenmeyen {{count}} tane daha var.',
    howToFix: 'Nasıl düzeltilir?',
    howToFixIn: '{{platform}} panelinde nasıl düzeltilir?',
    checkedPages_one: '{{count}} sayfa kontrol edildi.',
    checkedPages_other: '{{count}} sayfa kontrol edildi.',
    checkedLinks_one: '{{count, integer}} bağlantı kontrol edildi.',
    checkedLinks_other: '{{count, integer}} bağlantı kontrol edildi.',
    checkedImages_one: '{{count, integer}} görsel kontrol edildi.',
    checkedImages_other: '{{count, integer}} görsel kontrol edildi.',
  },
  preview: {
    label: 'Arama sonucu önizlemesi',
    noTitle: 'Başlığınız burada görünür ({{min}}–{{max}} karakter)',
    noDescription: 'Meta tanımınız burada görünür ({{min}}–{{max}} karakter)',
  },
  evidence: {
    length_one: '{{count, integer}} karakter',
    length_other: '{{count, integer}} karakter',
    count: '{{count, integer}} tane bulundu:',
    noText: '(metin yok)',
    endsHead: 'Head bölümü bu öğeyle kapanıyor:',
    images: '{{total, integer}} görselden {{missing, integer}} tanesinde yok',
    linkText: 'Bağlantı metni:',
    linkSource: 'Bağlantının yeri: {{page}}',
    expiresAt: 'Sertifika bitiş tarihi: {{date}}',
    status: 'HTTP {{status}}',
    errorStatus: 'Hata {{status}}',
    fetchErrors: {
      hostNotFound: 'Alan adı bulunamadı',
      addressNotPublic: 'Adres herkese açık değil',
      connectionRefused: 'Bağlantı reddedildi',
      connectionFailed: 'Bağlantı koptu',
      timeout: 'Zamanında yanıt gelmedi',
      redirectLoop: 'Yönlendirme döngüsü',
      invalidRedirect: 'Geçersiz yönlendirme',
      invalidBody: 'Yanıt okunamadı',
    },
  },
  notes: {
    title: 'Bilginize',
    noindexPages_one:
      '{{count}} sayfa “noindex” ile aramadan gizlenmiş. Bu genellikle bilerek yapıldığı için içeriği kontrol edilmedi.',
    noindexPages_other:
      '{{count}} sayfa “noindex” ile aramadan gizlenmiş. Bu genellikle bilerek yapıldığı için içerikleri kontrol edilmedi.',
    needsJavaScript_one:
      '{{count}} sayfanın içeriği JavaScript ile yükleniyor. Bu denetim kod çalıştırmaz; Google daha fazlasını görüyor olabilir.',
    needsJavaScript_other:
      '{{count}} sayfanın içeriği JavaScript ile yükleniyor. Bu denetim kod çalıştırmaz; Google daha fazlasını görüyor olabilir.',
    truncatedPages_one: '{{count}} sayfa çok büyük olduğu için yalnızca başı kontrol edildi.',
    truncatedPages_other: '{{count}} sayfa çok büyük olduğu için yalnızca başları kontrol edildi.',
    deadlineReached_one: 'Site yavaş olduğu için {{count}} bağlantıyı kontrol etmeye süre yetmedi.',
    deadlineReached_other:
      'Site yavaş olduğu için {{count}} bağlantıyı kontrol etmeye süre yetmedi.',
  },
  more: 'Diğer',
  pages: {
    title: 'Sayfa sayfa',
    subtitle: 'Denetimin açtığı tüm adresler',
    needAttention_one: '{{count}} sayfada sorun var',
    needAttention_other: '{{count}} sayfada sorun var',
    allFine: 'Sayfalarda sorun yok',
    homePage: 'Ana sayfa',
    open: 'Sayfayı aç',
    inspect: 'URL denetimi',
    inspectNamed: 'URL denetimi: {{page}}',
    noRunTitle: 'Henüz denetim yok',
    noRunMessage: 'Sayfalarınızı burada görmek için bir denetim başlatın.',
    goToAudit: 'Denetime git',
    states: {
      checked: 'Sorun yok',
      noindex: 'Aramadan gizlendiği için kontrol edilmedi',
      notHtml: 'Sayfa değil, dosya. Bağlantı çalışıyor',
      redirectsAway: 'Denetim dışındaki bir adrese yönlendiriyor',
      broken: 'Açılmıyor',
      blocked: 'Bot koruması kontrolü durdurdu',
      noResponse: 'Kontrol edilemedi',
    },
  },
  share: {
    send: 'Geliştiriciye gönder',
    sendAll: 'Tümünü geliştiriciye gönder',
    sendAllHint: 'Tüm sorunlar, sayfaları ve adımlarıyla',
    heading: '{{domain}} SEO denetimi',
    context: 'Puan: {{score}}/100. Kontrol edilen sayfa: {{count}}. Tarih: {{date}}.',
    request: 'Aşağıdakilere bakabilir misiniz?',
    signature: 'Sitepano ile gönderildi',
  },
} satisfies Translation<typeof english>;
