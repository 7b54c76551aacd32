import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../api/describeError';
import { RefusalError } from '../../../api/errors';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTaxSlip } from '../../../hooks/useTaxSlip';
import { formatYen } from '../../../utils/formatNumbers';
import { formatShortTaxTitle } from '../../../utils/formatTax';
import { CATEGORY_STYLES, TAX_STYLES } from '../../common';
import {
  Chevron,
  FileTextIcon,
  IconTile,
  type IconTileProps,
  ListItem,
  type ListItemProps,
  QrCodeIcon,
} from '../../ui';
import { classifyCode } from '../utils/classifyCode';
import { resolveMerchant } from '../utils/resolveMerchant';

type CodeItemProps = ListItemProps & Pick<IconTileProps, 'icon' | 'color'>;

function CodeItem({
  icon,
  color,
  ...listItemProps
}: CodeItemProps): ReactElement {
  return (
    <ListItem
      {...listItemProps}
      leading={<IconTile icon={icon} color={color} />}
      trailing={<Chevron />}
    />
  );
}

interface PhotoCodeItemProps {
  qrPayload: string;
  onPress: () => void;
}

function TaxSlipItem({ qrPayload, onPress }: PhotoCodeItemProps): ReactElement {
  const { t } = useTranslation();
  const slip = useTaxSlip(qrPayload).data;

  return !slip || slip instanceof RefusalError ? (
    <CodeItem
      icon={FileTextIcon}
      color="violet"
      title={t('scan.photo.taxSlip')}
      subtitle={slip && describeError(t, slip)}
      onPress={onPress}
    />
  ) : (
    <CodeItem
      {...TAX_STYLES[slip.taxType]}
      title={formatShortTaxTitle(t, slip)}
      subtitle={`${formatYen(slip.amountYen)} · ${slip.municipalityName}`}
      onPress={onPress}
    />
  );
}

function MerchantItem({
  qrPayload,
  onPress,
}: PhotoCodeItemProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { data: merchant } = useQuery({
    queryKey: queryKeys.merchantCode(qrPayload),
    queryFn: () => resolveMerchant(api, qrPayload),
  });
  return (
    <CodeItem
      {...CATEGORY_STYLES[merchant?.category ?? 'other']}
      title={merchant?.storeName ?? t('scan.photo.merchant')}
      subtitle={merchant?.amountYen ? formatYen(merchant.amountYen) : undefined}
      onPress={onPress}
    />
  );
}

/** Names a code by what the server knows of it, so that codes of one kind can be told apart. */
export function PhotoCodeItem(props: PhotoCodeItemProps): ReactElement | null {
  const { t } = useTranslation();
  switch (classifyCode(props.qrPayload)) {
    case 'taxSlip':
      return <TaxSlipItem {...props} />;
    case 'merchant':
      return <MerchantItem {...props} />;
    case 'request':
      return (
        <CodeItem
          icon={QrCodeIcon}
          title={t('receive.code')}
          onPress={props.onPress}
        />
      );
    case 'unsupported':
      return null;
  }
}
