import type english from '../../en/auditFixes/canonical';
import type { Translation } from '../../translation';

export default {
  reasons: {
    canonicalMissing: {
      label: 'Standart URL yok',
      headline_one: '{{count}} sayfada standart URL yok',
      headline_other: '{{count}} sayfada standart URL yok',
      why: 'Bir sayfa birden fazla adresten açılabilir. Standart URL (canonical) etiketi, arama motorlarına hangisini göstereceklerini söyler.',
      action: 'Standart URL olarak sayfanın **https://** ile başlayan tam adresini girin.',
    },
    canonicalEmpty: {
      label: 'Standart URL boş',
      headline_one: '{{count}} standart URL boş',
      headline_other: '{{count}} standart URL boş',
      why: 'Canonical etiketi var ama içinde adres yok. Arama motorları hangi adresi göstereceklerini tahmin etmek zorunda kalır.',
      action: 'Sayfanın **https://** ile başlayan tam adresini girin.',
    },
    canonicalRelative: {
      label: 'Standart URL eksik yazılmış',
      headline_one: '{{count}} standart URL eksik yazılmış',
      headline_other: '{{count}} standart URL eksik yazılmış',
      why: 'Canonical etiketinde https:// ve alan adınız yoksa arama motorları onu başka bir adres sanabilir.',
      action: 'Adresi **https://** ve alan adınızla başlayacak şekilde tam yazın.',
    },
    canonicalInvalid: {
      label: 'Standart URL geçersiz',
      headline_one: '{{count}} standart URL geçersiz',
      headline_other: '{{count}} standart URL geçersiz',
      why: 'Canonical etiketindeki değer bir web adresi olmadığı için arama motorları onu yok sayar.',
      action: 'Yerine sayfanın tarayıcıdan kopyaladığınız adresini yapıştırın.',
    },
    canonicalConflicting: {
      label: 'Çelişen standart URL’ler',
      headline_one: '{{count}} sayfada standart URL’ler çelişiyor',
      headline_other: '{{count}} sayfada standart URL’ler çelişiyor',
      why: 'Bir sayfadaki canonical etiketleri farklı adresler gösteriyorsa Google hepsini yok sayabilir.',
      action:
        'Fazla **<link rel="canonical">** etiketini ya da **Link** üst bilgisini silin, yalnızca biri kalsın.',
    },
    canonicalAfterHeadEnded: {
      label: 'Standart URL kodda geç geliyor',
      headline_one: '{{count}} standart URL kodda çok geç geliyor',
      headline_other: '{{count}} standart URL kodda çok geç geliyor',
      why: 'Görsel ya da iframe gibi bir öğe head bölümünü erken kapatıyor. Google ondan sonra gelen canonical etiketini yok sayar.',
      action:
        'Bulguda adı geçen öğeyi **<head>** dışına çıkarın ya da canonical etiketini onun üstüne alın.',
    },
    canonicalInBody: {
      label: 'Standart URL yanlış yerde',
      headline_one: '{{count}} standart URL yanlış yerde',
      headline_other: '{{count}} standart URL yanlış yerde',
      why: 'Arama motorları canonical etiketini yalnızca sayfa kodunun head bölümünde kabul eder. Bu etiket body bölümünde.',
      action: '**<link rel="canonical">** etiketini **<head>** içine taşıyın.',
    },
    canonicalTargetBroken: {
      label: 'Standart URL açılmıyor',
      headline_one: '{{count}} standart URL açılmıyor',
      headline_other: '{{count}} standart URL açılmıyor',
      why: 'Canonical etiketi, arama motorlarından hata veren bir adresi göstermelerini istiyor.',
      action: 'Yerine sayfanın tarayıcıdan kopyaladığınız adresini yapıştırın.',
    },
    canonicalOtherDomain: {
      label: 'Başka bir siteyi gösteriyor',
      headline_one: '{{count}} sayfa arama motorlarına başka bir siteyi gösteriyor',
      headline_other: '{{count}} sayfa arama motorlarına başka bir siteyi gösteriyor',
      why: 'Canonical etiketi, sonuçlarda diğer sitenin çıkmasını istiyor. Başka bir siteden alınan yazılarda bu doğrudur; ama çoğu zaman site taşınırken unutulmuş bir ayardır.',
      action: 'Bilerek yapılmadıysa yerine sayfanın kendi alan adınızdaki adresini yazın.',
    },
    canonicalPointsToHome: {
      label: 'Ana sayfayı gösteriyor',
      headline_one: '{{count}} sayfa arama motorlarına ana sayfayı gösteriyor',
      headline_other: '{{count}} sayfa arama motorlarına ana sayfayı gösteriyor',
      why: 'Canonical etiketi bu sayfanın ana sayfanın kopyası olduğunu söylüyor. Sayfa bu yüzden sonuçlarda çıkmayabilir.',
      action: 'Ana sayfanın adresi yerine bu sayfanın kendi adresini yazın.',
    },
    canonicalInsecure: {
      label: 'Standart URL güvenli değil',
      headline_one: '{{count}} standart URL http:// kullanıyor',
      headline_other: '{{count}} standart URL http:// kullanıyor',
      why: 'Sayfa güvenli ama canonical etiketi, arama motorlarından güvenli olmayan sürümü göstermelerini istiyor.',
      action: 'Adresteki **http://** kısmını **https://** yapın.',
    },
    canonicalNeedsJavaScript: {
      label: 'Standart URL JavaScript’e bağlı',
      headline_one: '{{count}} sayfanın standart URL’si JavaScript’e bağlı',
      headline_other: '{{count}} sayfanın standart URL’si JavaScript’e bağlı',
      why: 'Sayfa neredeyse boş geliyor; içeriği sonradan JavaScript ile yükleniyor. Google bu kodu çalıştırır; bu denetim ve bazı arama motorları çalıştırmaz.',
      action:
        'Geliştiricinizden canonical etiketinin sayfanın HTML’inde hazır gelmesini isteyin (sunucu tarafında oluşturma).',
    },
    canonicalUnverified: {
      label: 'Standart URL kontrol edilemedi',
      headline_one: '{{count}} standart URL kontrol edilemedi',
      headline_other: '{{count}} standart URL kontrol edilemedi',
      why: 'Sayfa çok büyük olduğu ya da yarıda kesildiği için yalnızca başı okunabildi. Canonical etiketi o bölümde yoktu.',
      action:
        'Uyarı sürerse geliştiricinizden canonical etiketini **<head>** bölümünün başına almasını isteyin.',
    },
  },
  guides: {
    canonical: {
      wordpress: {
        note: 'WordPress bu etiketi yalnızca yazılara ve sayfalara ekler. Yoast SEO gibi bir eklenti ise her yere ekler.',
        steps: [
          '**Ayarlar › Genel**’de **Site adresi**’nin **https://** ile başlayan gerçek alan adınız olduğundan emin olun.',
          'Sayfayı düzenleyin. SEO eklentisinin panelinde **Gelişmiş**’i açıp **Standart URL** (canonical) alanını bulun.',
          '{{action}}',
          '**Kaydet**’e dokunun.',
        ],
      },
      shopify: {
        note: 'Shopify’da bunun için bir alan yoktur. Etiketi temanız yazar, bu yüzden kod düzenlemek gerekir.',
        steps: [
          '**Ayarlar › Alan adları**’nda birincil alan adının sizinki olduğundan emin olun.',
          '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’ye gidip **theme.liquid** dosyasını açın.',
          '**<head>** içindeki canonical etiketi yalnızca Shopify’ın **canonical_url** değerini yazmalı. Yoksa ekleyin, farklıysa düzeltin.',
          '**Kaydet**’e dokunun ve bu etiketi değiştiren SEO uygulamalarını kapatın.',
        ],
      },
      wix: {
        steps: [
          'Editör’de **Sayfalar ve Menü**’yü açın, sayfanın yanındaki **⋯** simgesinden **SEO temelleri**’ni seçin.',
          '**Gelişmiş SEO › Ek etiketler** altında **canonical** etiketini düzenleyin.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        note: 'Squarespace bu etiketi kendisi yazar ve düzenlemenize izin vermez.',
        steps: [
          '**Settings › Domains** bölümünde birincil alan adının sizinki olduğundan emin olun.',
          '**Settings › Developer tools › SSL** bölümünde **Secure** seçeneğini işaretleyin.',
          '**Code Injection** içinde canonical etiketi varsa silin. Sorun sürerse Squarespace desteğine yazın.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings › SEO** bölümünde **Global canonical tag URL** alanına alan adınızı **https://** ile, sonunda eğik çizgi olmadan yazın.',
          'Bu ayar tüm sayfaları kapsar. Sonraki adımı yalnızca sayfanın **Page settings** içinde ayrı bir canonical adresi varsa uygulayın.',
          '{{action}}',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfanın **SEO** ayarlarında **Canonical URL** alanına bakın. Kodda bu, **<head>** içindeki **<link rel="canonical">** etiketidir.',
          '{{action}}',
          'Kaydedip yayınlayın.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
