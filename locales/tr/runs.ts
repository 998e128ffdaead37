import type english from '../en/runs';
import type { Translation } from '../translation';

export default {
  change: {
    sinceDay: '{{day}} sonrası {{change}}',
    sinceLastRun: 'Öncekine göre {{change}}',
    unchanged: 'Puan değişmedi',
  },
  history: {
    title: 'Puan geçmişi',
    runCount: 'Son {{count}} sonuç',
    point: '{{day}} · {{score}} puan',
    summary: 'Son {{count}} sonuçta ilk puan {{first}}, son puan {{last}}.',
  },
} satisfies Translation<typeof english>;
