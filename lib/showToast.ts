import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

type ToastKind = 'info' | 'success' | 'error';
type ToastOptions = Parameters<typeof toast>[1];

/** Android reads a toast out as a live region. iOS has none, so there it is announced. */
export function showToast(kind: ToastKind, title: string, options?: ToastOptions): void {
  toast[kind](title, options);
  if (Platform.OS !== 'ios') return;
  const announcement = options?.description ? `${title}. ${options.description}` : title;
  AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
}
