import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../ui';
import { useHasNfc } from '../hooks/useHasNfc';
import { useKycMethods } from '../hooks/useKycMethods';

interface CardShortcutButtonProps {
  onPress: () => void;
}

/** Offers the card, where it can be used, to someone whose photos await a review. */
export function CardShortcutButton({
  onPress,
}: CardShortcutButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const hasNfc = useHasNfc();
  const isCardOffered = useKycMethods().data?.includes('card');
  return hasNfc && isCardOffered ? (
    <TextButton label={t('card.skipReview')} onPress={onPress} />
  ) : null;
}
