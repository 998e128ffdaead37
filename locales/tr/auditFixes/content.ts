import type english from '../../en/auditFixes/content';
import type { Translation } from '../../translation';

export default {
  reasons: {
    h1Missing: {
      label: 'Ana başlık yok',
      headline_one: '{{count}} sayfada ana başlık yok',
      headline_other: '{{count}} sayfada ana başlık yok',
      why: 'Ana başlık (H1), arama motorlarına ve ekran okuyuculara sayfanın konusunu söyler. Yazının büyük olması yetmez.',
      action: 'Sayfanın en üstteki başlığını **Başlık 1** (H1) yapın.',
    },
    h1Multiple: {
      label: 'Birden fazla ana başlık',
      headline_one: '{{count}} sayfada birden fazla ana başlık var',
      headline_other: '{{count}} sayfada birden fazla ana başlık var',
      why: 'Birden fazla ana başlık (H1) olunca sayfanın konusu belirsizleşir. Gizli başlıklar ve logo da sayılır.',
      action: 'Tek bir **Başlık 1** (H1) bırakın, diğerlerini **Başlık 2** yapın.',
    },
    h1Empty: {
      label: 'Ana başlık boş',
      headline_one: '{{count}} ana başlık boş',
      headline_other: '{{count}} ana başlık boş',
      why: 'Sayfada ana başlık (H1) var ama içinde arama motorlarının ve ekran okuyucuların okuyacağı bir metin yok.',
      action:
        '**Başlık 1** (H1) içine sayfanın konusunu yazın. İçinde logo varsa görsele alternatif metin ekleyin.',
    },
    h1NeedsJavaScript: {
      label: 'Ana başlık JavaScript’e bağlı',
      headline_one: '{{count}} sayfanın ana başlığı JavaScript’e bağlı',
      headline_other: '{{count}} sayfanın ana başlığı JavaScript’e bağlı',
      why: 'Sayfa neredeyse boş geliyor; içeriği sonradan JavaScript ile yükleniyor. Google bu kodu çalıştırır; bu denetim ve bazı arama motorları çalıştırmaz.',
      action:
        'Geliştiricinizden ana başlığın ve metnin sayfanın HTML’inde hazır gelmesini isteyin (sunucu tarafında oluşturma).',
    },
    h1Unverified: {
      label: 'Ana başlık kontrol edilemedi',
      headline_one: '{{count}} ana başlık kontrol edilemedi',
      headline_other: '{{count}} ana başlık kontrol edilemedi',
      why: 'Sayfa çok büyük olduğu ya da yarıda kesildiği için yalnızca başı okunabildi. Ana başlık o bölümde yoktu.',
      action: 'Uyarı sürerse sayfanın üst kısmında tek bir **Başlık 1** olduğundan emin olun.',
    },
    altMostMissing: {
      label: 'Çoğu görselde alternatif metin yok',
      headline_one: '{{count}} sayfada çoğu görselin alternatif metni yok',
      headline_other: '{{count}} sayfada çoğu görselin alternatif metni yok',
      why: 'Görsel araması ve ekran okuyucular, görselde ne olduğunu alternatif metin denen kısa açıklamadan öğrenir.',
      action:
        'Her görselde ne olduğunu birkaç sözcükle yazın: “Mavi seramik kupa” gibi. En önemlilerinden başlayın.',
    },
    altSomeMissing: {
      label: 'Bazı görsellerde alternatif metin yok',
      headline_one: '{{count}} sayfada alternatif metin eksik',
      headline_other: '{{count}} sayfada alternatif metin eksik',
      why: 'Görsel araması ve ekran okuyucular, görselde ne olduğunu alternatif metin denen kısa açıklamadan öğrenir.',
      action: 'Görselde ne olduğunu birkaç sözcükle yazın: “Mavi seramik kupa” gibi.',
    },
  },
  guides: {
    heading: {
      wordpress: {
        note: 'Çoğu tema sayfanın adını zaten Başlık 1 olarak gösterir.',
        steps: [
          '**Sayfalar** ya da **Yazılar** bölümünden sayfayı düzenleyin.',
          'Bir başlık bloğuna dokunun. Düzeyi (**H1**–**H6**) araç çubuğunda görünür.',
          '{{action}}',
          '**Kaydet**’e dokunun. Başlık temadan geliyorsa **Görünüm › Düzenleyici**’den değiştirin ya da bunu geliştiricinize gönderin.',
        ],
      },
      shopify: {
        note: 'Ana başlığı temanız belirler; genellikle sayfanın adı ya da logodur. Onu değiştirmek kod düzenlemeyi gerektirir.',
        steps: [
          'Ürünü, koleksiyonu ya da sayfayı açıp metindeki başlığı seçin.',
          'Normalde **Paragraf** yazan biçim menüsünü açın.',
          '{{action}}',
          '**Kaydet**’e dokunun. Başlık temadan geliyorsa bunu geliştiricinize gönderin.',
        ],
      },
      wix: {
        steps: [
          'Editör’de başlığı seçip **Metni Düzenle**’ye dokunun.',
          '**SEO ve Erişilebilirlik** altında **HTML etiketi** seçimini bulun.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          'Sayfayı açın, **Edit**’e dokunup başlık metnini seçin.',
          'Metin araç çubuğundaki biçim menüsünü açın. Başlıklar **Heading** adıyla listelenir.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da başlığı seçin ya da **Add** panelinden yeni bir başlık ekleyin.',
          '**Element settings** içinde başlık türünü (**H1**–**H6**) bulun.',
          '{{action}}',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfayı sitenizin yönetim panelinde açıp başlığı seçin.',
          'Biçim menüsünü bulun. Kodda ana başlık **<h1>** etiketidir.',
          '{{action}}',
          'Kaydedip yayınlayın.',
        ],
      },
    },
    imageAlt: {
      wordpress: {
        steps: [
          'Sayfayı düzenleyin, görsele dokunup blok ayarlarında **Alternatif metin** alanını bulun.',
          '{{action}}',
          '**Kaydet**’e dokunun. Logo ve öne çıkan görsel için aynı alan **Ortam** bölümündedir.',
          'Görsel hâlâ listedeyse onu tema ya da bir eklenti ekliyordur. Bunu geliştiricinize gönderin.',
        ],
      },
      shopify: {
        steps: [
          'Ürünü açıp görsele dokunun. Diğer görseller için **İçerik › Dosyalar**’a gidin.',
          '**Alternatif metin ekle**’ye dokunun.',
          '{{action}}',
          '**Kaydet**’e dokunun. Görsel hâlâ listedeyse onu tema ya da bir uygulama ekliyordur; bunu geliştiricinize gönderin.',
        ],
      },
      wix: {
        steps: [
          'Editör’de görsele, sonra **Ayarlar**’a dokunun.',
          'Görselde ne olduğunu soran **alternatif metin** alanını bulun.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        steps: [
          'Sayfayı açın, **Edit**’e, sonra görsel bloğundaki kaleme dokunun.',
          '**Content** altında **Image alt text** alanını bulun.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          'Designer’da görseli seçip **Element settings** panelini açın.',
          '**Alt text** için **Custom description** seçin. Görsel yalnızca süs ise **Decorative** yeterlidir.',
          '{{action}}',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Yönetim panelinde görseli seçip **Alternatif metin** alanına bakın. Kodda bu, **<img>** etiketinin **alt** özelliğidir.',
          '{{action}}',
          'Yalnızca süs olan görsellerde boş **alt=""** kullanın. Sonra kaydedip yayınlayın.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
