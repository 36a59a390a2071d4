import type { Report } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/controls/icon-button';
import { dateText } from '../../text/dates';

interface PeriodStepperProps {
  report: Report;
  /** 1 goes back a period, and −1 forward. */
  onStep: (step: 1 | -1) => void;
}

export function PeriodStepper({ report, onStep }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('stats');
  const { period, span } = report;
  const month = dateText(span.start, 'monthAndYear');
  const names = {
    week: t('range', {
      from: dateText(span.start, 'dayAndMonth'),
      to: dateText(span.end - 1, 'date'),
    }),
    month,
    all: t('since', { month }),
  };
  return (
    <View className="min-h-11 flex-row items-center pl-4 pr-2">
      <AppText variant="heading" role="heading" aria-level={2} className="flex-1">
        {names[period]}
      </AppText>
      {period !== 'all' && (
        <>
          <IconButton
            icon="chevron-left"
            label={t(`earlier.${period}`)}
            disabled={!report.hasEarlierPeriod}
            onPress={() => onStep(1)}
          />
          <IconButton
            icon="chevron-right"
            label={t(`later.${period}`)}
            disabled={report.back === 0}
            onPress={() => onStep(-1)}
          />
        </>
      )}
    </View>
  );
}
