import type english from '../../en/auditFixes/https';
import type { Translation } from '../../translation';

export default {
  reasons: {
    httpsUnavailable: {
      label: 'HTTPS yok',
      headline: 'Sitenizde güvenli bağlantı yok',
      why: 'Site yalnızca http:// ile açılıyor. Tarayıcılar “Güvenli değil” uyarısı gösterir ve ziyaretçilerin yazdıklarını başkaları okuyabilir.',
      action:
        'Alan adınız için sertifikayı etkinleştirin. Çoğu firma **Let’s Encrypt** sertifikasını ücretsiz verir.',
    },
    certificateExpired: {
      label: 'Sertifikanın süresi dolmuş',
      headline: 'Sertifikanızın süresi dolmuş',
      why: 'Tarayıcılar ziyaretçilere siteniz yerine tam sayfa uyarı gösteriyor.',
      action: 'Sertifikayı yenileyin ve otomatik yenilemeyi açın.',
    },
    certificateNotYetValid: {
      label: 'Sertifika henüz geçerli değil',
      headline: 'Sertifikanız henüz geçerli değil',
      why: 'Başlangıç tarihi henüz gelmemiş. O güne kadar ziyaretçiler tam sayfa uyarı görür.',
      action: 'Bugünden başlayan yeni bir sertifika oluşturun.',
    },
    certificateSelfSigned: {
      label: 'Kendinden imzalı sertifika',
      headline: 'Sertifikanız kendinden imzalı',
      why: 'Tarayıcıların tanıdığı bir kuruluş tarafından verilmediği için ziyaretçiler tam sayfa uyarı görüyor.',
      action:
        'Yerine tanınan bir kuruluştan sertifika alın. Çoğu firma **Let’s Encrypt** sertifikasını ücretsiz verir.',
    },
    certificateWrongHost: {
      label: 'Başka alan adının sertifikası',
      headline: 'Sertifikanız başka bir alan adına ait',
      why: 'Bu adresi kapsamadığı için ziyaretçiler tam sayfa uyarı görüyor.',
      action:
        'Alan adınızı **www** ile de **www** olmadan da kapsayan yeni bir sertifika oluşturun.',
    },
    certificateUntrusted: {
      label: 'Sertifikaya güvenilmiyor',
      headline: 'Tarayıcılar sertifikanıza güvenmiyor',
      why: 'Sertifika doğrulanamadığı için ziyaretçiler tam sayfa uyarı görüyor.',
      action:
        'Yerine tanınan bir kuruluştan sertifika alın. Çoğu firma **Let’s Encrypt** sertifikasını ücretsiz verir.',
    },
    httpsDowngrade: {
      label: 'http:// adresine dönüyor',
      headline: 'Güvenli adres, güvenli olmayana yönlendiriyor',
      why: 'https:// ile gelen ziyaretçiler http:// adresine gönderiliyor ve korumasız kalıyor.',
      action:
        '**http://** adresine giden yönlendirmeyi kaldırın; tersine, **http://** adresini **https://** adresine yönlendirin.',
    },
    httpNotRedirected: {
      label: 'http:// yönlendirilmiyor',
      headline: 'Siteniz HTTPS olmadan da açılıyor',
      why: 'http:// bağlantısıyla gelenler güvenli olmayan kopyada kalıyor. Arama motorları da her sayfanın iki sürümünü görüyor.',
      action:
        '**HTTPS’e zorla** (Force HTTPS) ayarını açın ya da **http://** adresinden **https://** adresine 301 yönlendirmesi ekleyin.',
    },
    httpError: {
      label: 'http:// hata veriyor',
      headline: 'http:// adresi hata veriyor',
      why: 'Güvenli adres çalışıyor ama http:// ile başlayan eski bağlantılar açılmıyor. Tarayıcınız kendiliğinden https:// adresine geçtiği için bunu fark etmeyebilirsiniz.',
      action:
        '**http://** adresinden **https://** adresine 301 yönlendirmesi ekleyin. Bu ayarın adı çoğu zaman **Force HTTPS** olur.',
    },
    certificateIncompleteChain: {
      label: 'Sertifika eksik kurulmuş',
      headline: 'Sertifikanız eksik kurulmuş',
      why: 'Sunucu ara sertifikayı göndermiyor. Çoğu tarayıcı bunu telafi eder ama bazı uygulamalar ve eski telefonlar bağlanamaz.',
      action:
        'Sertifikayı, ara sertifikaları içeren **CA bundle** dosyasıyla birlikte yeniden kurun.',
    },
    httpPortClosed: {
      label: 'http:// yanıt vermiyor',
      headline: 'http:// adresi yanıt vermiyor',
      why: 'Güvenlik sorunu yok ama http:// ile başlayan eski bağlantılar sitenize ulaşmayabilir.',
      action:
        'Barındırma firmanızdan 80 numaralı portu açıp 301 ile **https://** adresine yönlendirmesini isteyin.',
    },
    httpsUnverified: {
      label: 'Yönlendirme kontrol edilemedi',
      headline: 'HTTPS yönlendirmesi kontrol edilemedi',
      why: 'Denetim http:// adresinin ne yaptığını göremedi; nedeni genellikle bot korumasıdır. Ziyaretçiler yine de yönlendiriliyor olabilir.',
      action:
        'Tarayıcıya **http://** ve alan adınızı yazın. **https://** adresine geçiyorsanız ziyaretçiler de geçiyordur.',
    },
  },
  guides: {
    certificate: {
      wordpress: {
        note: 'Sertifika WordPress’ten değil, barındırma (hosting) firmanızın panelinden yönetilir.',
        steps: [
          'Barındırma panelinize giriş yapıp **SSL** ya da **Güvenlik** bölümüne gidin.',
          '{{action}}',
          'WordPress’te **Ayarlar › Genel**’deki iki adresin de **https://** ile başladığından emin olun.',
        ],
      },
      shopify: {
        note: 'Sertifikayı Shopify kendisi verir ve yeniler; kendi sertifikanızı yükleyemezsiniz. Bunun için alan adınız Shopify’a bağlı olmalıdır.',
        steps: [
          '**Ayarlar › Alan adları**’na gidip alan adınızı açın.',
          'Sorun görünüyorsa verilen **A** ve **CNAME** kayıtlarını alan adı sağlayıcınıza girin. Cloudflare gibi bir proxy varsa kapatın.',
          '48 saat içinde düzelmezse Shopify desteğine yazın.',
        ],
      },
      wix: {
        note: 'Sertifikayı Wix kendisi verir ve yeniler; kendi sertifikanızı yükleyemezsiniz. Bunun için alan adınız Wix’e bağlı olmalıdır.',
        steps: [
          'Wix hesabınızda **Domainler** bölümünü açın.',
          'Alan adınız bağlı değilse oradaki adımlarla DNS kayıtlarını düzeltin.',
          '48 saat içinde düzelmezse Wix desteğine yazın.',
        ],
      },
      squarespace: {
        note: 'Sertifikayı Squarespace kendisi verir ve yeniler; kendi sertifikanızı yükleyemezsiniz. Bunun için alan adınız Squarespace’e bağlı olmalıdır.',
        steps: [
          '**Settings › Domains** bölümünde alan adınızı açıp hatalı işaretlenen DNS kayıtlarını düzeltin.',
          '**Settings › Developer tools › SSL** bölümünde durumun **Active** olduğundan emin olun.',
          '48 saat içinde düzelmezse Squarespace desteğine yazın.',
        ],
      },
      webflow: {
        note: 'Sertifikayı Webflow kendisi verir ve yeniler. Bunun için alan adınız Webflow’a bağlı olmalıdır.',
        steps: [
          '**Site settings › Publishing** bölümünde her alan adının durumuna bakın.',
          'Sorun görünüyorsa verilen DNS kayıtlarını alan adı sağlayıcınıza girin.',
          '**Publish** ile yayınlayın. 48 saat içinde düzelmezse Webflow desteğine yazın.',
        ],
      },
      other: {
        steps: [
          'Barındırma (hosting) panelinize giriş yapıp **SSL** ya da **Güvenlik** bölümüne gidin.',
          '{{action}}',
          'Bulamazsanız firmanın destek ekibi bunu sizin için yapabilir.',
        ],
      },
    },
    httpsRedirect: {
      wordpress: {
        steps: [
          '**Ayarlar › Genel**’de **WordPress adresi** ve **Site adresi** alanlarının **https://** ile başladığından emin olun.',
          'Barındırma panelinize giriş yapıp **SSL** ya da **Alan adları** bölümüne gidin.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify her zaman HTTPS’e yönlendirir ve bunun bir ayarı yoktur. Sorun genellikle alan adı sağlayıcınızdadır.',
        steps: [
          '**Ayarlar › Alan adları**’nda alan adının **www** ile de **www** olmadan da **Bağlı** göründüğünden emin olun.',
          'Alan adı sağlayıcınızdaki yönlendirmeyi ya da proxy’yi kaldırıp Shopify’ın verdiği DNS kayıtlarını kullanın.',
        ],
      },
      wix: {
        note: 'Wix her zaman HTTPS’e yönlendirir ve bunun bir ayarı yoktur. Sorun genellikle alan adı sağlayıcınızdadır.',
        steps: [
          'Wix hesabınızda **Domainler** bölümünü açıp alan adının bağlı olduğundan emin olun.',
          'Alan adı sağlayıcınızdaki yönlendirmeyi ya da proxy’yi kaldırıp Wix’in verdiği DNS kayıtlarını kullanın.',
        ],
      },
      squarespace: {
        steps: [
          '**Settings › Developer tools › SSL** bölümüne gidin.',
          '**Security preference** altında **Secure** seçeneğini işaretleyip kaydedin.',
          'Alan adı sağlayıcınızda **http://** adresine giden bir yönlendirme varsa kaldırın.',
        ],
      },
      webflow: {
        note: 'SSL açık olduğu sürece Webflow kendiliğinden HTTPS’e yönlendirir.',
        steps: [
          '**Site settings › Publishing** bölümünde SSL’in açık, her alan adının bağlı olduğundan emin olun.',
          '**http://** adresine giden bir **301 redirect** ya da alan adı yönlendirmesi varsa kaldırın.',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Barındırma ya da CDN panelinize giriş yapıp **SSL** ya da **Alan adları** bölümüne gidin.',
          '{{action}}',
          'Bulamazsanız firmanın destek ekibi bunu sizin için yapabilir.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
