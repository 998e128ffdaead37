import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useOpenSheetRegistration } from './SheetProvider';
import { Text } from './Text';
import { useSheetFooter } from './useSheetFooter';

/** Without these offsets a drag in any direction pans the sheet, and cancels a chart's scrubbing. */
const PAN_OFFSETS: [number, number] = [-10, 10];

/** Not part of `topInset`: after a window resize the library does not move a sheet to position 0. */
const TOP_GAP_PT = 12;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
  /** Shown above the title, such as a status chip. */
  badge?: ReactNode;
  /** A button that stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls. Forms belong on a `Screen`. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  useOpenSheetRegistration(isOpen);

  const [wasOpen, setWasOpen] = useState(false);
  const [openingCount, setOpeningCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }

  // Each opening gets its own modal: one that was dismissed before it appeared never shows again.
  return openingCount > 0 && <SheetModal key={openingCount} {...props} />;
}

function SheetModal(props: SheetProps) {
  const { isOpen, onClose } = props;
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<NativeText>(null);
  const isPresentedRef = useRef(false);

  // The caller may clear the content as it closes the sheet; keep it for the closing animation.
  const [lastOpenProps, setLastOpenProps] = useState(props);
  if (isOpen && lastOpenProps !== props) setLastOpenProps(props);
  const { title, badge, footer, children } = lastOpenProps;
  const { footerComponent, footerHeight } = useSheetFooter(footer);

  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modal?.dismiss();
      return true;
    });
    return () => {
      backSubscription.remove();
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  // The sheet is not a native modal, so a screen reader does not move to it by itself.
  function focusTitle(detentIndex: number) {
    if (detentIndex < 0 || !titleRef.current) return;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={focusTitle}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={windowHeight - insets.top - TOP_GAP_PT}
      activeOffsetY={PAN_OFFSETS}
      failOffsetX={PAN_OFFSETS}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      footerComponent={footerComponent}
      handleComponent={SheetHandle}>
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: footer ? footerHeight + 8 : insets.bottom + 16 }}>
          <View className="flex-row items-start gap-1">
            <View className="flex-1 items-start gap-2 pt-2">
              {badge}
              <Text ref={titleRef} variant="headline" role="heading" className="self-stretch">
                {title}
              </Text>
            </View>
            <View className="-mr-2.5">
              <IconButton
                icon={X}
                variant="plain"
                accessibilityLabel={t('close')}
                onPress={onClose}
              />
            </View>
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('dismissSheet')}
      accessibilityHint={t('close')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-[28px] bg-surface" />;
}

function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline opacity-40" />
    </View>
  );
}
