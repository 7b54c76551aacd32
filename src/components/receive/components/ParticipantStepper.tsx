import type { ReactElement } from 'react';
import { useField } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../api/limits';
import { AppText, FieldFrame, IconButton, MinusIcon, PlusIcon } from '../../ui';

export const MIN_PARTICIPANT_COUNT = 2;

/** The `participantCount` field of the enclosing form. */
export function ParticipantStepper(): ReactElement {
  const { t } = useTranslation();
  const { input } = useField<number>('participantCount');
  const participantCount = input.value;
  return (
    <FieldFrame label={t('splits.participants')}>
      <IconButton
        isRepeatable
        icon={MinusIcon}
        color="accent"
        label={t('splits.removeParticipant')}
        isDisabled={participantCount <= MIN_PARTICIPANT_COUNT}
        onPress={() => input.onChange(participantCount - 1)}
      />
      <AppText variant="heading" align="center" style={styles.count}>
        {t('splits.participantCount', { participantCount })}
      </AppText>
      <IconButton
        isRepeatable
        icon={PlusIcon}
        color="accent"
        label={t('splits.addParticipant')}
        isDisabled={participantCount >= LIMITS.maxParticipantCount}
        onPress={() => input.onChange(participantCount + 1)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
