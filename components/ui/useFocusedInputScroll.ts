import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Leaves room for the hint or error under the field. */
const BOTTOM_MARGIN_PT = 40;

/**
 * Props for a `ScrollView` that keep its focused input visible. iOS does not scroll to the input
 * when `KeyboardAvoidingView` shrinks the scroll view, or when a multiline input grows.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);

  const scrollToFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible()) return;
    const input = TextInput.State.currentlyFocusedInput();
    const viewport = ref.current?.getNativeScrollRef();
    if (!input || !viewport?.contains(input)) return;
    const inputBottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN_PT;
    const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight > 0) ref.current?.scrollTo({ y: viewport.scrollTop + hiddenHeight });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return { ref, onContentSizeChange: scrollToFocusedInput };
}
