import type english from '../en/connections';
import type { Translation } from '../translation';

export default {
  title: 'Bağlı hesaplar',
  headline_one: '{{count, integer}} hesap bağlı',
  headline_other: '{{count, integer}} hesap bağlı',
  caption: 'Giriş bilgileri ve anahtarlar yalnızca bu telefonda saklanır.',
  add: 'Hesap bağla',
  useAnotherAccount: 'Başka bir hesap kullan',
  finishingSignIn: 'Girişiniz tamamlanıyor…',
  empty: {
    title: 'Bağlı hesap yok',
    message:
      'Sitelerinizin aramada nasıl bulunduğunu görmek için Google, Bing ya da Yandex’i bağlayın.',
  },
  status: {
    active: 'Etkin',
    expired: 'Süresi doldu',
    revoked: 'İzin yok',
    error: 'Engellendi',
  },
  siteCount_zero: 'Bağlı site yok',
  siteCount_one: '{{count, integer}} bağlı site',
  siteCount_other: '{{count, integer}} bağlı site',
  services: {
    google: 'Google Search Console',
    bing: 'Bing Webmaster Tools',
    yandex: 'Yandex Webmaster',
  },
  access: {
    google: 'Salt okunur erişimle giriş yapın.',
    bing: 'API anahtarınızı yapıştırın. Sitepano yalnızca veri okur.',
    yandex: 'Yandex’te salt okunur giriş yok, ama Sitepano yalnızca veri okur.',
  },
  connect: {
    google: 'Google’ı bağla',
    bing: 'Bing’i bağla',
    yandex: 'Yandex’i bağla',
  },
  connectAnother: {
    google: 'Başka bir Google hesabı ekle',
    bing: 'Başka bir Bing hesabı ekle',
    yandex: 'Başka bir Yandex hesabı ekle',
  },
  chooser: {
    title: 'Arama motorları',
    headline: 'Veriler nereden gelsin?',
    useAccount: 'Bu hesaptan seçin',
    linked: 'Bağlı',
  },
  card: {
    title: 'Sizi nasıl bulduklarını görün',
    message:
      'Tıklama, gösterim ve konum verileri için Search Console’u bağlayın. Sitepano yalnızca veri okur.',
    otherEngines: 'Bing ya da Yandex kullan',
    setupGuide: 'Kurulum rehberi',
    setupGuideHint: 'Siteniz Search Console’da yok mu? Buradan başlayın.',
  },
  reconnect: {
    action: 'Yeniden bağla',
    pending: 'Yeniden bağlanıyor…',
    message: 'Yeniden bağlayana kadar veriler güncellenmez.',
    expired: '{{label}}: bağlantının süresi doldu',
    revoked: '{{label}}: izin eksik',
    error: '{{label}}: hesap engellenmiş',
  },
  bing: {
    headline: 'Bing API anahtarınızı yapıştırın.',
    caption: 'Yalnızca bu telefonda saklanır, veri okumak dışında kullanılmaz.',
    key: 'API anahtarı',
    save: 'Kontrol et ve kaydet',
    problems: {
      empty: 'Bing Webmaster Tools’taki anahtarı yapıştırın.',
      malformed: 'Anahtar boşluksuz harf ve rakamlardan oluşur. Yalnızca anahtarı kopyalayın.',
    },
    stepsTitle: 'Anahtar nerede?',
    steps: [
      '**Bing Webmaster Tools**’a giriş yapın.',
      '**Ayarlar**’ı (dişli simgesi), ardından **API erişimi**’ni açın.',
      '**API Anahtarı**’nı seçin, yoksa oluşturun ve kopyalayın.',
    ],
    open: 'Bing Webmaster Tools’u aç',
  },
  picker: {
    title: 'Mülk seç',
    headline: 'Hangisi bu site?',
    caption: '{{label}} hesabındaki doğrulanmış mülkler',
    others: 'Diğer mülkler',
    othersHint: 'Bunlar başka adreslere ait; bu sitenin verilerini içermez.',
    kinds: {
      domain: 'Alan adı: tüm alt alan adları ve sayfalar',
      prefix: 'Bu adresin altındaki sayfalar',
    },
    use: 'Bu mülkü kullan',
    unlink: 'Mülkü bu siteden kaldır',
    noMatch: {
      title: 'Site bu hesapta yok',
      message:
        '{{domain}} adresini {{service}} hesabınıza ekleyip doğrulayın ya da sitenin bulunduğu hesabı bağlayın.',
      checkAgain: 'Yeniden kontrol et',
    },
  },
  detail: {
    connectedOn: 'Bağlanma tarihi: {{date}}',
    label: 'Hesap adı',
    labelHint: 'Yalnızca siz görürsünüz; hesaplarınızı ayırt etmenizi sağlar.',
    labelInvalid: '1 ile {{maximum}} karakter arasında bir ad girin.',
    saveLabel: 'Adı kaydet',
    noSitesHint: 'Eklediğiniz site doğrulanmış bir mülkle eşleşirse kendiliğinden bağlanır.',
    importSites: 'Bu hesaptaki siteleri içe aktar',
    disconnect: 'Bağlantıyı kes',
    disconnectTitle: 'Bu hesabın bağlantısı kesilsin mi?',
    disconnectMessage:
      'Giriş bilgisi bu telefondan silinir. Kayıtlı veriler kalır ama artık güncellenmez. Diğer cihazlarınız bağlı kalır.',
    disconnectConfirm: 'Hesabın bağlantısını kes',
  },
} satisfies Translation<typeof english>;
