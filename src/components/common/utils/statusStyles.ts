import type { Tone } from '../../../theme';
import type { DisplayStatus } from '../../../utils/transactions';
import {
  CheckIcon,
  ClockIcon,
  ShieldAlertIcon,
  Undo2Icon,
  XIcon,
  type IconComponent,
} from '../../ui';

interface StatusStyle {
  tone: Tone;
  icon: IconComponent;
  /** The money never left, or has come back. */
  isVoid: boolean;
}

/** Only a completed transaction has the green check. */
export const STATUS_STYLES: Record<DisplayStatus, StatusStyle> = {
  completed: { tone: 'success', icon: CheckIcon, isVoid: false },
  received: { tone: 'success', icon: CheckIcon, isVoid: false },
  pending: { tone: 'warning', icon: ClockIcon, isVoid: false },
  underReview: { tone: 'secondary', icon: ShieldAlertIcon, isVoid: false },
  failed: { tone: 'danger', icon: XIcon, isVoid: true },
  cancelled: { tone: 'secondary', icon: XIcon, isVoid: true },
  notSent: { tone: 'danger', icon: XIcon, isVoid: true },
  refunded: { tone: 'accent', icon: Undo2Icon, isVoid: true },
  returned: { tone: 'accent', icon: Undo2Icon, isVoid: true },
};
