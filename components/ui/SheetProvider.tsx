import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** Counts one more open sheet, and returns the function that undoes it. */
type RegisterOpenSheet = () => () => void;

const SheetContext = createContext<RegisterOpenSheet | null>(null);

/**
 * Draws the sheets of `children` over them. A sheet is not a native modal, so this also hides
 * `children` from screen readers while one is open.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        {/* Without `collapsable`, each change of `aria-hidden` would reparent the native views. */}
        <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

export function useOpenSheetRegistration(isOpen: boolean): void {
  const registerOpenSheet = use(SheetContext);
  useEffect(() => (isOpen ? registerOpenSheet?.() : undefined), [isOpen, registerOpenSheet]);
}
