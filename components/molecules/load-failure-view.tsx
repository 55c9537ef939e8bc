import type { ReactElement } from "react";

import { StatusView } from "@/components/molecules/status-view";

type LoadFailureViewProps = {
  status: "offline" | "failed";
  /** Completes "Couldn't load …", such as "your apps". */
  subject: string;
  onRetry: () => void;
};

export function LoadFailureView({ status, subject, onRetry }: LoadFailureViewProps): ReactElement {
  const action = { label: "Retry", onPress: onRetry };

  if (status === "offline")
    return (
      <StatusView
        icon="offline"
        title="You're offline"
        message={`Connect to a network to load ${subject}.`}
        action={action}
      />
    );

  return (
    <StatusView
      icon="warning"
      title={`Couldn't load ${subject}`}
      message="Check your connection and try again."
      action={action}
    />
  );
}
