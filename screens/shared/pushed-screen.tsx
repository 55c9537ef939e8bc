import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";

import { NavigationBar } from "@/components/molecules/navigation-bar";
import { ScreenLayout } from "@/components/organisms/screen-layout";

type PushedScreenProps = { title: string; children: ReactNode };

/** The frame of a screen above the tabs: a title and a Back button. */
export function PushedScreen({ title, children }: PushedScreenProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenLayout>
      <NavigationBar title={title} onBack={navigation.goBack} />
      {children}
    </ScreenLayout>
  );
}
