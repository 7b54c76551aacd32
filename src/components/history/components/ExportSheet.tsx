import { useState, type ReactElement } from 'react';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useToday } from '../../../hooks/useToday';
import type { HistoryFilter } from '../../../types/api';
import {
  AppText,
  Button,
  FormError,
  FormTextField,
  Notice,
  SegmentedControl,
  ShareIcon,
  Sheet,
} from '../../ui';
import { useAccountOptions } from '../hooks/useAccountOptions';
import { useExport } from '../hooks/useExport';
import {
  getInitialExportValues,
  validateExportValues,
  type ExportValues,
} from '../utils/exportForm';
import { ChipSection } from './ChipSection';
import { PeriodPicker } from './PeriodPicker';

const UNITS = ['month', 'year', 'range'] as const;
const DATE_FIELD_NAMES = ['from', 'to'] as const;

function ExportFields({ unit }: Pick<ExportValues, 'unit'>): ReactElement {
  const { t } = useTranslation();
  const accountOptions = useAccountOptions();
  return (
    <>
      <Field name="unit">
        {({ input }) => (
          <SegmentedControl
            label={t('history.export.period')}
            options={UNITS.map((value) => ({
              value,
              label: t(`history.periods.${value}`),
            }))}
            value={unit}
            onChange={input.onChange}
          />
        )}
      </Field>
      {unit === 'range' ? (
        DATE_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            name={name}
            label={t(`history.export.dates.${name}`)}
            placeholder="YYYYMMDD"
            inputMode="numeric"
            selectTextOnFocus
          />
        ))
      ) : (
        <Field key={unit} name={unit}>
          {({ input }) => (
            <PeriodPicker
              unit={unit}
              value={input.value}
              onChange={input.onChange}
            />
          )}
        </Field>
      )}
      <Field name="accountId">
        {({ input }) => (
          <ChipSection
            label={t('transactions.account')}
            options={accountOptions}
            value={input.value || undefined}
            onChange={input.onChange}
          />
        )}
      </Field>
    </>
  );
}

interface ExportSheetProps {
  filter: HistoryFilter;
  onClose: () => void;
}

export function ExportSheet({
  filter,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const [initialValues] = useState(() => getInitialExportValues(filter, today));
  const shareExport = useExport(onClose);

  return (
    <Form<ExportValues>
      initialValues={initialValues}
      validate={(values) => validateExportValues(t, values)}
      onSubmit={shareExport}
    >
      {({ handleSubmit, submitting, values }) => (
        <Sheet
          title={t('history.export.title')}
          isBusy={submitting}
          footer={
            <Button
              icon={ShareIcon}
              label={t('history.export.share')}
              isDisabled={!isOnline}
              isLoading={submitting}
              onPress={handleSubmit}
            />
          }
          onClose={onClose}
        >
          {isOnline ? (
            <AppText variant="label" color="secondary">
              {t('history.export.description')}
            </AppText>
          ) : (
            <Notice tone="warning" message={t('history.export.offline')} />
          )}
          <ExportFields unit={values.unit} />
          <FormError />
        </Sheet>
      )}
    </Form>
  );
}
