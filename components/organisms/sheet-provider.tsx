import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const SetIsSheetOpenContext = createContext<((isSheetOpen: boolean) => void) | null>(null);

type SheetProviderProps = { children: ReactNode };

/** Hosts sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }: SheetProviderProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <SetIsSheetOpenContext value={setIsSheetOpen}>
      <BottomSheetModalProvider>
        <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetIsSheetOpenContext>
  );
}

/** Tells the provider that a sheet is open for as long as the caller is mounted. */
export function useSheetRegistration(): void {
  const setIsSheetOpen = use(SetIsSheetOpenContext);

  useEffect(() => {
    setIsSheetOpen?.(true);
    return () => setIsSheetOpen?.(false);
  }, [setIsSheetOpen]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
