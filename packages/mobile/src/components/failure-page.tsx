import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from './blank-slate';
import { CentredPage } from './centred-page';
import { Pill } from './controls/pill';

interface FailurePageProps {
  title?: string;
  text: string;
  onRetry: () => void;
}

export function FailurePage({ title, text, onRetry }: FailurePageProps): ReactElement {
  const { t } = useTranslation(['failures', 'common']);
  return (
    <CentredPage>
      <BlankSlate icon="alert-circle" title={title ?? t('screenTitle')} text={text}>
        <Pill look="solid" label={t('common:retry')} onPress={onRetry} />
      </BlankSlate>
    </CentredPage>
  );
}
