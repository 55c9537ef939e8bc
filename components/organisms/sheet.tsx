import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetRegistration } from "@/components/organisms/sheet-provider";
import { opacities, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAndroidBack } from "@/hooks/use-android-back";

type SheetProps = {
  /** The share of the screen to cover, such as "90%". Without it the sheet fits its content. */
  height?: `${number}%`;
  /** Called on a drag down, a backdrop tap or Android Back. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that slides in on mount and out on unmount. It is an ordinary view rather than a
 * native modal, so iOS can present the browser while it closes, and toasts appear above it.
 */
export function Sheet({ height, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();
  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  function handleDismiss(): void {
    // The exit animation also ends here after an unmount, when another sheet may already be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={height && [height]}
      enableDynamicSizing={!height}
      topInset={insets.top}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  const { colors } = useTheme();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();

  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    opacity: opacities.disabled,
  },
});
