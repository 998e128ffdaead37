import type english from '../en/account';
import type { Translation } from '../translation';

export default {
  title: 'Hesap',
  signedInAs: 'Giriş yapılan hesap',
  whatIsStored: 'Eşitleme neleri saklar?',
  fields: {
    email: 'E-posta',
    password: 'Şifre',
    passwordHint: 'En az {{minLength}} karakter',
    showPassword: 'Şifreyi göster',
    hidePassword: 'Şifreyi gizle',
  },
  fieldErrors: {
    emailMissing: 'E-posta adresinizi girin.',
    emailInvalid: 'Bu bir e-posta adresine benzemiyor.',
    passwordMissing: 'Şifrenizi girin.',
    passwordTooShort: 'En az {{minLength}} karakter kullanın.',
  },
  errors: {
    invalidEmail: {
      title: 'Bu adres geçerli değil',
      message: 'E-posta adresinde yazım hatası olabilir.',
    },
    emailInUse: {
      title: 'Bu adresle açılmış bir hesap var',
      message: 'Bu adresle giriş yapın ya da başka bir adres kullanın.',
    },
    weakPassword: {
      title: 'Bu şifre kolayca tahmin edilir',
      message: 'Harf, rakam ve sembol içeren daha uzun bir şifre seçin.',
    },
    wrongCredentials: {
      title: 'E-posta ya da şifre yanlış',
      message: 'Yazdıklarınızı kontrol edin ya da şifrenizi sıfırlayın.',
    },
    accountDisabled: {
      title: 'Bu hesap devre dışı',
      message: 'Bu hesapla giriş yapılamıyor. Telefondaki verileriniz güvende.',
    },
    tooManyAttempts: {
      title: 'Çok fazla deneme yapıldı',
      message: 'Birkaç dakika bekleyip tekrar deneyin.',
    },
    sessionEnded: {
      title: 'Oturumunuz sona erdi',
      message: 'Tekrar deneyin ya da Ayarlar’dan yeniden giriş yapın.',
    },
    network: {
      title: 'Sunucuya ulaşılamıyor',
      message: 'İnternet bağlantınızı kontrol edip tekrar deneyin.',
    },
    unavailable: {
      title: 'Hesap işlemleri şu an yapılamıyor',
      message: 'Sorun bizden kaynaklanıyor. Daha sonra tekrar deneyin.',
    },
    unknown: {
      title: 'İşlem tamamlanamadı',
      message: 'Telefondaki verileriniz güvende. Tekrar deneyin.',
    },
  },
  create: {
    title: 'Hesap oluştur',
    headline: 'Tüm cihazlarınız için tek hesap.',
    caption: 'Bu telefondaki siteler de hesabınıza eklenir.',
    submit: 'Hesap oluştur ve eşitle',
  },
  signIn: {
    title: 'Giriş yap',
    headline: 'Tekrar hoş geldiniz.',
    caption: 'Bu telefondaki siteler hesabınızdakilere eklenir.',
    submit: 'Giriş yap ve eşitle',
  },
  reset: {
    link: 'Şifrenizi mi unuttunuz?',
    title: 'Şifreyi sıfırla',
    headline: 'Size bir sıfırlama bağlantısı gönderelim.',
    caption: 'Bu bağlantıyla yeni şifrenizi belirleyebilirsiniz.',
    submit: 'Bağlantıyı gönder',
    sentTitle: 'Gelen kutunuza bakın',
    sentMessage:
      '{{email}} adresiyle açılmış bir hesap varsa bağlantı yolda. Spam klasörüne de bakın.',
  },
  merge: {
    title: 'Farklı hesap',
    headline: 'Telefondaki veriler bu hesaba eklensin mi?',
    caption: 'Bu telefon en son başka bir hesapla eşitlendi.',
    destination: 'Kopyalanacağı hesap',
    moreSites_one: 've {{count, integer}} site daha',
    moreSites_other: 've {{count, integer}} site daha',
    logo: 'Rapor logosu',
    note: 'Anahtar kelimeler, rakipler ve rapor ayarları da eklenir. Hesapta zaten bulunan siteler birleştirilir; diğer hesaptaki kopya olduğu gibi kalır.',
    alternative:
      'Hesapları ayrı tutmak için vazgeçin, Ayarlar’dan bu telefondaki verileri silin, sonra giriş yapın.',
    confirm: 'Ekle ve eşitle',
    cancel: 'Vazgeç ve çıkış yap',
  },
  signOut: {
    action: 'Çıkış yap',
    subtitle: 'Verileriniz bu telefonda kalır.',
    title: 'Çıkış yapılsın\u00A0mı?',
    message: 'Eşitleme durur. Siteleriniz hem bu telefonda hem hesabınızda kalır.',
    done: 'Çıkış yapıldı',
  },
  unsyncedChanges_one: '{{count, integer}} değişiklik henüz hesabınıza ulaşmadı.',
  unsyncedChanges_other: '{{count, integer}} değişiklik henüz hesabınıza ulaşmadı.',
  delete: {
    title: 'Hesabı sil',
    subtitle: 'Sunucudaki tüm verilerinizi siler.',
    headline: 'Bu işlem geri alınamaz.',
    server: {
      title: 'Hesabınız silinir',
      message: 'Eşitlenen tüm siteler, anahtar kelimeler, rakipler ve logoyla birlikte',
    },
    devices: { title: 'Cihazlarınızdaki veriler kalır', message: 'Yalnızca eşitleme durur' },
    subscription: {
      title: 'Pro iptal edilmez',
      message: 'Aboneliği App Store ya da Google Play’den ayrıca iptal edin',
    },
    passwordHint: 'Hesabın size ait olduğunu doğrular',
    submit: 'Hesabımı sil',
    done: 'Hesabınız silindi',
  },
  erase: {
    action: 'Bu telefondaki verileri sil',
    title: 'Bu telefondaki veriler silinsin mi?',
    message:
      'Siteleriniz, anahtar kelimeleriniz, sonuçlarınız, raporlarınız ve bağlı arama motoru hesaplarınız bu telefondan kaldırılır. Aboneliğiniz etkilenmez.',
    withAccount: 'Hesabınızdan çıkış yapılır. Hesabınızdaki kopya kalır.',
    withoutAccount: 'Eşitlenmemiş veriler geri getirilemez.',
    confirm: 'Verileri sil',
    done: 'Bu telefondaki veriler silindi',
  },
} satisfies Translation<typeof english>;
