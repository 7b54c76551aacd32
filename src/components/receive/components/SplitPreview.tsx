import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import type { Schemas } from '../../../types/api';
import { formatYen } from '../../../utils/formatNumbers';
import { AmountText, AppText } from '../../ui';
import { getRemainderYen, getShareYen } from '../utils/splits';

interface SplitPreviewProps {
  split: Schemas['SplitInput'];
}

export function SplitPreview({ split }: SplitPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const shareYen = getShareYen(split);
  const label = t('splits.perPerson', {
    participantCount: split.participantCount,
  });
  useAnnouncement(`${label} ${formatYen(shareYen)}`);
  return (
    <View style={styles.preview}>
      <AppText variant="label" color="secondary" align="center">
        {label}
      </AppText>
      <AmountText
        amountYen={shareYen}
        maxFontSize={isCompact ? 40 : 56}
        color={shareYen > 0 ? 'text' : 'muted'}
      />
      <AppText variant="label" color="muted" align="center">
        {t('splits.ownShare', {
          amount: formatYen(shareYen + getRemainderYen(split)),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center' },
});
