/** The form in which a search field compares text: `isik` finds `Işık`, and `cicek` finds `ÇİÇEK`. */
export function createSearchKey(text: string): string {
  return text.trim().toLowerCase().normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ı', 'i');
}
