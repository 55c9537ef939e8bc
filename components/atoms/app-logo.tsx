import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { appColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const LOGO_SIZE = 62;
const COLUMN_COUNT = 3;
const CELL_PITCH = 20;
const CELL_COLORS = Object.values(appColors).slice(0, 8);

/** A 3x3 grid in the apps' colours, whose ninth cell is a magnifier. */
export function AppLogo(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={LOGO_SIZE} height={LOGO_SIZE} fill="none">
      {CELL_COLORS.map((color, index) => (
        <Rect
          key={color}
          x={(index % COLUMN_COUNT) * CELL_PITCH}
          y={Math.floor(index / COLUMN_COUNT) * CELL_PITCH}
          width={16}
          height={16}
          rx={5}
          fill={color}
        />
      ))}
      <Circle cx={47.5} cy={47.5} r={6} stroke={colors.textPrimary} strokeWidth={3.4} />
      <Path
        d="M52.2 52.2 58 58"
        stroke={colors.textPrimary}
        strokeWidth={3.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
