import type english from '../en/onboarding';
import type { Translation } from '../translation';

export default {
  headline: 'Sitenizin durumunu net\u00A0görün.',
  message:
    'Arama trafiğini, hızı ve site sağlığını sade bir dille okuyun; önce neyi düzelteceğinizi bilin.',
  start: 'Başlayalım',
  promise: 'Yalnızca okur. İzleme yok. Hesap gerekmez.',
} satisfies Translation<typeof english>;
