import type { Tone } from '../../../theme';
import type { PaymentRequest } from '../../../types/api';
import {
  CheckIcon,
  ClockIcon,
  type IconComponent,
  LandmarkIcon,
  XIcon,
} from '../../ui';

export const CLOSED_REQUEST_STYLES: Record<
  Exclude<PaymentRequest['status'], 'open'>,
  { icon: IconComponent; tone: Tone }
> = {
  paid: { icon: CheckIcon, tone: 'success' },
  cancelled: { icon: XIcon, tone: 'secondary' },
  expired: { icon: ClockIcon, tone: 'secondary' },
  accountUnavailable: { icon: LandmarkIcon, tone: 'warning' },
};
