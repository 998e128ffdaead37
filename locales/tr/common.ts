import type english from '../en/common';
import type { Translation } from '../translation';

export default {
  appName: 'Sitepano',
  add: 'Ekle',
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  delete: 'Sil',
  done: 'Bitti',
  retry: 'Tekrar dene',
  save: 'Kaydet',
  undo: 'Geri al',
  loading: 'Yükleniyor',
  clearSearch: 'Aramayı temizle',
  dismissSheet: 'Paneli kapat',
  lastUpdated: 'Son güncelleme: {{time}}',
  scoreOutOf100: '100 üzerinden {{score}}',
  noScore: 'Puan yok',
  language: 'Dil',
  languages: { en: 'English', tr: 'Türkçe' },
  engines: { google: 'Google', bing: 'Bing', yandex: 'Yandex' },
  metrics: {
    clicks: 'Tıklama',
    impressions: 'Gösterim',
    ctr: 'Tıklama oranı',
    position: 'Konum',
  },
  trend: {
    better: 'İyileşti: {{change}}',
    worse: 'Geriledi: {{change}}',
    unchanged: 'Değişmedi: {{change}}',
  },
  offline: { title: 'Çevrimdışısınız', message: 'Telefondaki son kayıtlı veriler gösteriliyor.' },
  runBlockers: {
    offline: {
      title: 'Çevrimdışısınız',
      message: 'Kayıtlı sonuçlar duruyor. Yeni kontrol için internet gerekir.',
    },
    syncError: {
      title: 'Eşitlemede sorun var',
      message:
        'Verileriniz bu telefonda güvende. Yeni kontroller, eşitleme düzelince ya da kapatılınca yapılabilir.',
      action: 'Eşitleme ayarları',
    },
  },
  discardChanges: {
    title: 'Kaydetmeden çıkılsın mı?',
    message: 'Yazdıklarınız henüz kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye devam et',
  },
  notFound: {
    title: 'Burada bir şey yok.',
    message: 'Böyle bir sayfa yok ya da ait olduğu site silinmiş.',
    action: 'Sitelerime dön',
  },
} satisfies Translation<typeof english>;
