/** The app's icons, each imported alone so that the rest of Phosphor stays out of the bundle. */
export type { Icon as Glyph } from 'phosphor-react-native';
export { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
export { BellIcon } from 'phosphor-react-native/src/icons/Bell';
export { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
export { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
export { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
export { CarIcon } from 'phosphor-react-native/src/icons/Car';
export { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
export { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
export { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
export { CheckIcon } from 'phosphor-react-native/src/icons/Check';
export { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
export { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
export { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
export { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
export { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
export { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
export { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
export { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
export { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
export { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
export { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
export { ImageIcon } from 'phosphor-react-native/src/icons/Image';
export { InfoIcon } from 'phosphor-react-native/src/icons/Info';
export { KeyIcon } from 'phosphor-react-native/src/icons/Key';
export { LifebuoyIcon } from 'phosphor-react-native/src/icons/Lifebuoy';
export { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
export { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
export { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
export { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
export { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
export { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
export { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
export { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
export { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
export { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
export { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
export { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
export { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
export { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
export { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
export { StarIcon } from 'phosphor-react-native/src/icons/Star';
export { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
export { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
export { TagIcon } from 'phosphor-react-native/src/icons/Tag';
export { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
export { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
export { UserIcon } from 'phosphor-react-native/src/icons/User';
export { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
export { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
export { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
export { WhatsappLogoIcon } from 'phosphor-react-native/src/icons/WhatsappLogo';
export { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
export { XIcon } from 'phosphor-react-native/src/icons/X';

// Phosphor's source gives its <Svg> a class name, which react-native-svg's types leave out.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
