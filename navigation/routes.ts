import type { NavigatorScreenParams } from "@react-navigation/native";

import type { PreviewParams } from "@/screens/preview-screen";
import type { SearchParams } from "@/screens/search/search-screen";

export type TabParamList = { Home: undefined; Saved: undefined; Settings: undefined };

export type StackParamList = {
  ServerAddress: undefined;
  SignIn: undefined;
  ChangeServer: undefined;
  NoOrganisation: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: SearchParams;
  Preview: PreviewParams;
  AppOrder: undefined;
  Appearance: undefined;
  Account: undefined;
  ChangePassword: undefined;
  Feedback: undefined;
};

// Types `useNavigation()` in screens, which may not import from navigation/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackParamList {}
  }
}
