import type english from '../en/errors';
import type { Translation } from '../translation';

export default {
  offline: { title: 'Çevrimdışısınız', message: 'İnternete bağlanıp tekrar deneyin.' },
  connectionLost: {
    title: 'Bağlantı kesildi',
    message: 'İnternet bağlantınız geri geldi, tekrar deneyebilirsiniz.',
  },
  serverUnreachable: {
    title: 'Sitepano’ya ulaşılamıyor',
    message: 'Sunucumuz yanıt vermedi. İnternet bağlantınızı kontrol edip tekrar deneyin.',
  },
  timeout: {
    title: 'İşlem çok uzun sürdü',
    message: 'Zamanında yanıt gelmedi. Birazdan tekrar deneyin.',
  },
  cancelled: { title: 'İptal edildi', message: 'Hiçbir şey değişmedi.' },
  unauthenticated: {
    title: 'Oturumunuz sona erdi',
    message: 'Tekrar deneyin. Eşitleme kullanıyorsanız Ayarlar’dan yeniden giriş yapın.',
  },
  invalidInput: {
    title: 'İstek kabul edilmedi',
    message: 'Girdiklerinizi kontrol edin. Doğruysa Sitepano’yu güncelleyin.',
  },
  rateLimited: {
    title: 'Daha sonra tekrar deneyin',
    message: 'Kısa sürede çok fazla istek gönderildi. Bir dakika bekleyin.',
  },
  serverMisconfigured: {
    title: 'Bu özellik şu an kullanılamıyor',
    message: 'Sorun sitenizde değil, bizde.',
  },
  internal: { title: 'Bir sorun oluştu', message: 'Kayıtlı verileriniz güvende. Tekrar deneyin.' },
  credentialsExpired: {
    title: 'Hesap bağlantısının süresi doldu',
    message: 'Yeni verileri almak için hesabı yeniden bağlayın.',
  },
  scopeMissing: {
    title: 'İzin eksik',
    message: 'Hesabı yeniden bağlayıp arama verilerinize erişim izni verin.',
  },
  invalidApiKey: {
    title: 'Bu anahtar geçerli değil',
    message: 'Bing bu anahtarı kabul etmedi. Tamamını yeniden kopyalayıp yapıştırın.',
  },
  authorizationFailed: {
    title: 'Giriş tamamlanamadı',
    message: 'Hiçbir hesap bağlanmadı. Yeniden giriş yapmayı deneyin.',
  },
  accountBlocked: {
    title: 'Bu hesap kullanılamıyor',
    message:
      'Arama motoru hesabı engellemiş ya da kapatmış. Ayrıntılar için arama motorunun sitesine bakın.',
  },
  noAccess: {
    title: 'Bu mülke erişiminiz yok',
    message: 'Site sahibinden hesabınıza erişim vermesini isteyin ya da başka bir mülk seçin.',
  },
  quotaExceeded: {
    title: 'Daha sonra tekrar deneyin',
    message: 'Hizmet şu an istekleri sınırlıyor.',
  },
  providerUnavailable: {
    title: 'Hizmet yanıt vermedi',
    message: 'Sorun arama motorundan kaynaklanıyor. Birazdan tekrar deneyin.',
  },
  providerResponseInvalid: {
    title: 'Yanıt okunamadı',
    message: 'Arama motoru beklenmeyen bir yanıt gönderdi. Birazdan tekrar deneyin.',
  },
  siteUnreachable: {
    title: 'Site yanıt vermedi',
    message: 'Sitenin tarayıcıda açıldığından emin olup tekrar deneyin.',
  },
  siteNotFound: {
    title: 'Bu adreste site yok',
    message: 'Adresi doğru yazdığınızdan ve alan adının süresinin dolmadığından emin olun.',
  },
  siteTimeout: {
    title: 'Site çok yavaş yanıt verdi',
    message: 'Ana sayfa zamanında yüklenmedi. Birkaç dakika sonra tekrar deneyin.',
  },
  siteBlocked: {
    title: 'Site, kontrolümüzü engelledi',
    message: 'Sitenin bot koruması bizi durdurdu. Bu, Google’ın da engellendiği anlamına gelmez.',
  },
  siteHttpError: {
    title: 'Ana sayfa hata veriyor',
    message: 'Ziyaretçilerin ne gördüğünü anlamak için siteyi tarayıcıda açın.',
  },
  siteRedirectLoop: {
    title: 'Site sürekli yönlendiriyor',
    message:
      'Ana sayfa bir türlü açılmıyor. Barındırma firmanızdan yönlendirmeleri kontrol etmesini isteyin.',
  },
  siteNotHtml: {
    title: 'Bu bir web sayfası değil',
    message: 'Adres, ana sayfa yerine bir dosya ya da veri döndürüyor.',
  },
  siteCertificateInvalid: {
    title: 'Sertifika güvenilir değil',
    message: 'Tarayıcılar ziyaretçileri uyarıyor. Önce SSL sertifikasını düzeltin.',
  },
  siteAddressNotPublic: {
    title: 'Bu site herkese açık değil',
    message: 'Adres özel bir ağa yönlendiği için kontrol edilemiyor.',
  },
  pageNotRendered: {
    title: 'Sayfa yüklenemedi',
    message: 'Test sırasında boş kaldı ya da yanıt vermeyi kesti.',
  },
  storeUnavailable: {
    title: 'Mağaza kullanılamıyor',
    message: 'Aboneliklere şu an ulaşılamıyor. Planınız değişmedi.',
  },
  purchaseFailed: {
    title: 'Satın alma tamamlanamadı',
    message: 'Mağaza hesabınızdaki ödeme yöntemini kontrol edip tekrar deneyin.',
  },
  purchaseRejected: {
    title: 'Satın alma doğrulanamadı',
    message: 'Ayarlar’dan satın alımları geri yükleyerek tekrar deneyin.',
  },
  proRequired: {
    title: 'Bunun için Pro gerekir',
    message: 'Ücretsiz planın sınırlarını kaldırmak için abone olun.',
  },
  recordNotFound: { title: 'Bu kayıt artık yok', message: 'Başka bir cihazda silinmiş olabilir.' },
  databaseTooNew: {
    title: 'Sitepano’yu güncelleyin',
    message:
      'Verileriniz uygulamanın daha yeni bir sürümüyle kaydedilmiş. Hepsi güvende; açmak için güncelleyin.',
  },
} satisfies Translation<typeof english>;
