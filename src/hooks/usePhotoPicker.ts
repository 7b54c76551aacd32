import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from './useRuntime';

interface PhotoHandlers {
  /** Receives the distinct QR payloads of the chosen photo, of which there may be none. */
  onDecode: (qrPayloads: string[]) => void;
  onError: (message: string) => void;
}

interface PhotoPicker {
  /** True from the opening of the picker until the photo is decoded. */
  isPickingPhoto: boolean;
  pickPhoto: () => void;
}

export function usePhotoPicker({
  onDecode,
  onError,
}: PhotoHandlers): PhotoPicker {
  const { t } = useTranslation();
  const { photoLibrary } = useServices();
  const decoding = useMutation({
    mutationFn: () => photoLibrary.pickQrCodes(),
  });

  function pickPhoto(): void {
    decoding.mutate(undefined, {
      onSuccess: (decodedTexts) => {
        if (decodedTexts) {
          onDecode([...new Set(decodedTexts.map((text) => text.trim()))]);
        }
      },
      onError: () => onError(t('scan.photo.failed')),
    });
  }

  return { isPickingPhoto: decoding.isPending, pickPhoto };
}
