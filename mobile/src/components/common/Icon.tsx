import type { IconWeight } from 'phosphor-react-native';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

const GLYPHS = {
  home: HouseIcon,
  schedule: CalendarBlankIcon,
  invoices: ReceiptIcon,
  earnings: ChartBarIcon,
  more: DotsThreeCircleIcon,
  add: PlusIcon,
  back: ArrowLeftIcon,
  next: CaretRightIcon,
  previous: CaretLeftIcon,
  down: CaretDownIcon,
  edit: PencilSimpleIcon,
  delete: TrashIcon,
  close: XIcon,
  check: CheckIcon,
  help: QuestionIcon,
  share: ShareNetworkIcon,
  download: DownloadSimpleIcon,
  studio: BuildingsIcon,
  settings: GearSixIcon,
  signOut: SignOutIcon,
  warning: WarningIcon,
  offline: CloudSlashIcon,
  sync: ArrowsClockwiseIcon,
  clock: ClockIcon,
  user: UserIcon,
  repeat: RepeatIcon,
  money: CoinsIcon,
  show: EyeIcon,
  hide: EyeSlashIcon,
};

export type IconName = keyof typeof GLYPHS;

export function isIconName(name: string): name is IconName {
  return name in GLYPHS;
}

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
  weight?: IconWeight;
}

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, size = 22, colour, weight = 'regular' }: Props): ReactElement {
  const { colours } = useTheme();
  const Glyph = GLYPHS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colour ?? colours.accentText} weight={weight} />
    </View>
  );
}
