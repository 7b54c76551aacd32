import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { RootParamList } from '../../../types/navigation';
import {
  ActionTiles,
  FilesIcon,
  ImageIcon,
  KeyboardIcon,
  QrCodeIcon,
} from '../../ui';

type ScanActionsProps = RootParamList['Scan'] & { onPickPhoto: () => void };

/** The alternatives to reading one code with the camera. */
export function ScanActions({
  accountId,
  target,
  onPickPhoto,
}: ScanActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const isTax = target === 'taxSlip';
  return (
    <ActionTiles
      actions={[
        {
          label: t('scan.photo.pick'),
          icon: ImageIcon,
          color: 'accent',
          onPress: onPickPhoto,
        },
        {
          label: t('home.showCode'),
          icon: QrCodeIcon,
          color: 'accent',
          isHidden: isTax,
          isDisabled: !isOnline,
          onPress: () => navigation.replace('ShowCode', { accountId }),
        },
        {
          label: t('tax.add.elNumber'),
          icon: KeyboardIcon,
          color: 'accent',
          isHidden: !isTax,
          onPress: () => navigation.navigate('ElNumber', { accountId }),
        },
        {
          label: t('scan.slips.start'),
          icon: FilesIcon,
          color: 'accent',
          isHidden: !isTax,
          onPress: () => navigation.replace('AddTaxSlips', { accountId }),
        },
      ]}
    />
  );
}
