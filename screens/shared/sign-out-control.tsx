import { type ReactElement, useState } from "react";

import { AppText } from "@/components/atoms/app-text";
import type { LabelledAction } from "@/components/atoms/text-button";
import { Dialog } from "@/components/organisms/dialog";
import { useSignOut } from "@/hooks/use-sign-out";

type SignOutControlProps = {
  /** Draws the control that starts the sign-out. */
  children: (action: LabelledAction) => ReactElement;
};

/** Signs out at once, or asks first when unsent feedback would be lost. */
export function SignOutControl({ children }: SignOutControlProps): ReactElement {
  const { unsentFeedbackCount, signOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  function handlePress(): void {
    if (unsentFeedbackCount > 0) setIsConfirming(true);
    else signOut();
  }

  return (
    <>
      {children({ label: "Sign out", onPress: handlePress })}
      {isConfirming && (
        <Dialog
          title="Sign out with unsent feedback?"
          confirmAction={{ label: "Sign out anyway", onPress: signOut }}
          isDestructive
          onCancel={() => setIsConfirming(false)}
        >
          <AppText color="textSecondary">
            {unsentFeedbackCount === 1
              ? "1 message hasn't been sent yet. Signing out deletes it."
              : `${unsentFeedbackCount} messages haven't been sent yet. Signing out deletes them.`}
          </AppText>
        </Dialog>
      )}
    </>
  );
}
