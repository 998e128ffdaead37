import type english from '../en/ssl';
import type { Translation } from '../translation';

export default {
  badgeLabel: 'SSL ve erişim: {{status}}',
  unchecked: {
    badge: 'SSL –',
    title: 'Henüz kontrol edilmedi',
    message:
      'Uygulamayı internete bağlıyken açtığınızda Sitepano sertifikayı ve sitenin yanıt verip vermediğini kontrol eder.',
  },
  checking: { badge: 'SSL…', title: 'Site kontrol ediliyor' },
  badges: {
    valid: 'SSL',
    expiring_one: 'SSL {{count}} gün',
    expiring_other: 'SSL {{count}} gün',
    wasExpiring: 'SSL belirsiz',
    expired: 'SSL süresi doldu',
    notYetValid: 'SSL geçersiz',
    selfSigned: 'SSL geçersiz',
    wrongHost: 'SSL geçersiz',
    untrusted: 'SSL geçersiz',
    incompleteChain: 'SSL eksik',
    noHttps: 'SSL yok',
    errorStatus: 'Site hatası',
    unreachable: 'Ulaşılamıyor',
  },
  titles: {
    valid: 'Site açık ve güvenli',
    expiring_one: 'Sertifikanın süresi bir gün içinde doluyor',
    expiring_other: 'Sertifikanın süresi {{count}}\u00A0gün sonra doluyor',
    wasExpiring: 'Sertifikanın süresi dolmak üzereydi',
    expired: 'Sertifikanın süresi dolmuş',
    notYetValid: 'Sertifika henüz geçerli değil',
    selfSigned: 'Sertifika kendinden imzalı',
    wrongHost: 'Sertifika başka bir alan adına ait',
    untrusted: 'Tarayıcılar sertifikaya güvenmiyor',
    incompleteChain: 'Sertifika eksik kurulmuş',
    noHttps: 'Sitenin sertifikası yok',
    errorStatus: 'Site hata veriyor',
    unreachable: 'Site yanıt vermedi',
  },
  messages: {
    valid:
      'SSL sertifikası ziyaretçilerin gönderdiği bilgileri şifreler ve sitenin uyarısız açılmasını sağlar.',
    expiring:
      'Süre dolunca tarayıcılar ziyaretçilere tam sayfa uyarı gösterir. Otomatik yenileme normalde daha erken yapılır; çalışmamış olabilir.',
    wasExpiring:
      'Son kontrolün üzerinden bir haftadan fazla geçti. Sertifika bu arada yenilenmiş ya da süresi dolmuş olabilir.',
    expired: 'Tarayıcılar ziyaretçilere siteniz yerine tam sayfa uyarı gösteriyor.',
    notYetValid:
      'Başlangıç tarihi henüz gelmemiş. O güne kadar ziyaretçiler tam sayfa uyarı görür.',
    selfSigned:
      'Tarayıcıların tanıdığı bir kuruluş tarafından verilmediği için ziyaretçiler tam sayfa uyarı görüyor.',
    wrongHost: 'Bu adresi kapsamadığı için ziyaretçiler tam sayfa uyarı görüyor.',
    untrusted: 'Sertifika doğrulanamadığı için ziyaretçiler tam sayfa uyarı görüyor.',
    incompleteChain:
      'Sunucu ara sertifikayı göndermiyor. Çoğu tarayıcı bunu telafi eder ama bazı uygulamalar ve eski telefonlar bağlanamaz.',
    noHttps:
      'Site yalnızca http:// ile açılıyor. Tarayıcılar bu yüzden “Güvenli değil” uyarısı gösteriyor.',
    errorStatus:
      'Sertifikada sorun yok ama ana sayfa hata verdi. Bakım modu ve bot koruması da böyle görünebilir.',
  },
  unreachableMessages: {
    hostNotFound:
      'Alan adı hiçbir sunucuya gitmiyor. Yanlış yazılmış, süresi dolmuş ya da DNS kayıtları eksik olabilir.',
    addressNotPublic: 'Alan adı, internetten erişilemeyen özel bir ağı gösteriyor.',
    connectionRefused: 'Sunucu bağlantıyı reddetti. Kapalı ya da yeniden başlıyor olabilir.',
    connectionFailed: 'Sunucu yanıt veremeden bağlantı koptu.',
    timeout: 'Sunucu zamanında yanıt vermedi. Kapalı ya da aşırı yüklü olabilir.',
    redirectLoop: 'Ana sayfa yönlendirme döngüsüne giriyor ve hiç açılmıyor.',
    invalidRedirect: 'Ana sayfa çalışmayan bir adrese yönlendiriyor.',
    invalidBody: 'Sunucu, tarayıcıların okuyamayacağı bir yanıt gönderdi.',
  },
  availabilitySteps: {
    domain: [
      'Alan adını Sitepano’ya doğru yazdığınızdan emin olun.',
      'Alan adını aldığınız firmanın sitesine giriş yapıp süresinin dolmadığından emin olun.',
      '**DNS** ayarlarında **A** ya da **CNAME** kaydının, barındırma firmanızın ya da site altyapınızın istediği değerle aynı olduğundan emin olun.',
    ],
    server: [
      'Siteyi tarayıcınızda açın. Ana sayfa görünüyorsa sorun kısa sürmüş ya da bir güvenlik duvarı kontrolümüzü durdurmuştur.',
      'Görünmüyorsa barındırma firmanızın durum sayfasına bakın ve paket ücretinin ödendiğinden emin olun.',
      'Hâlâ kapalıysa firmanın destek ekibine yazın ve bu kontrolün saatini iletin.',
    ],
  },
  whatToDo: 'Ne yapabilirsiniz?',
  facts: {
    domain: 'Alan adı',
    response: 'Ana sayfa',
    responded: 'Yanıt verdi (HTTP {{status}})',
    validUntil: 'Sertifika bitiş tarihi',
    expiredOn: 'Sertifikanın bittiği tarih',
    issuer: 'Veren kuruluş',
    checkedAt: 'Son kontrol',
  },
  schedule:
    'Uygulamayı açtığınızda, saatte en fazla bir kez kontrol edilir. Sitepano siteyi arka planda izlemez.',
  notices: {
    offline: 'Telefonunuz çevrimdışı. Yeniden kontrol için internete bağlanın.',
    readOnly:
      'Bu site salt okunur olduğu için kontrol edilmiyor. Pro ile kontroller yeniden başlar.',
    failed: '{{cause}}. Kontrol yapılamadı; bu, sitenizde sorun olduğunu göstermez.',
  },
  checkNow: 'Şimdi kontrol et',
} satisfies Translation<typeof english>;
