import type { IconWeight } from 'phosphor-react-native';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { DotsThreeCircleIcon } from 'phosphor-react-native/src/icons/DotsThreeCircle';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { LightbulbIcon } from 'phosphor-react-native/src/icons/Lightbulb';
import { LinkSimpleIcon } from 'phosphor-react-native/src/icons/LinkSimple';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TrendUpIcon } from 'phosphor-react-native/src/icons/TrendUp';
import { UploadSimpleIcon } from 'phosphor-react-native/src/icons/UploadSimple';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { createElement, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

// Functions, so that an icon's module runs only once the icon is drawn.
const GLYPHS = {
  home: () => HouseIcon,
  schedule: () => CalendarBlankIcon,
  invoices: () => ReceiptIcon,
  earnings: () => ChartBarIcon,
  more: () => DotsThreeCircleIcon,
  add: () => PlusIcon,
  back: () => ArrowLeftIcon,
  next: () => CaretRightIcon,
  previous: () => CaretLeftIcon,
  down: () => CaretDownIcon,
  edit: () => PencilSimpleIcon,
  delete: () => TrashIcon,
  close: () => XIcon,
  check: () => CheckIcon,
  help: () => QuestionIcon,
  share: () => ShareNetworkIcon,
  studio: () => BuildingsIcon,
  settings: () => GearSixIcon,
  signOut: () => SignOutIcon,
  warning: () => WarningIcon,
  offline: () => CloudSlashIcon,
  sync: () => ArrowsClockwiseIcon,
  clock: () => ClockIcon,
  user: () => UserIcon,
  repeat: () => RepeatIcon,
  money: () => CoinsIcon,
  show: () => EyeIcon,
  hide: () => EyeSlashIcon,
  search: () => MagnifyingGlassIcon,
  up: () => CaretUpIcon,
  copy: () => CopyIcon,
  cancel: () => ProhibitIcon,
  undo: () => ArrowCounterClockwiseIcon,
  timeOff: () => SunHorizonIcon,
  people: () => UsersIcon,
  mail: () => EnvelopeSimpleIcon,
  upload: () => UploadSimpleIcon,
  link: () => LinkSimpleIcon,
  document: () => FileTextIcon,
  event: () => TicketIcon,
  profile: () => IdentificationCardIcon,
  rise: () => TrendUpIcon,
  bank: () => BankIcon,
  whatIf: () => LightbulbIcon,
  lock: () => LockKeyIcon,
  done: () => CheckCircleIcon,
  booking: () => CalendarCheckIcon,
  table: () => TableIcon,
};

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
  weight?: IconWeight;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  colour,
  weight = 'regular',
}: Props): ReactElement {
  const { colours } = useTheme();
  const look = { size, color: colour ?? colours.accentText, weight };
  return <View aria-hidden>{createElement(GLYPHS[name](), look)}</View>;
});
