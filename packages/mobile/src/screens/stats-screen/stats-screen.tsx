import type { PeriodKind } from '@library-manager/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { BlankSlate } from '../../components/blank-slate';
import { Chips } from '../../components/controls/chips';
import { IconButton } from '../../components/controls/icon-button';
import { Pill } from '../../components/controls/pill';
import { Page } from '../../components/page';
import { Sheet } from '../../components/sheets/sheet';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { ListeningChart } from './listening-chart';
import { PeriodStepper } from './period-stepper';
import { PeriodTotals } from './period-totals';
import { Rankings } from './rankings';
import { useReport } from './use-report';

const PERIODS: PeriodKind[] = ['week', 'month', 'all'];

export function StatsScreen(): ReactElement {
  const { t } = useTranslation(['stats', 'common', 'history']);
  const navigation = useTabNavigation();
  const { request, report, change } = useReport();
  const [showsHow, setShowsHow] = useState(false);
  return (
    <Page
      title={t('common:tabs.Stats')}
      actions={
        <>
          <Pill
            look="bare"
            icon="clock"
            label={t('history:title')}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton icon="help-circle" label={t('how.title')} onPress={() => setShowsHow(true)} />
        </>
      }
    >
      <Chips
        values={PERIODS}
        chosen={request.period}
        labelOf={(period) => t(`periods.${period}`)}
        onChoose={(period) => change({ period, back: 0 })}
      />
      {report?.hasHistory === false && <BlankSlate icon="bar-chart-2" text={t('empty')} />}
      {report?.hasHistory && (
        <Rankings report={report} rankBy={request.rankBy} onRankBy={(rankBy) => change({ rankBy })}>
          <PeriodStepper report={report} onStep={(step) => change({ back: report.back + step })} />
          <PeriodTotals report={report} />
          {report.totals.sessions > 0 && (
            <ListeningChart key={`${report.period}${report.span.start}`} report={report} />
          )}
        </Rankings>
      )}
      {showsHow && (
        <Sheet title={t('how.title')} onClose={() => setShowsHow(false)}>
          <View className="gap-3 px-5 pb-3">
            {t('how.points', { returnObjects: true }).map((point) => (
              <AppText key={point} variant="body">
                {point}
              </AppText>
            ))}
          </View>
        </Sheet>
      )}
    </Page>
  );
}
