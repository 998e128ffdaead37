import type english from '../../en/auditFixes/causes';
import type { Translation } from '../../translation';

export default {
  guides: {
    headCode: {
      wordpress: {
        steps: [
          '**Eklentiler**’de tek bir SEO eklentisini açık bırakın ve temanızın kendi SEO seçeneklerini kapatın.',
          'Üst ya da alt bölüme kod ekleyen eklentiyi ya da temanın **header.php** dosyasını açın.',
          '{{action}}',
          'Kaydedin. Önbellek eklentiniz varsa önbelleği temizleyin.',
        ],
      },
      shopify: {
        note: 'Bunun için kod düzenlemek gerekir. Önce temayı çoğaltın ya da bunu geliştiricinize gönderin.',
        steps: [
          '**Online Mağaza › Temalar › ⋯ › Kodu düzenle**’ye gidip **theme.liquid** dosyasını açın.',
          '{{action}}',
          '**Kaydet**’e dokunun. Kod orada değilse SEO uygulamalarını tek tek kapatıp hangisinin eklediğini bulun.',
        ],
      },
      wix: {
        note: 'Wix kendi etiketlerini doğru yazar ve taşımanıza izin vermez. Sorun genellikle sonradan eklenen koddadır.',
        steps: [
          'Kontrol panelinde **Ayarlar › Özel Kod**’u açın. Sayfanın **Gelişmiş SEO › Ek etiketler** bölümüne de bakın.',
          '{{action}}',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        note: 'Squarespace kendi etiketlerini doğru yazar ve taşımanıza izin vermez. Sorun genellikle sonradan eklenen koddadır.',
        steps: [
          '**Code Injection** bölümünü açın. Sayfanın **Advanced** ayarlarına ve kod bloklarına da bakın.',
          '{{action}}',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        steps: [
          '**Site settings** ve **Page settings** içindeki **Custom code** alanlarını açın. Sayfadaki **Code Embed** öğelerine de bakın.',
          '{{action}}',
          'Kaydedip **Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfanın şablonunu ya da **<head>** bölümüne özel kod ekleyen ayarı açın.',
          '{{action}}',
          'Kaydedip yayınlayın.',
        ],
      },
    },
    rendering: {
      wordpress: {
        note: 'WordPress sayfaları normalde eksiksiz gönderir. Nedeni büyük olasılıkla JavaScript tabanlı bir tema ya da ayrı bir ön yüzdür.',
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          '{{action}}',
        ],
      },
      shopify: {
        note: 'Shopify temaları sayfaları normalde eksiksiz gönderir. Nedeni büyük olasılıkla bir uygulama ya da özel bir vitrindir.',
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          'Sayfayı bir uygulama oluşturduysa üreticisine sorun ya da sayfayı tema bölümleriyle yeniden yapın.',
          '{{action}}',
        ],
      },
      wix: {
        note: 'Sayfaların nasıl gönderileceğine Wix karar verir ve bunun bir ayarı yoktur. Nedeni büyük olasılıkla özel kod ya da gömülü bir uygulamadır.',
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          'Sayfanın **SEO temelleri**’ni doldurun; başlığı ve metni normal Wix öğeleriyle ekleyin.',
          '**Yayınla**’ya dokunun.',
        ],
      },
      squarespace: {
        note: 'Sayfaların nasıl gönderileceğine Squarespace karar verir ve bunun bir ayarı yoktur. Nedeni büyük olasılıkla bir kod ya da embed bloğudur.',
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          'Sayfanın **SEO** ayarlarını doldurun; başlığı ve metni normal metin bloklarıyla ekleyin.',
          '**Save** ile kaydedin.',
        ],
      },
      webflow: {
        note: 'Webflow sayfaları normalde eksiksiz gönderir. Nedeni büyük olasılıkla gömülü bir uygulamadır.',
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          '**Page settings › SEO settings** alanlarını doldurun; başlığı ve metni gömülü kodun dışında, Webflow öğeleriyle ekleyin.',
          '**Publish** ile yayınlayın.',
        ],
      },
      other: {
        steps: [
          'Sayfanın Google dizininde olup olmadığına Sitepano’daki ya da Search Console’daki **URL denetimi** ile bakın.',
          '{{action}}',
        ],
      },
    },
    partialPage: {
      wordpress: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          'Hız ya da sayfa oluşturucu eklentinizde tüm CSS’i sayfanın içine gömen seçenekleri kapatın.',
          '{{action}}',
        ],
      },
      shopify: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          '**Online Mağaza › Temalar › Özelleştir**’de sayfaya gerekmeyen bölümleri ve uygulamaları kaldırın.',
          '{{action}}',
        ],
      },
      wix: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          'Editör’de sayfaya gerekmeyen bölümleri ve uygulamaları kaldırıp **Yayınla**’ya dokunun.',
          '{{action}}',
        ],
      },
      squarespace: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          'Sayfadaki büyük kod bloklarını kaldırın ya da sayfayı birkaç sayfaya bölün.',
          '{{action}}',
        ],
      },
      webflow: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          'Büyük **Code Embed** öğelerini kaldırın ya da uzun listeleri sayfalara bölün, sonra **Publish** ile yayınlayın.',
          '{{action}}',
        ],
      },
      other: {
        steps: [
          'Denetimi tekrarlayın; sayfa yalnızca bir kez yarıda kesilmiş olabilir.',
          'Sayfayı hafifletin: büyük stilleri, kodları ve gömülü görselleri ayrı dosyalara taşıyın.',
          '{{action}}',
        ],
      },
    },
    botProtection: {
      wordpress: {
        steps: [
          '{{action}}',
          'Birkaç dakika sonra denetimi tekrarlayın.',
          'Uyarı sürerse güvenlik eklentinizin, barındırma firmanızın ya da Cloudflare’in arama motorlarına izin verdiğinden emin olun.',
        ],
      },
      shopify: {
        note: 'Shopify otomatik ziyaretleri sınırlar ve bu kapatılamaz. Arama motorlarına ise izin verir.',
        steps: ['{{action}}', 'Birkaç dakika sonra denetimi tekrarlayın.'],
      },
      wix: {
        note: 'Wix otomatik ziyaretleri sınırlar ve bu kapatılamaz. Arama motorlarına ise izin verir.',
        steps: ['{{action}}', 'Birkaç dakika sonra denetimi tekrarlayın.'],
      },
      squarespace: {
        note: 'Squarespace otomatik ziyaretleri sınırlar ve bu kapatılamaz. Arama motorlarına ise izin verir.',
        steps: ['{{action}}', 'Birkaç dakika sonra denetimi tekrarlayın.'],
      },
      webflow: {
        note: 'Webflow otomatik ziyaretleri sınırlar ve bu kapatılamaz. Arama motorlarına ise izin verir.',
        steps: ['{{action}}', 'Birkaç dakika sonra denetimi tekrarlayın.'],
      },
      other: {
        steps: [
          '{{action}}',
          'Birkaç dakika sonra denetimi tekrarlayın.',
          'Uyarı sürerse barındırma firmanıza güvenlik duvarının arama motorlarına izin verip vermediğini sorun.',
        ],
      },
    },
  },
} satisfies Translation<typeof english>;
