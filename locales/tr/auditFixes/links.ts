import type english from '../../en/auditFixes/links';
import type { Translation } from '../../translation';

export default {
  reasons: {
    linkNotFound: {
      label: 'Olmayan sayfaya bağlantı',
      headline_one: '{{count}} bağlantının gittiği sayfa bulunamıyor',
      headline_other: '{{count}} bağlantının gittiği sayfa bulunamıyor',
      why: 'Böyle bir bağlantıyı izleyen ziyaretçiler ve arama motorları “sayfa bulunamadı” hatasıyla karşılaşır.',
      action: 'Bağlantıya doğru sayfanın adresini verin ya da bağlantıyı kaldırın.',
    },
    linkServerError: {
      label: 'Hata veren sayfaya bağlantı',
      headline_one: '{{count}} bağlantı sunucu hatası veriyor',
      headline_other: '{{count}} bağlantı sunucu hatası veriyor',
      why: 'Ziyaretçiler sayfa yerine hata görüyor. Hata sürerse arama motorları sayfayı sonuçlardan çıkarır.',
      action: 'Bağlantıyı açın. Şimdi çalışıyorsa hata geçicidir; denetimi tekrarlayın.',
    },
    linkAccessRefused: {
      label: 'Kilitli sayfaya bağlantı',
      headline_one: '{{count}} bağlantı erişime kapalı bir sayfaya gidiyor',
      headline_other: '{{count}} bağlantı erişime kapalı bir sayfaya gidiyor',
      why: 'Giriş yapmamış ziyaretçiler ve arama motorları bu sayfaya giremiyor.',
      action: 'Sayfa özel kalacaksa ona giden bağlantıyı kaldırın ve diğer adımları atlayın.',
    },
    linkRedirectLoop: {
      label: 'Yönlendirmesi bozuk bağlantı',
      headline_one: '{{count}} bağlantının yönlendirmesi bozuk',
      headline_other: '{{count}} bağlantının yönlendirmesi bozuk',
      why: 'Adres döngüye giriyor ya da geçersiz bir yere yönleniyor. Tarayıcı sonunda hata veriyor.',
      action:
        'Bu adresle ilgili kuralları bulun. Adresin gerçek bir sayfaya ulaşması için geriye yönlendiren kuralı silin.',
    },
    linkNoResponse: {
      label: 'Bağlantı yanıt vermedi',
      headline_one: '{{count}} bağlantı yanıt vermedi',
      headline_other: '{{count}} bağlantı yanıt vermedi',
      why: 'Sayfa 10 saniyede açılmadı ya da sunucuyla iletişim koptu. Bu yüzden çalışıp çalışmadığı anlaşılamadı.',
      action: 'Bağlantıyı açın. Şimdi hızlı açılıyorsa gecikme geçicidir; denetimi tekrarlayın.',
    },
    linkBlocked: {
      label: 'Bağlantı kontrol edilemedi',
      headline_one: '{{count}} bağlantı kontrol edilemedi',
      headline_other: '{{count}} bağlantı kontrol edilemedi',
      why: 'Sitenin bot koruması bu denetimi geri çevirdi. Bu, ziyaretçilerin ya da arama motorlarının engellendiği anlamına gelmez.',
      action: 'Bulgudaki bağlantıları tek tek açın. Doğru sayfa geliyorsa sorun yoktur.',
    },
    linksDisallowed: {
      label: 'Bağlantılar kontrol edilemedi',
      headline: 'Bağlantılarınız kontrol edilemedi',
      why: 'robots.txt dosyanız sitenin tamamını botlara kapatıyor. Bu denetim de o kurala uyuyor.',
      action: 'Bilerek yapılmadıysa “User-agent: *” altındaki **Disallow: /** satırını silin.',
    },
  },
  guides: {
    link: {
      wordpress: {
        steps: [
          'Bağlantının bulunduğu sayfayı düzenleyin. Menü bağlantıları **Görünüm › Menüler** ya da **Görünüm › Düzenleyici** içindedir.',
          '{{action}}',
          'Sayfa taşındıysa eski adresini **Redirection** gibi bir eklentiyle yönlendirin.',
        ],
      },
      shopify: {
        steps: [
          'Bağlantının bulunduğu sayfayı açın. Menü bağlantıları **İçerik › Menüler** içindedir.',
          '{{action}}',
          'Sayfa taşındıysa eski adresini **İçerik › Menüler › URL yönlendirmeleri**’nden yönlendirin.',
        ],
      },
      wix: {
        steps: [
          'Editör’de bağlantılı metni ya da düğmeyi seçip **Bağlantı** simgesine dokunun.',
          '{{action}}',
          '**Yayınla**’ya dokunun. Sayfa taşındıysa eski adresini **SEO › URL Yönlendirme Yöneticisi**’nden yönlendirin.',
        ],
      },
      squarespace: {
        steps: [
          'Bağlantının bulunduğu sayfayı açın, **Edit**’e dokunup bağlantıyı seçin. Menü bağlantıları **Pages** bölümündedir.',
          '{{action}}',
          'Sayfa taşındıysa eski adresini **Settings › Developer tools › URL mappings** bölümünden yönlendirin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da bağlantıyı seçip **Element settings** panelini açın.',
          '{{action}}',
          'Sayfa taşındıysa eski adresini **Site settings › Publishing › 301 redirects** bölümünden yönlendirin.',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Bağlantının bulunduğu sayfayı sitenizin yönetim panelinde açın.',
          '{{action}}',
          'Sayfa taşındıysa eski adresinden yenisine **301 yönlendirmesi** ekleyin.',
        ],
      },
    },
    pageError: {
      wordpress: {
        steps: [
          '{{action}}',
          '**Araçlar › Site sağlığı**’nda nedenini arayın. **Eklentiler**’den en son kurduğunuzu ya da güncellediğinizi kapatın.',
          'Sorun sürerse barındırma firmanızdan bu adres için hata kayıtlarına bakmasını isteyin.',
        ],
      },
      shopify: {
        note: 'Sunucuyu Shopify yönetir; kendiniz değiştiremezsiniz.',
        steps: [
          '{{action}}',
          'Adres **/apps/** ile başlıyorsa o uygulamanın üreticisine yazın.',
          'Değilse **shopifystatus.com** adresine bakın, sonra Shopify desteğine yazın.',
        ],
      },
      wix: {
        note: 'Sunucuyu Wix yönetir; kendiniz değiştiremezsiniz.',
        steps: [
          '{{action}}',
          'Sayfada özel kod ya da uygulama varsa son değişikliği geri alıp yayınlayın.',
          'Yoksa **status.wix.com** adresine bakın, sonra Wix desteğine yazın.',
        ],
      },
      squarespace: {
        note: 'Sunucuyu Squarespace yönetir; kendiniz değiştiremezsiniz.',
        steps: [
          '{{action}}',
          '**status.squarespace.com** adresine bakın, sonra Squarespace desteğine yazın.',
        ],
      },
      webflow: {
        note: 'Sunucuyu Webflow yönetir; kendiniz değiştiremezsiniz.',
        steps: [
          '{{action}}',
          'Siteyi yeniden yayınlayın.',
          '**status.webflow.com** adresine bakın, sonra Webflow desteğine yazın.',
        ],
      },
      other: {
        steps: [
          '{{action}}',
          'Geliştiricinizden ya da barındırma firmanızdan bu adres için hata kayıtlarına bakmasını isteyin.',
          'Sayfa düzelene kadar bağlantıyı kaldırın.',
        ],
      },
    },
    pageAccess: {
      wordpress: {
        steps: [
          '{{action}}',
          'Bağlantının gittiği sayfayı düzenleyip görünürlüğünü **Herkese açık** yapın.',
          'Bir üyelik ya da güvenlik eklentisinin bu adresi kısıtlamadığından emin olun.',
        ],
      },
      shopify: {
        steps: [
          '{{action}}',
          'Bağlantının gittiği sayfayı açıp **Görünürlük** ayarını **Görünür** yapın.',
          '**Ayarlar › Uygulamalar**’da bu adresi kilitleyen bir uygulama olup olmadığına bakın.',
        ],
      },
      wix: {
        steps: [
          '{{action}}',
          '**Sayfalar ve Menü**’de bağlantının gittiği sayfanın yanındaki **⋯** simgesinden **Ayarlar**’ı seçin.',
          '**İzinler** altında **Herkes**’i seçip **Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          '{{action}}',
          '**Pages** bölümünde bağlantının gittiği sayfanın yanındaki dişliye dokunun.',
          '**Password** alanını boşaltıp kaydedin.',
        ],
      },
      webflow: {
        steps: [
          '{{action}}',
          'Bağlantının gittiği sayfanın ya da klasörünün **Page settings** bölümünü açın.',
          'Şifre korumasını kapatıp **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          '{{action}}',
          'Bağlantının gittiği sayfayı herkese açın ya da barındırma firmanıza erişimi hangi kuralın engellediğini sorun.',
        ],
      },
    },
    redirects: {
      wordpress: {
        steps: [
          '**Araçlar › Redirection** gibi yönlendirme eklentinizi ve SEO eklentinizin yönlendirmelerini açın.',
          '{{action}}',
          'Önbelleği temizleyin. Döngü sürerse barındırma firmanızdan sunucudaki yönlendirmelere bakmasını isteyin.',
        ],
      },
      shopify: {
        steps: [
          '**İçerik › Menüler › URL yönlendirmeleri**’ne gidin.',
          '{{action}}',
          'Bağlantıyı açıp deneyin.',
        ],
      },
      wix: {
        steps: [
          'Kontrol panelinde **SEO › URL Yönlendirme Yöneticisi**’ni açın.',
          '{{action}}',
          'Bağlantıyı açıp deneyin.',
        ],
      },
      squarespace: {
        steps: [
          '**Settings › Developer tools › URL mappings** bölümüne gidin.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › Publishing › 301 redirects** bölümüne gidin.',
          '{{action}}',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sitenizdeki, barındırma panelinizdeki ve varsa CDN’inizdeki yönlendirme kurallarını açın.',
          '{{action}}',
          'Sitenin önbelleğini temizleyip bağlantıyı deneyin.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
