import type { ReactElement } from "react";

import { IconText } from "@/components/atoms/icon-text";
import { useAnnouncement } from "@/hooks/use-announcement";

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <IconText role="alert" icon="alert" color="errorText">
      {message}
    </IconText>
  );
}
