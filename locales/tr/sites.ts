import type english from '../en/sites';
import type { Translation } from '../translation';

export default {
  tabs: {
    overview: 'Özet',
    keywords: 'Kelimeler',
    speed: 'Hız',
    audit: 'Denetim',
    inspect: 'URL',
  },
  report: 'Rapor',
  menu: {
    open: 'Site seçenekleri',
    competitors: {
      title: 'Rakipler',
      subtitle: 'Hız ve denetim puanlarını karşılaştırın',
    },
    engines: {
      title: 'Arama motorları',
      subtitle: 'Bu sitenin verilerinin kaynağı',
    },
    setupGuide: {
      title: 'Kurulum rehberi',
      subtitle: 'Bu siteyi Search Console’a ekleyin',
    },
    edit: {
      title: 'Siteyi düzenle',
      subtitle: 'Adres, ad ve altyapı',
    },
  },
  delete: {
    action: 'Siteyi sil',
    title: 'Bu site silinsin\u00A0mi?',
    message:
      '{{name}}; anahtar kelimeleri, rakipleri ve kayıtlı sonuçlarıyla birlikte Sitepano’dan ve eşitlediğiniz cihazlardan kaldırılır. Web sitesinin kendisi etkilenmez.',
    confirm: 'Kalıcı olarak sil',
  },
  form: {
    addTitle: 'Site ekle',
    editTitle: 'Siteyi düzenle',
    addHeadline: 'Sitenizin adresi ne?',
    addCaption: 'Sertifikasını kontrol edip altyapısını belirleyeceğiz.',
    add: 'Siteyi ekle',
    address: 'Site adresi',
    addressPlaceholder: 'ornek.com.tr',
    addressHint: 'Yazın ya da herhangi bir sayfasının bağlantısını yapıştırın.',
    savedAs: '{{domain}} olarak kaydedilir',
    name: 'Ad (isteğe bağlı)',
    namePlaceholder: 'Mağazam',
    nameTooLong: 'Ad en fazla {{maximum}} karakter olabilir.',
    duplicate: 'Bu adresi zaten eklediniz: {{name}}.',
    domainChange: {
      title: 'Yeni adreste sıfırdan başlarsınız',
      message:
        'Eski adresin sonuçları silinir, bağlı mülkleri kaldırılır. Anahtar kelimeler ve rakipler kalır.',
    },
  },
  domainProblems: {
    empty: 'Sitenin adresini girin. Örnek: ornek.com.tr',
    emailAddress: 'Bu bir e-posta adresine benziyor. Yalnızca @ işaretinden sonrasını girin.',
    ipAddress: 'Bu bir IP adresi. Bunun yerine sitenin alan adını girin.',
    missingDot: 'Uzantı eksik. Sonuna .com ya da .com.tr gibi bir uzantı ekleyin.',
    containsSpace: 'Adreste boşluk olmaz. Her seferinde tek adres girin.',
    unsupportedScheme: 'Bu bir web adresi değil. :// işaretinden önceki kısmı silin.',
    tooLong: 'Bu adres çok uzun. En fazla 253 karakter olabilir.',
    invalid: 'Adreste yalnızca harf, rakam ve tire bulunur; bölümler tek noktayla ayrılır.',
  },
  import: {
    title: 'Siteleri içe aktar',
    entryTitle: 'Hesabınızdan içe aktarın',
    entrySubtitle: 'Google, Bing ya da Yandex’teki sitelerinizi seçin',
    connectHeadline: 'Sitelerinizi tek seferde ekleyin.',
    connectCaption: 'Sitelerin bulunduğu hesabı seçin.',
    headline_one: '{{count, integer}} site bulundu',
    headline_other: '{{count, integer}} site bulundu',
    caption: 'Her site arama verileriyle birlikte eklenir.',
    freeCaption: 'Ücretsiz planda tek site eklenebilir.',
    selectAll: 'Tümünü seç',
    selectNone: 'Temizle',
    choose: 'Eklenecek siteleri seç',
    add_one: '{{count, integer}} siteyi ekle',
    add_other: '{{count, integer}} siteyi ekle',
    nothingNew: {
      title: 'Eklenecek yeni site yok',
      message: 'Bu hesapta Sitepano’ya eklenebilecek başka doğrulanmış site yok.',
      action: 'Adres yaz',
    },
  },
} satisfies Translation<typeof english>;
