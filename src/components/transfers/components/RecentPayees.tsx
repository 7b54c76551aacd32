import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { Card, Chevron, Notice, Section, TextButton } from '../../ui';
import { usePayees } from '../hooks/usePayees';
import { PayeeItem } from './PayeeItem';

const RECENT_PAYEE_COUNT = 3;

interface RecentPayeesProps {
  accountId: string | undefined;
}

export function RecentPayees({
  accountId,
}: RecentPayeesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const payees = usePayees().data;
  if (!payees) {
    return null;
  }
  if (payees.length === 0) {
    return <Notice message={t('transfers.introduction')} />;
  }
  return (
    <Section
      title={t('payees.recent')}
      trailing={
        <TextButton
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Payees', { accountId })}
        />
      }
    >
      <Card>
        {payees.slice(0, RECENT_PAYEE_COUNT).map((payee) => (
          <PayeeItem
            key={payee.id}
            payee={payee}
            accountId={accountId}
            trailing={<Chevron />}
          />
        ))}
      </Card>
    </Section>
  );
}
