import type english from '../en/setupGuide';
import type { Translation } from '../translation';

export default {
  title: 'Kurulum rehberi',
  headline: 'Sitenin size ait olduğunu Google’a gösterin.',
  caption: 'Search Console ücretsizdir ve yalnızca bir kez kurulur.',
  platforms: {
    wordpress: 'WordPress',
    shopify: 'Shopify',
    wix: 'Wix',
    squarespace: 'Squarespace',
    webflow: 'Webflow',
    other: 'Başka bir altyapı',
    unknown: 'Belirlenemedi',
  },
  picker: {
    label: 'Site altyapısı',
    detecting: 'Belirleniyor…',
    change: 'Değiştir',
    choose: 'Seç',
    title: 'Site hangi altyapıyla yapıldı?',
    otherHint: 'Özel yazılım ya da emin değilim',
  },
  methods: { label: 'Doğrulama yöntemi', platform: 'Siteden', dns: 'DNS ile' },
  openSearchConsole: 'Search Console’u aç',
  address: {
    platform: 'Girilecek adres (site başka yere yönlenmiyorsa)',
    dns: 'Girilecek alan adı',
  },
  addProperty: {
    title: 'Search Console’da',
    platform: [
      'Search Console’u açıp Sitepano’ya bağlayacağınız Google hesabıyla giriş yapın.',
      '**Mülk ekle**’ye dokunun, **URL ön eki**’ni seçip adresi tarayıcıda göründüğü gibi, varsa **www** ile birlikte yazın.',
      '**Diğer doğrulama yöntemleri** altında **HTML etiketi**’ni açıp etiketi kopyalayın. Bu sayfayı kapatmayın.',
    ],
    dns: [
      'Search Console’u açıp Sitepano’ya bağlayacağınız Google hesabıyla giriş yapın.',
      '**Mülk ekle**’ye dokunun, **Alan adı**’nı seçip alan adınızı yazın.',
      '**google-site-verification** ile başlayan **TXT** kaydını kopyalayın. Bu sayfayı kapatmayın.',
    ],
  },
  addTag: {
    title: '{{platform}} panelinde',
    otherTitle: 'Sitenizde',
    wordpress: [
      'SEO eklentinizin doğrulama ayarlarını açın: örneğin **Yoast SEO › Ayarlar › Site bağlantıları**.',
      'Etiketi **Google** alanına yapıştırıp kaydedin.',
      'SEO eklentiniz yoksa **Eklentiler**’den **Site Kit by Google** kurun; siteyi sizin yerinize doğrular.',
    ],
    shopify: [
      '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’ye gidip **theme.liquid** dosyasını açın.',
      'Etiketi **<head>** satırının hemen altına yapıştırıp **Kaydet**’e dokunun.',
      '**Online Mağaza › Tercihler**’de parola korumasının kapalı olduğundan emin olun.',
    ],
    wix: [
      'Kontrol panelinde **SEO**’yu, sonra **Site Doğrulama**’yı açın.',
      'Etiketi **Google** alanına yapıştırıp kaydedin.',
      'Siteyi yayınlayın.',
    ],
    squarespace: [
      '**Website tools** ya da **Settings › Developer tools** altındaki **Code Injection** bölümünü açın.',
      'Etiketi **Header** alanına yapıştırıp **Save** ile kaydedin.',
      'Paketinizde bu bölüm yoksa **Analytics › Search keywords** bölümünde **Connect**’e dokunun.',
    ],
    webflow: [
      '**Site settings › SEO** bölümünde **Google site verification** alanını bulun.',
      'Yalnızca **content=** sonrasındaki tırnak içindeki kodu yapıştırıp kaydedin.',
      '**Publish** ile yayınlayın.',
    ],
    other: [
      'Site ayarlarınızda **Site doğrulama** ya da **Özel kod** bölümünü bulun.',
      'Etiketi oraya yapıştırın. Kodda yeri, ana sayfanın **<head>** bölümüdür.',
      'Kaydedip yayınlayın.',
    ],
  },
  addRecord: {
    title: 'Alan adı sağlayıcınızda',
    note: 'Bu yöntem her altyapıda çalışır ve www olsun olmasın sitenin tüm adreslerini kapsar.',
    steps: [
      'Alan adınızın yönetildiği firmanın (genellikle satın aldığınız yer) sitesine giriş yapıp **DNS** ayarlarına gidin.',
      'Bir **TXT** kaydı ekleyin. Ad olarak **@** yazın. Siteniz magaza.ornek.com gibi bir alt alan adındaysa **magaza** yazın.',
      'Google’ın verdiği metni değer olarak yapıştırıp kaydedin. Diğer kayıtlara dokunmayın.',
    ],
  },
  finish: {
    title: 'Son adımlar',
    platform: [
      'Search Console’a dönüp **Doğrula**’ya dokunun. Etiketi sonradan silmeyin.',
      'Google’ı Sitepano’ya bağlayın. İlk verilerin gelmesi birkaç gün sürebilir.',
    ],
    dns: [
      'Search Console’a dönüp **Doğrula**’ya dokunun. Olmazsa daha sonra tekrar deneyin; DNS değişikliklerinin yayılması iki günü bulabilir.',
      'Google’ı Sitepano’ya bağlayın. İlk verilerin gelmesi birkaç gün sürebilir.',
    ],
  },
  connect: 'Google’ı bağla',
  send: 'Geliştiriciye gönder',
  share: {
    request:
      '{{domain}} için Google Search Console kurulumunu yapabilir misiniz? Aşağıdaki iki yöntemden biri yeterli.',
    methods: { platform: 'Yöntem A: HTML etiketi', dns: 'Yöntem B: DNS kaydı' },
    open: '{{url}} adresini açıp giriş yapın.',
    addProperty: {
      platform:
        '{{address}} (ya da yönlendirdiği adres) için URL ön eki mülkü ekleyip HTML etiketini kopyalayın.',
      dns: '{{address}} için Alan adı mülkü ekleyip TXT kaydını kopyalayın.',
    },
    verify: 'Search Console’a dönüp **Doğrula**’ya dokunun.',
    grantAccess:
      'Doğrulama bitince lütfen Google hesabımı Ayarlar › Kullanıcılar ve izinler bölümünden Sahip olarak ekleyin ve bana haber verin.',
    signature: 'Sitepano ile gönderildi',
  },
} satisfies Translation<typeof english>;
