import type { Schemas } from '../../../types/api';
import {
  BookOpenIcon,
  Building2Icon,
  CarFrontIcon,
  CarIcon,
  CoffeeIcon,
  HouseIcon,
  PillIcon,
  ScissorsIcon,
  ShirtIcon,
  ShoppingBagIcon,
  ShoppingBasketIcon,
  StoreIcon,
  TicketIcon,
  TrainFrontIcon,
  UtensilsIcon,
  type IconTileProps,
} from '../../ui';

export const CATEGORY_STYLES: Record<
  Schemas['MerchantCategory'],
  IconTileProps
> = {
  restaurant: { icon: UtensilsIcon, color: 'rose' },
  cafe: { icon: CoffeeIcon, color: 'amber' },
  grocery: { icon: ShoppingBasketIcon, color: 'cyan' },
  convenience: { icon: ShoppingBagIcon, color: 'mint' },
  drugstore: { icon: PillIcon, color: 'mint' },
  books: { icon: BookOpenIcon, color: 'accent' },
  fashion: { icon: ShirtIcon, color: 'violet' },
  beauty: { icon: ScissorsIcon, color: 'rose' },
  transport: { icon: TrainFrontIcon, color: 'cyan' },
  leisure: { icon: TicketIcon, color: 'amber' },
  other: { icon: StoreIcon, color: 'accent' },
};

export const TAX_STYLES: Record<Schemas['TaxType'], IconTileProps> = {
  fixedProperty: { icon: HouseIcon, color: 'violet' },
  cityPlanning: { icon: Building2Icon, color: 'violet' },
  automobile: { icon: CarIcon, color: 'violet' },
  lightVehicle: { icon: CarFrontIcon, color: 'violet' },
};
