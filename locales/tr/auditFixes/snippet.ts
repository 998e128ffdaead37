import type english from '../../en/auditFixes/snippet';
import type { Translation } from '../../translation';

export default {
  reasons: {
    titleMissing: {
      label: 'Başlık yok',
      headline_one: '{{count}} sayfanın başlığı yok',
      headline_other: '{{count}} sayfanın başlığı yok',
      why: 'Başlık, arama sonuçlarında tıklanan bağlantıdır. Yoksa arama motorları kendileri bir başlık üretir.',
      action: 'Sayfanın ne sunduğunu 10–60 karakterle yazın, sonuna markanızı ekleyin.',
    },
    titleTooShort: {
      label: 'Başlık çok kısa',
      headline_one: '{{count}} başlık çok kısa',
      headline_other: '{{count}} başlık çok kısa',
      why: '10 karakterden kısa bir başlık, arayan kişiye sayfada ne bulacağını anlatmaz.',
      action: 'Sayfanın ne sunduğunu ve markanızı ekleyip 10–60 karaktere tamamlayın.',
    },
    titleTooLong: {
      label: 'Başlık çok uzun',
      headline_one: '{{count}} başlık çok uzun',
      headline_other: '{{count}} başlık çok uzun',
      why: 'Arama sonuçlarında başlık yaklaşık 60 karakterde kesilir, gerisi okunmaz.',
      action: 'En önemli sözcükleri başa alın ve site adıyla birlikte 60 karaktere indirin.',
    },
    titleMultiple: {
      label: 'Birden fazla başlık',
      headline_one: '{{count}} sayfada birden fazla başlık var',
      headline_other: '{{count}} sayfada birden fazla başlık var',
      why: 'Arama motorları sizin yazdığınız başlık yerine diğerini gösterebilir.',
      action: 'Fazla **<title>** etiketini silin, yalnızca biri kalsın.',
    },
    titleNeedsJavaScript: {
      label: 'Başlık JavaScript’e bağlı',
      headline_one: '{{count}} sayfanın başlığı JavaScript’e bağlı',
      headline_other: '{{count}} sayfanın başlığı JavaScript’e bağlı',
      why: 'Sayfa neredeyse boş geliyor; içeriği sonradan JavaScript ile yükleniyor. Google bu kodu çalıştırır; bu denetim, bağlantı önizlemeleri ve bazı arama motorları çalıştırmaz.',
      action:
        'Geliştiricinizden başlığın sayfanın HTML’inde hazır gelmesini isteyin (sunucu tarafında oluşturma).',
    },
    titleUnverified: {
      label: 'Başlık kontrol edilemedi',
      headline_one: '{{count}} başlık kontrol edilemedi',
      headline_other: '{{count}} başlık kontrol edilemedi',
      why: 'Sayfa çok büyük olduğu ya da yarıda kesildiği için yalnızca başı okunabildi. Başlık o bölümde yoktu.',
      action:
        'Uyarı sürerse geliştiricinizden **<title>** etiketini **<head>** bölümünün başına almasını isteyin.',
    },
    metaMissing: {
      label: 'Meta tanım yok',
      headline_one: '{{count}} sayfanın meta tanımı yok',
      headline_other: '{{count}} sayfanın meta tanımı yok',
      why: 'Bu durumda bağlantınızın altındaki metni arama motoru seçer ve bu metin tıklamaya teşvik etmeyebilir.',
      action: 'Sayfayı anlatan bir iki cümle yazın (50–160 karakter).',
    },
    metaTooShort: {
      label: 'Meta tanım çok kısa',
      headline_one: '{{count}} meta tanım çok kısa',
      headline_other: '{{count}} meta tanım çok kısa',
      why: '50 karakterden kısa bir metin, bağlantınızı seçmek için yeterli neden sunmaz. Arama motorları da çoğu zaman yerine başka metin koyar.',
      action: 'Ziyaretçinin sayfada ne bulacağını ekleyip 50–160 karaktere tamamlayın.',
    },
    metaTooLong: {
      label: 'Meta tanım çok uzun',
      headline_one: '{{count}} meta tanım çok uzun',
      headline_other: '{{count}} meta tanım çok uzun',
      why: 'Arama sonuçlarında tanım yaklaşık 160 karakterde, çoğu zaman cümlenin ortasında kesilir.',
      action: 'Ana fikri başa alın ve metni 160 karaktere indirin.',
    },
    metaMultiple: {
      label: 'Birden fazla meta tanım',
      headline_one: '{{count}} sayfada birden fazla meta tanım var',
      headline_other: '{{count}} sayfada birden fazla meta tanım var',
      why: 'Arama motorları yanlış olanı gösterebilir ya da hepsini birleştirebilir.',
      action: 'Fazla **<meta name="description">** etiketini silin, yalnızca biri kalsın.',
    },
    metaOutsideHead: {
      label: 'Meta tanım yanlış yerde',
      headline_one: '{{count}} meta tanım yanlış yerde',
      headline_other: '{{count}} meta tanım yanlış yerde',
      why: 'Tanım, sayfa kodunda arama motorlarının baktığı head bölümünde değil, body bölümünde duruyor.',
      action: '**<meta name="description">** etiketini **<head>** bölümünün başına taşıyın.',
    },
    metaNeedsJavaScript: {
      label: 'Meta tanım JavaScript’e bağlı',
      headline_one: '{{count}} sayfanın meta tanımı JavaScript’e bağlı',
      headline_other: '{{count}} sayfanın meta tanımı JavaScript’e bağlı',
      why: 'Sayfa neredeyse boş geliyor; içeriği sonradan JavaScript ile yükleniyor. Google bu kodu çalıştırır; bu denetim, bağlantı önizlemeleri ve bazı arama motorları çalıştırmaz.',
      action:
        'Geliştiricinizden meta tanımın sayfanın HTML’inde hazır gelmesini isteyin (sunucu tarafında oluşturma).',
    },
    metaUnverified: {
      label: 'Meta tanım kontrol edilemedi',
      headline_one: '{{count}} meta tanım kontrol edilemedi',
      headline_other: '{{count}} meta tanım kontrol edilemedi',
      why: 'Sayfa çok büyük olduğu ya da yarıda kesildiği için yalnızca başı okunabildi. Meta tanım o bölümde yoktu.',
      action:
        'Uyarı sürerse geliştiricinizden meta tanımı **<head>** bölümünün başına almasını isteyin.',
    },
  },
  guides: {
    title: {
      wordpress: {
        steps: [
          '**Sayfalar** ya da **Yazılar** bölümünden sayfayı düzenleyin.',
          '**Yoast SEO** gibi SEO eklentinizin panelinde **SEO başlığı** alanını bulun. Eklenti yoksa sayfanın kendi başlığını kullanın.',
          '{{action}}',
          '**Kaydet**’e dokunun.',
        ],
      },
      shopify: {
        steps: [
          'Ürünü, koleksiyonu ya da sayfayı açın. Ana sayfa için **Online Mağaza › Tercihler**’e gidin.',
          '**Arama motoru listelemesi** altındaki kaleme dokunup **Sayfa başlığı** alanını bulun.',
          '{{action}}',
          '**Kaydet**’e dokunun.',
        ],
      },
      wix: {
        steps: [
          'Editör’de **Sayfalar ve Menü**’yü açıp sayfanın yanındaki **⋯** simgesine dokunun.',
          '**SEO temelleri**’ni seçip **Başlık etiketi** alanını bulun.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          '**Pages** bölümünde sayfanın yanındaki dişliye dokunup **SEO**’yu seçin. Ana sayfa için **SEO Appearance** bölümünü açın.',
          '**SEO title** alanını bulun.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da **Pages** panelini açıp sayfanın yanındaki dişliye dokunun.',
          '**SEO settings** altında **Title tag** alanını bulun.',
          '{{action}}',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfayı sitenizin yönetim panelinde açıp **SEO** ya da **Sayfa ayarları** bölümüne bakın.',
          'Başlık alanını bulun. Kodda bu, **<head>** içindeki **<title>** etiketidir.',
          '{{action}}',
          'Kaydedip yayınlayın.',
        ],
      },
    },
    description: {
      wordpress: {
        note: 'WordPress’in kendi meta tanım alanı yoktur. SEO eklentiniz yoksa önce Yoast SEO ya da Rank Math gibi bir eklenti kurun.',
        steps: [
          '**Sayfalar** ya da **Yazılar** bölümünden sayfayı düzenleyin.',
          'SEO eklentisinin panelinde **Meta açıklaması** alanını bulun.',
          '{{action}}',
          '**Kaydet**’e dokunun.',
        ],
      },
      shopify: {
        steps: [
          'Ürünü, koleksiyonu ya da sayfayı açın. Ana sayfa için **Online Mağaza › Tercihler**’e gidin.',
          '**Arama motoru listelemesi** altındaki kaleme dokunup **Meta açıklama** alanını bulun.',
          '{{action}}',
          '**Kaydet**’e dokunun.',
        ],
      },
      wix: {
        steps: [
          'Editör’de **Sayfalar ve Menü**’yü açıp sayfanın yanındaki **⋯** simgesine dokunun.',
          '**SEO temelleri**’ni seçip **Meta açıklaması** alanını bulun.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          '**Pages** bölümünde sayfanın yanındaki dişliye dokunup **SEO**’yu seçin. Ana sayfa için **SEO Appearance** bölümünü açın.',
          '**SEO description** alanını bulun.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da **Pages** panelini açıp sayfanın yanındaki dişliye dokunun.',
          '**SEO settings** altında **Meta description** alanını bulun.',
          '{{action}}',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfayı sitenizin yönetim panelinde açıp **SEO** ya da **Sayfa ayarları** bölümüne bakın.',
          'Açıklama alanını bulun. Kodda bu, **<head>** içindeki **<meta name="description">** etiketidir.',
          '{{action}}',
          'Kaydedip yayınlayın.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
