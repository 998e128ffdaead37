import type english from '../en/legal';
import type { Translation } from '../translation';

export default {
  privacy: {
    title: 'Gizlilik',
    headline: 'Arama verileriniz yalnızca telefonda saklanır.',
    caption: 'Analiz aracı, reklam ve izleme yok. Hiçbir veri satılmaz.',
    sections: {
      device: {
        title: 'Bu telefonda',
        body: 'Siteleriniz, anahtar kelimeleriniz, arama verileriniz ve kontrol sonuçlarınız bu telefona kaydedilir. Arama motorlarının giriş bilgileri ve anahtarları telefonun güvenli deposunda tutulur ve hiçbir zaman eşitlenmez.',
      },
      server: {
        title: 'Sunucumuzdan geçenler',
        body: 'Arama motorlarına giden istekler ve site kontrolleri, gereken giriş bilgisi ya da anahtarla birlikte sunucumuzdan geçer. Sunucu bunların hiçbirini saklamaz; giriş bilgisini, anahtarı, alan adını ve sorguları günlüğe yazmaz.\n\nKötüye kullanımı sınırlayabilmemiz için uygulama sunucuya rastgele bir kimlikle bağlanır. Sunucu Google’ın Firebase hizmetinde çalışır; Firebase bu kimliği ve isteklerin IP adresi, saat gibi teknik ayrıntılarını kaydeder.',
      },
      sync: {
        title: 'Eşitlemeyi açarsanız',
        body: 'Eşitleme, siz açana kadar kapalıdır. Açtığınızda e-posta adresinizi, sitelerinizi, anahtar kelimelerinizi, rakiplerinizi, rapor ayarlarınızı, logonuzu ve dil seçiminizi diğer cihazlarınıza aktarmak için saklarız. Eşitlemeyi kapatsanız da bu kopya, hesabınızı silene kadar kalır. Eşitlenen veriler uçtan uca şifrelenmez. Şifrenizi Firebase Authentication yönetir. Arama verileri, kontrol sonuçları ve bağlı hesaplar eşitlenmez.',
      },
      engines: {
        title: 'Arama motorları ve siteler',
        body: 'Google, Sitepano’ya Search Console için salt okunur erişim verir. Bing anahtarı ve Yandex girişi daha fazlasına izin verir, ancak uygulama yalnızca okur.\n\nHız testi sayfanın adresini Google’a gönderir. Denetim ve SSL kontrolü siteyi sunucumuzdan ziyaret eder.',
      },
      purchases: {
        title: 'Satın alımlar',
        body: 'Ödemeyi App Store ya da Google Play alır; kart bilgilerinizi görmeyiz. Rakipleri ya da logoyu eşitlemek için sunucumuz mağazanın makbuzunu doğrular ve aboneliğinizin bitiş tarihini hesabınıza kaydeder.',
      },
      deletion: {
        title: 'Verilerinizi silme',
        body: 'Ayarlar’dan bu telefondaki tüm verileri silebilir, eşitleme hesabınızı da içindeki her şeyle birlikte kaldırabilirsiniz. Bir arama motorunun bağlantısını kesmek giriş bilgisini bu telefondan kaldırır; erişimi tümüyle geri almak için o arama motorunun hesap ayarlarını kullanın.',
      },
    },
  },
  terms: {
    title: 'Kullanım koşulları',
    headline: 'Bilmeniz gerekenler.',
    caption: 'Sitepano’yu kullanarak bu koşulları kabul etmiş olursunuz.',
    sections: {
      service: {
        title: 'Sitepano ne yapar?',
        body: 'Arama motorlarının siteleriniz için bildirdiği verileri gösterir ve herkese açık sayfaları kontrol eder. Bu veriler birkaç gün geç gelir, eksik olabilir ve arama motoru hizmetini değiştirirse kesilebilir.\n\nUygulamadaki öneriler geneldir; sıralama, trafik ya da gelir vaat etmez.',
      },
      independence: {
        title: 'Bağımsızlık',
        body: 'Sitepano; Google, Microsoft Bing ya da Yandex ile ilişkili değildir ve bu şirketlerce onaylanmamıştır. Bu adlar sahiplerine aittir; oradaki hesaplarınız için kendi koşulları geçerlidir.',
      },
      subscription: {
        title: 'Pro aboneliği',
        body: 'Pro ücreti, abone olmadan önce gösterilen fiyat üzerinden her ay App Store ya da Google Play tarafından alınır. Abonelik, mağaza hesabınızdan iptal edene kadar yenilenir ve ödenen ayın sonuna kadar etkin kalır. İadelerde mağazanın kuralları geçerlidir.\n\nUygulamayı ya da eşitleme hesabınızı silmek aboneliği iptal etmez.',
      },
      lapse: {
        title: 'Pro sona ererse',
        body: 'Hiçbir şey silinmez. İlk siteniz etkin kalır; diğer siteleriniz ve rakipleriniz görünür ama güncellenmez. Ücretsiz planın sınırlarına döndüğünüzde ya da abone olduğunuzda yeniden ekleme yapabilirsiniz.',
      },
      fairUse: {
        title: 'Adil kullanım',
        body: 'Yalnızca kullanma yetkiniz olan hesapları bağlayın ve yalnızca kullanım hakkı sizde olan bir logo ekleyin. Kontrolleri bir siteye yük bindirmek için kullanmayın. Bir dakikada yapılabilecek istek sayısı Pro’da da sınırlıdır.',
      },
      warranty: {
        title: 'Garanti verilmez',
        body: 'Sitepano olduğu gibi sunulur ve zaman zaman kullanılamayabilir. Sitelerinizi yalnızca uygulama açıkken kontrol eder; sürekli izleme hizmeti değildir. Bu koşullar tüketici haklarınızı sınırlamaz.',
      },
    },
  },
} satisfies Translation<typeof english>;
