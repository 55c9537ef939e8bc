import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { iconSizes } from "@/constants/theme";

/** The chevron of a row that opens another screen. */
export function DisclosureIndicator(): ReactElement {
  return <Icon name="forward" size={iconSizes.small} color="textSecondary" />;
}
