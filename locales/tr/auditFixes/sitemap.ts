import type english from '../../en/auditFixes/sitemap';
import type { Translation } from '../../translation';

export default {
  reasons: {
    sitemapMissing: {
      label: 'Site haritası yok',
      headline: 'Site haritası bulunamadı',
      why: 'Site haritası sayfalarınızı listeler. Arama motorları bu sayede yeniler dahil tüm sayfalarınızı bulur.',
      action:
        '**/sitemap.xml** adresinde bir site haritası yayınlayın ve robots.txt dosyasına **Sitemap:** satırıyla ekleyin.',
    },
    sitemapErrorStatus: {
      label: 'Site haritası hata veriyor',
      headline: 'Site haritanız hata sayfası olarak gönderiliyor',
      why: 'Tarayıcıda düzgün görünüyor ama sunucu onu hata koduyla gönderdiği için arama motorları yok sayıyor.',
      action:
        'Geliştiricinizden ya da barındırma firmanızdan site haritasının **200** koduyla sunulmasını isteyin.',
    },
    sitemapEmpty: {
      label: 'Site haritası boş',
      headline: 'Site haritanızda hiç sayfa yok',
      why: 'Boş bir site haritası, arama motorlarının sayfalarınızı bulmasına yardım etmez.',
      action: 'Site haritasını, herkese açık tüm sayfaları içerecek şekilde yeniden oluşturun.',
    },
    sitemapMalformed: {
      label: 'Site haritası okunamıyor',
      headline: 'Site haritanız okunamıyor',
      why: 'Kodunda hata var ya da adresler eksik yazılmış. Arama motorları bu yüzden onu atlayabilir.',
      action:
        'Geliştiricinizden dosyanın geçerli XML olmasını ve her sayfanın **https://** ile tam yazılmasını isteyin.',
    },
    sitemapChildBroken: {
      label: 'Site haritasının bir bölümü açılmıyor',
      headline: 'Site haritanızın bir bölümü açılmıyor',
      why: 'Site haritanız daha küçük haritalardan oluşuyor. İlki açılmadığı için içindeki sayfalar gözden kaçabilir.',
      action:
        'Geliştiricinizden açılmayan dosyayı onarmasını ya da site haritası dizininden çıkarmasını isteyin.',
    },
    sitemapDeclaredBroken: {
      label: 'Eski site haritası adresi',
      headline: 'robots.txt çalışmayan bir site haritası gösteriyor',
      why: 'Çalışan bir site haritanız var ama arama motorları açılmayan bir adrese de gönderiliyor.',
      action: 'Açılmayan adresin bulunduğu **Sitemap:** satırını düzeltin ya da silin.',
    },
    sitemapUnverified: {
      label: 'Site haritası kontrol edilemedi',
      headline: 'Site haritası kontrol edilemedi',
      why: 'Site çok yavaştı ya da bot koruması bu denetimi geri çevirdi. Arama motorları haritayı yine de okuyabilir.',
      action: 'Search Console’da **Site haritaları**’nı açın. Durum **Başarılı** ise sorun yoktur.',
    },
  },
  guides: {
    sitemapSetup: {
      wordpress: {
        steps: [
          '**Ayarlar › Okuma**’da **Arama motoru görünürlüğü** kutusundaki işareti kaldırın.',
          'SEO eklentiniz varsa site haritasını açın: örneğin **Yoast SEO › Ayarlar › XML site haritaları**.',
          '**Ayarlar › Kalıcı bağlantılar**’da **Değişiklikleri kaydet**’e dokunun.',
          'Sitenizde **/wp-sitemap.xml** adresini açıp sayfalarınızın listelendiğini görün.',
        ],
      },
      shopify: {
        note: 'Site haritasını Shopify kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          '**Online Mağaza › Tercihler**’de parola korumasını kapatın.',
          'Ürün ve sayfalarınızın **Online Mağaza**’da yayında olduğundan emin olun.',
          'Sitenizde **/sitemap.xml** adresini açın. Hâlâ yoksa ya da boşsa Shopify desteğine yazın.',
        ],
      },
      wix: {
        note: 'Site haritasını Wix kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          'Kontrol panelinde **SEO › SEO Ayarları**’nı açıp arama motorlarının sitenizi dizine eklemesine izin verin.',
          'Siteyi yeniden yayınlayın.',
          'Sitenizde **/sitemap.xml** adresini açın. Hâlâ yoksa ya da boşsa Wix desteğine yazın.',
        ],
      },
      squarespace: {
        note: 'Site haritasını Squarespace kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          '**Settings › Site availability** bölümünde **Public** seçeneğini işaretleyin.',
          'Her sayfanın **SEO** ayarlarında **Hide page from search results** seçeneğini kapatın.',
          'Bir gün sonra **/sitemap.xml** adresini açın. Hâlâ yoksa ya da boşsa Squarespace desteğine yazın.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › SEO** bölümünde **Auto-generate sitemap** ayarını açın.',
          'Her sayfanın **Page settings** bölümünde **Sitemap indexing** ayarının açık olduğundan emin olun.',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sitenizin SEO ayarlarında **Site haritası** seçeneğini arayın ya da geliştiricinize sorun.',
          '{{action}}',
          'Adresini Search Console’da **Site haritaları** bölümünden gönderin.',
        ],
      },
    },
    sitemapRepair: {
      wordpress: {
        steps: [
          '**Ayarlar › Kalıcı bağlantılar**’da **Değişiklikleri kaydet**’e dokunun.',
          'Tek bir site haritası eklentisini açık bırakın ve haritayı önbellek eklentinizin dışında tutun.',
          'Denetimi tekrarlayın. Sorun düzeldiyse işlem tamam.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Site haritasını Shopify kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          '**Ayarlar › Uygulamalar**’da kendi site haritasını üreten bir uygulama varsa kapatın.',
          'Bir saat sonra denetimi tekrarlayın. Sorun sürerse bu bulguyu Shopify desteğine gönderin.',
        ],
      },
      wix: {
        note: 'Site haritasını Wix kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          'Siteyi yeniden yayınlayın; harita baştan oluşturulur.',
          'Bir saat sonra denetimi tekrarlayın. Sorun sürerse bu bulguyu Wix desteğine gönderin.',
        ],
      },
      squarespace: {
        note: 'Site haritasını Squarespace kendisi oluşturur ve düzenlemenize izin vermez.',
        steps: [
          '**Settings › Developer tools › URL mappings** bölümünde **/sitemap.xml** için bir kural varsa silin.',
          'Yarın denetimi tekrarlayın. Sorun sürerse bu bulguyu Squarespace desteğine gönderin.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › SEO** bölümünde **Auto-generate sitemap** ayarını açın; elle yazılmış haritanın yerini alır.',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Site haritasını, onu üreten araçla yeniden oluşturup sitenin önbelleğini temizleyin.',
          'Denetimi tekrarlayın. Sorun düzeldiyse işlem tamam.',
          '{{action}}',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
