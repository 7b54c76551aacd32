import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../types/api';
import { formatDueDate, formatFiscalPeriod } from '../../../utils/formatTax';
import { AppText, FileTextIcon, IconTile, Sheet } from '../../ui';
import { SlipItem } from './SlipItem';

interface SlipChoiceSheetProps {
  slips: Schemas['TaxSlipMatch'][];
  onSelect: (slip: Schemas['TaxSlipMatch']) => void;
  onClose: () => void;
}

export function SlipChoiceSheet({
  slips,
  onSelect,
  onClose,
}: SlipChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tax.elNumber.chooseTitle')} onClose={onClose}>
      <AppText variant="label" color="secondary" align="center">
        {t('tax.elNumber.chooseDescription')}
      </AppText>
      <View>
        {slips.map((slip) => (
          <SlipItem
            key={slip.qrPayload}
            title={formatFiscalPeriod(t, slip)}
            subtitle={formatDueDate(t, slip.dueDate)}
            amountYen={slip.amountYen}
            leading={<IconTile icon={FileTextIcon} color="violet" />}
            onPress={() => onSelect(slip)}
          />
        ))}
      </View>
    </Sheet>
  );
}
