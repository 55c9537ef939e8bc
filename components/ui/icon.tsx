import type { ReactElement } from "react";
import { I18nManager, StyleSheet } from "react-native";
import { AlertCircle } from "reicon-react-native/icons/AlertCircle";
import { AlertTriangle } from "reicon-react-native/icons/AlertTriangle";
import { ArrowRightUp } from "reicon-react-native/icons/ArrowRightUp";
import { Buildings } from "reicon-react-native/icons/Buildings";
import { Bulb } from "reicon-react-native/icons/Bulb";
import { Category2 } from "reicon-react-native/icons/Category2";
import { ChatDots } from "reicon-react-native/icons/ChatDots";
import { ChatRound } from "reicon-react-native/icons/ChatRound";
import { Check } from "reicon-react-native/icons/Check";
import { CheckCircle } from "reicon-react-native/icons/CheckCircle";
import { ChevronDown } from "reicon-react-native/icons/ChevronDown";
import { ChevronLeft } from "reicon-react-native/icons/ChevronLeft";
import { ChevronRight } from "reicon-react-native/icons/ChevronRight";
import { Clock } from "reicon-react-native/icons/Clock";
import { CloudX } from "reicon-react-native/icons/CloudX";
import { Download } from "reicon-react-native/icons/Download";
import { Envelope } from "reicon-react-native/icons/Envelope";
import { Export } from "reicon-react-native/icons/Export";
import { Eye } from "reicon-react-native/icons/Eye";
import { EyeSlash2 } from "reicon-react-native/icons/EyeSlash2";
import { File } from "reicon-react-native/icons/File";
import { FilePdf } from "reicon-react-native/icons/FilePdf";
import { FileRemove } from "reicon-react-native/icons/FileRemove";
import { FileText } from "reicon-react-native/icons/FileText";
import { FileZip } from "reicon-react-native/icons/FileZip";
import { Folder } from "reicon-react-native/icons/Folder";
import { Gear } from "reicon-react-native/icons/Gear";
import { Globe } from "reicon-react-native/icons/Globe";
import { GraduationCap } from "reicon-react-native/icons/GraduationCap";
import { Grid12 } from "reicon-react-native/icons/Grid12";
import { History } from "reicon-react-native/icons/History";
import { Image } from "reicon-react-native/icons/Image";
import { InfoCircle } from "reicon-react-native/icons/InfoCircle";
import { Key } from "reicon-react-native/icons/Key";
import { Magnifier } from "reicon-react-native/icons/Magnifier";
import { Menu } from "reicon-react-native/icons/Menu";
import { Mobile } from "reicon-react-native/icons/Mobile";
import { Moon } from "reicon-react-native/icons/Moon";
import { Pen } from "reicon-react-native/icons/Pen";
import { Presentation } from "reicon-react-native/icons/Presentation";
import { SearchMinus } from "reicon-react-native/icons/SearchMinus";
import { Setting42 } from "reicon-react-native/icons/Setting42";
import { ShieldUser } from "reicon-react-native/icons/ShieldUser";
import { Star } from "reicon-react-native/icons/Star";
import { Sun } from "reicon-react-native/icons/Sun";
import { Trash2 } from "reicon-react-native/icons/Trash2";
import { Users } from "reicon-react-native/icons/Users";
import { Video3 } from "reicon-react-native/icons/Video3";
import { XCircle } from "reicon-react-native/icons/XCircle";
import { Xmark } from "reicon-react-native/icons/Xmark";

import { type ColorToken, iconSizes } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

// Icons are imported by path: the package root would add every icon to the bundle.
const ICON_COMPONENTS = {
  alert: AlertCircle,
  allApps: Category2,
  archive: FileZip,
  back: ChevronLeft,
  browser: Globe,
  chat: ChatDots,
  check: Check,
  clear: XCircle,
  close: Xmark,
  comment: ChatRound,
  dark: Moon,
  delete: Trash2,
  docs: FileText,
  download: Download,
  dragHandle: Menu,
  expand: ChevronDown,
  external: ArrowRightUp,
  file: File,
  fileMissing: FileRemove,
  files: Folder,
  filters: Setting42,
  forward: ChevronRight,
  hide: EyeSlash2,
  hint: Bulb,
  history: History,
  image: Image,
  info: InfoCircle,
  intranet: Buildings,
  key: Key,
  light: Sun,
  mail: Envelope,
  mailAdmin: ShieldUser,
  meetings: Video3,
  noResults: SearchMinus,
  offline: CloudX,
  pdf: FilePdf,
  people: Users,
  phone: Mobile,
  rename: Pen,
  search: Magnifier,
  settings: Gear,
  share: Export,
  sheets: Grid12,
  show: Eye,
  slides: Presentation,
  slow: Clock,
  star: Star,
  success: CheckCircle,
  training: GraduationCap,
  warning: AlertTriangle,
};

export type IconName = keyof typeof ICON_COMPONENTS;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** A literal colour that replaces `color`, such as a suite app's. */
  tintColor?: string;
  isFilled?: boolean;
};

/** A decorative glyph. The control that contains it supplies the accessible name. */
export function Icon({
  name,
  size = iconSizes.medium,
  color = "textPrimary",
  tintColor,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const IconComponent = ICON_COMPONENTS[name];
  const isMirrored = I18nManager.isRTL && (name === "back" || name === "forward");

  return (
    <IconComponent
      aria-hidden
      size={size}
      color={tintColor ?? colors[color]}
      weight={isFilled ? "Filled" : "Outline"}
      style={[styles.icon, isMirrored && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
