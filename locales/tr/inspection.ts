import type english from '../en/inspection';
import type { Translation } from '../translation';

const REQUEST_INDEXING =
  'Sayfayı Search Console’da açın ve **Dizine eklenmesini iste** seçeneğine dokunun.';

export default {
  hero: {
    question: 'Sayfanız Google’da mı?',
    caption: 'Google’ın bu sitedeki bir sayfa hakkında ne bildiğini görün.',
    allIndexed_one: 'Kontrol ettiğiniz sayfa Google’da.',
    allIndexed_other: 'Kontrol ettiğiniz {{count, integer}} sayfanın hepsi Google’da.',
    noneIndexed_one: 'Kontrol ettiğiniz sayfa Google’da yok.',
    noneIndexed_other: 'Kontrol ettiğiniz {{count, integer}} sayfanın hiçbiri Google’da yok.',
    someIndexed_one: 'Kontrol ettiğiniz {{total}} sayfadan {{count, integer}} tanesi Google’da.',
    someIndexed_other: 'Kontrol ettiğiniz {{total}} sayfadan {{count, integer}} tanesi Google’da.',
  },
  form: {
    label: 'Sayfa adresi ya da yolu',
    placeholder: '/hakkimizda',
    hint: '{{property}} içindeki bir sayfa',
    clear: 'Adresi temizle',
    submit: 'URL’yi denetle',
  },
  problems: {
    empty: 'Bir sayfa adresi ya da /hakkimizda gibi bir yol girin.',
    invalid: 'Bu bir web adresi değil. Adresi tarayıcınızın adres çubuğundan kopyalayın.',
    severalUrls: 'Her seferinde tek bir adres girin.',
    unsupportedScheme: 'Yalnızca http ya da https ile başlayan adresler denetlenebilir.',
    tooLong: 'Bu adres denetlenemeyecek kadar uzun.',
    outsideDomain: 'Bu sayfa başka bir sitede. {{property}} ya da bir alt alan adını kullanın.',
    outsideHost:
      'Bağlı mülk yalnızca {{property}} adresini kapsıyor. www’li, www’siz ve alt alan adlı adresler ayrı mülklerdir.',
    outsideScheme:
      'Bağlı mülk yalnızca {{property}} adresini kapsıyor. Google için http ve https ayrı mülklerdir.',
    outsidePath: 'Bağlı mülk yalnızca {{property}} altındaki sayfaları kapsıyor.',
  },
  noGoogle: {
    title: 'Bunu yalnızca Google bilir',
    message:
      'Bir sayfanın dizine eklenip eklenmediğini ve nedenini görmek için bu siteyi Search Console’a bağlayın.',
  },
  dailyQuota:
    'Google her mülk için günde 2.000 URL denetimine izin verir ve art arda gelen istekleri sınırlar. Bir dakika beklemek işe yaramazsa yarın deneyin.',
  homePage: 'Ana sayfa',
  history: 'Kontrol edilen sayfalar',
  suggestions: {
    title: 'Bakmaya değer',
    description: 'Ana sayfanız ve son SEO denetiminizdeki sayfalar.',
  },
  sheet: {
    running: 'Google’a soruluyor…',
    failed: 'Bu kez yanıt alınamadı',
    inspectAgain: 'URL’yi yeniden denetle',
  },
  outcomes: {
    indexed: 'Dizine eklendi',
    elsewhere: 'Başka bir adreste',
    excluded: 'Dizine eklenmedi',
    error: 'Hata',
    unknown: 'Sonuç yok',
  },
  facts: {
    coverage: 'Dizine ekleme durumu',
    lastCrawl: 'Son tarama',
    neverCrawled: 'Hiç taranmadı',
    crawlers: { mobile: 'mobil', desktop: 'masaüstü' },
  },
  canonical: {
    google: 'Google’ın seçtiği standart URL',
    declared: 'Sayfanın bildirdiği standart URL',
    none: 'Yok',
    match: 'İkisi aynı',
    mismatch: 'İkisi farklı',
    explanations: {
      different:
        'Google, canonical etiketinizi yalnızca bir öneri sayar. Bu içerik için diğer adresi daha uygun buldu ve sonuçlarda onu gösteriyor.',
      undeclared: 'Sayfada canonical etiketi olmadığı için adresi Google kendisi seçti.',
      unselected: 'Google yalnızca dizine eklediği içerikler için standart URL seçer.',
    },
  },
  nextSteps: 'Ne yapabilirsiniz?',
  openSearchConsole: 'Search Console’da aç',
  earlierResults: 'Önceki sonuçlar',
  diagnoses: {
    indexed: {
      label: 'Google’da',
      title: 'Bu sayfa Google’da',
      explanation:
        'Arama sonuçlarında görünebilir. Dizine eklenmiş olması kaçıncı sırada çıkacağını belirlemez.',
      steps:
        'Düzeltilecek bir şey yok. Sayfayı son taramadan sonra değiştirdiyseniz Search Console’da açıp **Dizine eklenmesini iste** seçeneğine dokunun.',
    },
    indexedButBlocked: {
      label: 'Google’da ama taranamıyor',
      title: 'Sayfa Google’da ama okunamıyor',
      explanation:
        'robots.txt dosyanız Google’ı engellediği için sayfa açıklamasız listelenebilir.',
      steps:
        'Sayfanın düzgün görünmesi için robots.txt dosyasındaki **Disallow** kuralını kaldırın.\nGizlemek istiyorsanız bu kuralı kaldırıp **noindex** etiketi ekleyin.',
    },
    alternate: {
      label: 'Başka adresi gösteriyor',
      title: 'Google başka bir adresi kullanıyor',
      explanation:
        'Bu adres aşağıdaki standart URL’ye yönlendiriyor ya da onu gösteriyor; Google da buna uyuyor. Genellikle istenen budur.',
      steps:
        'Dizine eklenip eklenmediğini görmek için standart URL’yi denetleyin.\nKendi bağlantılarınızda ve site haritanızda standart URL’yi kullanın.',
    },
    duplicate: {
      label: 'Kopya sayılıyor',
      title: 'Google bu sayfayı kopya sayıyor',
      explanation: 'Aynı içeriği başka bir adreste buldu ve onu tercih ediyor.',
      steps:
        'Google’ın seçtiği adresi açıp iki sayfayı karşılaştırın.\nAynıysa bu sayfayı oraya yönlendirin ya da **canonical** etiketine o adresi yazın.\nİkisi de görünmeliyse içeriklerini belirgin biçimde farklılaştırın.',
    },
    blockedByRobotsTxt: {
      label: 'robots.txt engelliyor',
      title: 'Siteniz Google’ı engelliyor',
      explanation:
        'robots.txt dosyasındaki bir kural Google’ın bu sayfayı okumasını önlüyor. Sepet ve hesap sayfaları için bu normaldir.',
      steps: `Sayfanın bulunmasını istiyorsanız robots.txt dosyasındaki **Disallow** kuralını kaldırın.\n${REQUEST_INDEXING}`,
    },
    blockedByNoindex: {
      label: 'noindex ile gizli',
      title: 'Bu sayfa aramadan gizlenmiş',
      explanation: 'Sayfada noindex kuralı olduğu için Google onu sonuçlarda göstermiyor.',
      steps: `Bulunmasını istiyorsanız sayfanın “arama motorlarından gizle” ayarını kapatın ya da **noindex** kuralını kaldırın.\n${REQUEST_INDEXING}`,
    },
    neverCrawled: {
      label: 'Henüz taranmadı',
      title: 'Google bu sayfayı henüz taramadı',
      explanation:
        'Yeni sayfaların bulunması günler ya da haftalar alabilir; bağlantı verilmediyse daha da uzun sürer.',
      steps: `www ve sondaki eğik çizgi dahil adresin yazımını kontrol edin.\nMenüden ya da başka bir sayfadan bağlantı verin ve sayfayı site haritanıza ekleyin.\n${REQUEST_INDEXING}`,
    },
    notSelected: {
      label: 'Tarandı, eklenmedi',
      title: 'Google taradı ama dizine eklemedi',
      explanation:
        'Google; yönlendiren, içeriği az olan ya da başkalarına benzeyen sayfaları dışarıda bırakabilir. Bu sayfayı ileride yine de ekleyebilir.',
      steps:
        'Sayfayı açıp başka bir yere yönlendirmediğinden emin olun.\nKendine özgü, yararlı içerik ekleyin ve ilgili sayfalardan bağlantı verin.\nBir iki hafta sonra URL’yi yeniden denetleyin.',
    },
    notFound: {
      label: 'Sayfa bulunamadı',
      title: 'Google burada bir sayfa bulamadı',
      explanation: 'Son taramada bu adres “bulunamadı” (404) yanıtı verdi.',
      steps:
        'Sayfa taşındıysa yeni adresine **301 yönlendirmesi** ekleyin.\nBilerek kaldırdıysanız ona giden bağlantıları da kaldırın.',
    },
    softNotFound: {
      label: 'Boş görünüyor',
      title: 'Bu sayfa Google’a boş görünüyor',
      explanation: 'Açılıyor ama bir hata sayfasına benziyor ya da neredeyse boş (soft 404).',
      steps:
        'Sayfa kalacaksa içeriğini ekleyin ve telefonda göründüğünden emin olun.\nKaldırıldıysa yönlendirin ya da **404** yanıtı vermesini sağlayın.',
    },
    accessDenied: {
      label: 'Erişim reddedildi',
      title: 'Siteniz Google’ı geri çevirdi',
      explanation: 'Sayfa giriş yapılmasını istedi ya da Google’ın isteğini reddetti.',
      steps: `Sayfa özel kalacaksa düzeltilecek bir şey yok.\nHerkese açık olmalıysa gizli pencerede açın; şifre soruyorsa şifreyi kaldırın.\nBarındırma firmanıza güvenlik duvarının **Googlebot** erişimini engelleyip engellemediğini sorun.\n${REQUEST_INDEXING}`,
    },
    serverError: {
      label: 'Sunucu hatası',
      title: 'Sunucunuz taramada hata verdi',
      explanation: 'Sayfa sunucu hatasıyla (5xx) yanıt verdi. Bu geçici bir durum olabilir.',
      steps: `Sayfayı açıp şu an çalışıp çalışmadığına bakın.\nÇalışmıyorsa adresi ve son tarama zamanını barındırma firmanıza iletin.\n${REQUEST_INDEXING}`,
    },
    redirectError: {
      label: 'Bozuk yönlendirme',
      title: 'Yönlendirme bir yere varmıyor',
      explanation:
        'Google döngüye giren, çok uzayan ya da adresi hatalı bir yönlendirmeye takıldı.',
      steps: `Bu adresi tek adımda doğrudan son sayfaya yönlendirin.\n${REQUEST_INDEXING}`,
    },
    crawlError: {
      label: 'Dizine eklenemedi',
      title: 'Google bu sayfayı dizine ekleyemedi',
      explanation: 'Google bir hata bildiriyor ama doğrudan düzeltebileceğiniz bir neden vermiyor.',
      steps:
        'Sayfayı açıp yüklendiğinden emin olun.\nAyrıntılar için Search Console’da açıp **Canlı URL’yi test et** seçeneğine dokunun.',
    },
    unknown: {
      label: 'Sonuç yok',
      title: 'Google bir sonuç bildirmedi',
      explanation: 'Yanıtında bu sayfanın dizine eklenip eklenmediği yer almıyor.',
      steps: 'Daha sonra URL’yi yeniden denetleyin.\nDeğişmezse sayfaya Search Console’dan bakın.',
    },
  },
} satisfies Translation<typeof english>;
