import type { Report } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { timeSpan } from '../../text/durations';

export function PeriodTotals({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('stats');
  const { period, totals, earlierTotals } = report;
  return (
    <View className="gap-1 px-4">
      <View className="mb-1 flex-row flex-wrap gap-3">
        <Figure
          name={t('time')}
          value={totals.heardSec}
          earlier={earlierTotals?.heardSec}
          write={timeSpan}
        />
        <Figure
          name={t('plays')}
          value={totals.plays}
          earlier={earlierTotals?.plays}
          write={(value) => t('number', { value })}
        />
      </View>
      {earlierTotals && period !== 'all' && (
        <AppText variant="small" tone="faint">
          {t(`comparedWith.${report.back === 0 ? 'running' : 'past'}.${period}`)}
        </AppText>
      )}
      {totals.estimatedSec > 0 && (
        <AppText variant="small" tone="faint">
          {t('estimated', { span: timeSpan(totals.estimatedSec) })}
        </AppText>
      )}
    </View>
  );
}

interface FigureProps {
  name: string;
  value: number;
  earlier: number | undefined;
  write: (value: number) => string;
}

function Figure({ name, value, earlier, write }: FigureProps): ReactElement {
  const { t } = useTranslation('stats');
  const change = value - (earlier ?? value);
  return (
    <View accessible className="grow gap-0.5 rounded-[14px] border border-line bg-card px-4 py-3">
      <AppText variant="small">{name}</AppText>
      <AppText variant="figure" tabular>
        {write(value)}
      </AppText>
      {earlier !== undefined && (
        <AppText variant="small" tone={change > 0 ? 'body' : 'secondary'} tabular>
          {change === 0
            ? t('same')
            : t(change > 0 ? 'more' : 'less', { amount: write(Math.abs(change)) })}
        </AppText>
      )}
    </View>
  );
}
