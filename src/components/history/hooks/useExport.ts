import { FORM_ERROR } from 'final-form';
import { useTranslation } from 'react-i18next';
import { readData } from '../../../api/client';
import { describeError } from '../../../api/describeError';
import { usePreferences, useRuntime } from '../../../hooks/useRuntime';
import type { FieldErrors } from '../../../utils/validation';
import { getExportRange, type ExportValues } from '../utils/exportForm';

const LINE_FEED = 0x0a;

function hasOnlyHeader(csv: ArrayBuffer): boolean {
  return new Uint8Array(csv).indexOf(LINE_FEED) === csv.byteLength - 1;
}

/** The returned function shares a CSV file, and resolves to the form's submission errors. */
export function useExport(
  onShared: () => void
): (values: ExportValues) => Promise<FieldErrors | undefined> {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { language } = usePreferences();

  return async (values) => {
    const { from, to } = getExportRange(values);
    try {
      const csv = await readData(
        api.GET('/history/export', {
          params: {
            query: { from, to, accountId: values.accountId, language },
          },
          parseAs: 'arrayBuffer',
        })
      );
      if (hasOnlyHeader(csv)) {
        return { [FORM_ERROR]: t('history.export.empty') };
      }
      await services.share.shareCsv(csv, `jikapay-${from}-${to}`);
      onShared();
      return undefined;
    } catch (error) {
      return { [FORM_ERROR]: describeError(t, error) };
    }
  };
}
