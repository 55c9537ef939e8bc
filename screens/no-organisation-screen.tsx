import type { ReactElement } from "react";

import { StatusView } from "@/components/molecules/status-view";
import { ScreenLayout } from "@/components/organisms/screen-layout";
import { useAccount } from "@/hooks/use-account";
import { SignOutControl } from "@/screens/shared/sign-out-control";

export function NoOrganisationScreen(): ReactElement {
  const { user } = useAccount();

  return (
    <ScreenLayout>
      <SignOutControl>
        {(action) => (
          <StatusView
            icon="intranet"
            title="Your account is not part of an organisation"
            message={`Ask your administrator to add ${user.email}, or use another account.`}
            action={action}
          />
        )}
      </SignOutControl>
    </ScreenLayout>
  );
}
