import type english from '../en/sync';
import type { Translation } from '../translation';

export default {
  title: 'Eşitleme',
  switchLabel: 'Cihazlar arası eşitleme',
  switchOff: 'Verileriniz bu telefonda kalır.',
  switchOn: 'Siteler, kelimeler ve ayarlar',
  turnedOn: 'Eşitleme açıldı',
  status: {
    upToDate: 'Her şey güncel',
    syncedAt: 'Son eşitleme: {{time}}',
    syncing: 'Eşitleniyor…',
    connecting: 'Değişiklikler aranıyor',
    waiting_one: '{{count, integer}} değişiklik bekliyor',
    waiting_other: '{{count, integer}} değişiklik bekliyor',
    offline: 'Çevrimdışı',
    resumesOnline: 'İnternete bağlandığınızda eşitleme devam eder.',
    signedOut: 'Yeniden giriş yapın',
    signedOutMessage: 'Oturumunuz sona erdi. Verileriniz bu telefonda güvende.',
  },
  failures: {
    unreachable: 'Sunucu yanıt vermiyor. Değişiklikleriniz bu telefonda güvende.',
    refused: 'Sunucu bu hesabı kabul etmedi. Sorun sürerse çıkış yapıp yeniden giriş yapın.',
    busy: 'Sunucu şimdilik istekleri sınırlıyor. Değişiklikleriniz bu telefonda güvende.',
    unknown: 'Beklenmedik bir sorun oluştu. Değişiklikleriniz bu telefonda güvende.',
  },
  held: {
    needsPro: {
      title: 'Pro gerekiyor',
      message:
        'Yeni rakipler ve logolar, siz abone olana kadar bu telefonda kalır. Geri kalanı eşitlendi.',
      action: 'Pro’yu incele',
    },
    unconfirmedPro: {
      title: 'Aboneliğiniz doğrulanıyor',
      message:
        'Yeni rakipler ve logolar, mağaza onay verene kadar bu telefonda kalır. Geri kalanı eşitlendi.',
    },
    tooLarge: {
      title: 'Eşitlemek için çok büyük',
      message:
        '{{names}} için yapılan değişiklikler bu telefonda kalıyor. Eşitlemek için bazı anahtar kelimeleri ya da rakipleri silin.',
    },
    unreadable: {
      title: 'Sitepano’yu güncelleyin',
      message:
        'Bu sürüm, başka bir cihazın kaydettiği bazı verileri okuyamıyor. Bu veriler olduğu gibi duruyor; geri kalanı eşitlendi.',
    },
  },
  intro: {
    headline: 'Siteleriniz her cihazda yanınızda.',
    caption: 'Eşitleme isteğe bağlı ve ücretsizdir. Hesap gerektirir.',
    stored: {
      title: 'Hesabınızda saklananlar',
      records: {
        title: 'Siteler, anahtar kelimeler ve rakipler',
        message: 'Girdiğiniz hâliyle ve sırasıyla',
      },
      settings: { title: 'Rapor ayarları ve dil', message: 'Logonuz dahil' },
      email: { title: 'E-posta adresiniz', message: 'Yalnızca giriş yapmanız için' },
    },
    local: {
      title: 'Yalnızca bu telefonda saklananlar',
      secrets: {
        title: 'Arama motoru girişleri ve anahtarları',
        message: 'Hesaplar her cihazda ayrı bağlanır',
      },
      results: {
        title: 'Arama verileri, denetimler ve raporlar',
        message: 'Her cihaz kendi verisini alır',
      },
    },
    note: 'Veri istekleri sunucumuzdan geçer ama saklanmaz. Pro bu hesaba değil, App Store ya da Google Play hesabınıza bağlıdır; burada yalnızca bitiş tarihi tutulabilir.',
    createAccount: 'Hesap oluştur',
    signIn: 'Zaten hesabım var',
  },
} satisfies Translation<typeof english>;
