import type english from '../../en/auditFixes/robots';
import type { Translation } from '../../translation';

export default {
  reasons: {
    homeNoindex: {
      label: 'Aramadan gizlenmiş',
      headline: 'Ana sayfanız aramadan gizlenmiş',
      why: 'Sayfada “noindex” kuralı olduğu için Google onu sonuçlara almaz. Bu ayar çoğu zaman site kurulurken açılıp unutulur.',
      action:
        'Robots meta etiketinden ya da **X-Robots-Tag** üst bilgisinden **noindex** değerini kaldırın.',
    },
    robotsBlocksGoogle: {
      label: 'Google engellenmiş',
      headline: 'Google’ın sitenizi okumasına izin verilmiyor',
      why: 'robots.txt dosyanızdaki bir kural Google’ın ana sayfayı taramasını engelliyor. Google sayfada ne olduğunu göremiyor.',
      action: 'Bulguda gösterilen **Disallow** kuralını silin.',
    },
    robotsUnreachable: {
      label: 'robots.txt açılmıyor',
      headline: 'robots.txt dosyanız açılmıyor',
      why: 'Arama motorları her şeyden önce bu dosyayı okur. Dosya hata verdiği sürece sitenin tamamını taramayı durdurabilirler.',
      action:
        'Barındırma firmanıza **/robots.txt** adresinin neden açılmadığını sorun. Düz metin ve 200 koduyla yanıt vermelidir.',
    },
    robotsMissing: {
      label: 'robots.txt yok',
      headline: 'Sitenizde robots.txt dosyası yok',
      why: 'Arama motorları bu dosya olmadan da siteyi tarar. Ancak site haritanızı ve neyi atlayacaklarını buradan öğrenirler.',
      action:
        'Sitenin kök klasöründe iki satırlık bir **robots.txt** oluşturun: “User-agent: *” ve karşısı boş bir “Disallow:”.',
    },
    robotsBlocksBing: {
      label: 'Bing engellenmiş',
      headline: 'Siteniz Bing’e kapalı',
      why: 'Google siteyi okuyabiliyor ama Bing ve onun sonuçlarını kullanan arama motorları engelleniyor.',
      action:
        'Bilerek yapılmadıysa **bingbot** için geçerli olan **Disallow** kuralını ya da **noindex** etiketini silin.',
    },
    robotsBlocksYandex: {
      label: 'Yandex engellenmiş',
      headline: 'Siteniz Yandex’e kapalı',
      why: 'Google siteyi okuyabiliyor ama Yandex engelleniyor.',
      action:
        'Bilerek yapılmadıysa **Yandex** için geçerli olan **Disallow** kuralını ya da **noindex** etiketini silin.',
    },
    robotsUnverified: {
      label: 'robots.txt kontrol edilemedi',
      headline: 'robots.txt kontrol edilemedi',
      why: 'Sitenin bot koruması bu denetimi geri çevirdi. Bu, arama motorlarının da engellendiği anlamına gelmez.',
      action:
        'Tarayıcıda alan adınızın sonuna **/robots.txt** ekleyip açın. Düz metin görünüyorsa ve “User-agent: *” altında **Disallow: /** satırı yoksa sorun yoktur.',
    },
  },
  guides: {
    indexing: {
      wordpress: {
        steps: [
          '**Ayarlar › Okuma**’ya gidin.',
          '**Arama motoru görünürlüğü** kutusundaki işareti kaldırıp kaydedin.',
          'Ana sayfayı düzenleyin. SEO eklentinizin **Gelişmiş** bölümünde arama motorlarının sayfayı göstermesine izin verin.',
          '“Çok yakında” ya da bakım modu eklentisi varsa kapatın.',
        ],
      },
      shopify: {
        steps: [
          '**Online Mağaza › Tercihler**’de parola korumasını kapatıp kaydedin.',
          '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’ye gidip **theme.liquid** dosyasını açın.',
          '**noindex** sözcüğünü arayın, ana sayfayı etkileyen etiketi silip kaydedin.',
        ],
      },
      wix: {
        steps: [
          'Kontrol panelinde **SEO › SEO Ayarları**’nı açıp arama motorlarının sitenizi dizine eklemesine izin verin.',
          'Editör’de ana sayfanın **SEO temelleri** bölümünde aynı izni bu sayfa için de açın.',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          '**Settings › Site availability** bölümünde **Public** seçeneğini işaretleyin. Deneme siteleri abone olana kadar gizli kalır.',
          '**Settings › Crawlers** bölümünde arama motorlarına izin verin.',
          '**Code Injection** içinde **noindex** etiketi varsa silip kaydedin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da ana sayfanın **Page settings** bölümünde **Sitemap indexing** ayarını açın.',
          'Oradaki ve **Site settings** içindeki **Custom code** alanlarında **noindex** etiketi varsa silin.',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Site ayarlarında **Arama motorlarından gizle** gibi bir seçenek varsa kapatın.',
          '{{action}}',
          'Yayınlayıp sitenin önbelleğini temizleyin.',
        ],
      },
    },
    robotsRules: {
      wordpress: {
        steps: [
          'SEO eklentinizin robots.txt düzenleyicisini açın: örneğin **Yoast SEO › Araçlar › Dosya düzenleyici**.',
          '{{action}}',
          'Kaydedin. Önbellek eklentiniz varsa önbelleği temizleyin.',
        ],
      },
      shopify: {
        note: 'robots.txt dosyasını Shopify kendisi yazar. Yalnızca bir tema şablonu ya da mağaza parolası onu değiştirir.',
        steps: [
          '**Online Mağaza › Tercihler**’de parola korumasının kapalı olduğundan emin olun.',
          '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’ye gidip **robots.txt.liquid** dosyasını açın.',
          '{{action}}',
          '**Kaydet**’e dokunun. Bu şablonu silerseniz Shopify’ın kendi kuralları geri gelir.',
        ],
      },
      wix: {
        steps: [
          'Kontrol panelinde **SEO**’yu, sonra **Robots.txt Editörü**’nü açın.',
          '{{action}}',
          'Kaydedin. **Varsayılana Sıfırla**, Wix’in kendi kurallarını geri getirir.',
        ],
      },
      squarespace: {
        note: 'Squarespace robots.txt dosyasını düzenlemenize izin vermez.',
        steps: [
          '**Settings › Crawlers** bölümünde arama motorlarına izin verin.',
          '**Settings › Site availability** bölümünde **Public** seçeneğini işaretleyin.',
          'Değişen bir şey olmazsa bu bulguyu Squarespace desteğine gönderin.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › SEO › Indexing** bölümünde **robots.txt** alanını bulun.',
          '{{action}}',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          '**robots.txt** dosyasını sitenizin SEO ayarlarından ya da barındırma panelindeki dosya yöneticisinden açın.',
          '{{action}}',
          'Kaydedin, sonra tarayıcıda **/robots.txt** adresini açıp değişikliği görün.',
        ],
      },
    },
    robotsFile: {
      wordpress: {
        note: 'WordPress bu dosyayı normalde kendiliğinden sunar.',
        steps: [
          '**Ayarlar › Kalıcı bağlantılar**’da **Değişiklikleri kaydet**’e dokunun. Yapı **Düz** ise önce **Yazı ismi**’ni seçin. Başka bir yapıyı değiştirmeyin; bağlantılarınız bozulur.',
          'Sitenizde **/robots.txt** adresini açın. Düz metin görünüyorsa işlem tamam.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Bu dosyayı Shopify kendisi sunar; kendi dosyanızı yükleyemezsiniz.',
        steps: [
          '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’de **robots.txt.liquid** varsa bir kopyasını saklayıp silin.',
          '**Ayarlar › Alan adları**’nda alan adınızın **Bağlı** göründüğünden emin olun.',
          'Sorun sürerse Shopify desteğine yazın.',
        ],
      },
      wix: {
        note: 'Bu dosyayı Wix kendisi sunar; kendi dosyanızı yükleyemezsiniz.',
        steps: [
          'Kontrol panelinde **SEO › Robots.txt Editörü**’nü açıp **Varsayılana Sıfırla**’ya dokunun.',
          'Siteyi yeniden yayınlayın.',
          'Sorun sürerse Wix desteğine yazın.',
        ],
      },
      squarespace: {
        note: 'Bu dosyayı Squarespace kendisi sunar ve düzenlemenize izin vermez.',
        steps: [
          '**Settings › Domains** bölümünde alan adınızın bağlı olduğundan emin olun.',
          '**Settings › Site availability** bölümünde **Public** seçeneğini işaretleyin.',
          'Sorun sürerse Squarespace desteğine yazın.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › SEO › Indexing** bölümünde **robots.txt** alanını bulun.',
          'Boşsa iki satır yazın: “User-agent: *” ve karşısı boş bir “Disallow:”.',
          'Kaydedip **Publish** ile yayınlayın. Sorun sürerse Webflow desteğine yazın.',
        ],
      },
      other: {
        steps: [
          'Arama motorlarının ne gördüğünü anlamak için tarayıcıda sitenizin **/robots.txt** adresini açın.',
          '{{action}}',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
