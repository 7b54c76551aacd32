import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useRuntime';

interface PhotoPickerOptions {
  accountId: string | undefined;
  canOpenCode: (qrPayload: string) => boolean;
  onOpenCode: (qrPayload: string) => void;
  /** Receives undefined when a photo has been decoded. */
  onErrorChange: (message: string | undefined) => void;
}

interface PhotoPicker {
  /** True from the opening of the picker until the photo is decoded. */
  isPickingPhoto: boolean;
  pickPhoto: () => void;
}

/** Opens the only code of a photo. With none or several, it opens the Photo Codes screen. */
export function usePhotoPicker({
  accountId,
  canOpenCode,
  onOpenCode,
  onErrorChange,
}: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const navigation = useRootNavigation();
  const decoding = useMutation({
    mutationFn: () => photoLibrary.pickQrCodes(),
  });

  function openCodes(decodedTexts: string[]): void {
    const qrPayloads = [...new Set(decodedTexts.map((text) => text.trim()))];
    const [qrPayload, ...otherPayloads] = qrPayloads.filter(canOpenCode);
    onErrorChange(undefined);
    if (qrPayload && otherPayloads.length === 0) {
      onOpenCode(qrPayload);
    } else {
      navigation.navigate('PhotoCodes', { qrPayloads, accountId });
    }
  }

  function pickPhoto(): void {
    decoding.mutate(undefined, {
      onSuccess: (decodedTexts) => decodedTexts && openCodes(decodedTexts),
      onError: () => onErrorChange(t('scan.photo.failed')),
    });
  }

  return { isPickingPhoto: decoding.isPending, pickPhoto };
}
