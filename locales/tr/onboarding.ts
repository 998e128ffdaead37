import type english from '../en/onboarding';
import type { Translation } from '../translation';

export default {
  headline: 'Sitenizin durumunu net görün.',
  message:
    'Arama trafiği, hız ve site sağlığı sade bir dille; önce neyi düzelteceğinizle birlikte.',
  start: 'Başlayalım',
  promise: 'Yalnızca okur. Takip yok. Hesap gerekmez.',
} satisfies Translation<typeof english>;
