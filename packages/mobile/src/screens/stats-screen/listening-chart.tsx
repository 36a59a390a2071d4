import { clamp, type Bar, type Report } from '@library-manager/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { adjustable } from '../../components/adjustable';
import { AppText } from '../../components/app-text';
import { dateText } from '../../text/dates';
import { timeSpan } from '../../text/durations';
import { axisLabelOf } from './chart-axis';

const PLOT_HEIGHT = 96;
const LEAST_BAR_HEIGHT = 2;

/**
 * A month's bars are too thin to hit one by one, so the whole plot is one control: a tap picks
 * the column under it, and a screen reader steps through the same figures.
 */
export function ListeningChart({ report: { period, bars } }: { report: Report }): ReactElement {
  const { t } = useTranslation(['stats', 'common']);
  const [width, setWidth] = useState(1);
  const [picked, setPicked] = useState<number | null>(null);
  const longestSec = Math.max(1, ...bars.map(({ heardSec }) => heardSec));
  const pickedBar = bars[picked ?? -1];

  const pick = (index: number): void => setPicked(clamp(index, 0, bars.length - 1));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => pick(Math.floor((x / width) * bars.length)));

  function describe({ start, heardSec, plays }: Bar): string {
    const when = dateText(start, period === 'all' ? 'monthAndYear' : 'weekdayAndDay');
    return t('chart.bar', {
      when,
      span: timeSpan(heardSec),
      plays: t('common:playCount', { count: plays }),
    });
  }

  return (
    <View className="gap-2 px-4 pb-2 pt-4">
      <AppText variant="small" tone={pickedBar ? 'heading' : 'faint'} tabular>
        {pickedBar ? describe(pickedBar) : t('chart.hint')}
      </AppText>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          {...adjustable({
            label: t(period === 'all' ? 'chart.months' : 'chart.days'),
            value: picked ?? 0,
            max: bars.length - 1,
            text: (pickedBar ? [pickedBar] : bars).map(describe).join('. '),
            onStep: (step) => pick((picked ?? -1) + step),
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="flex-row"
        >
          {bars.map((bar, index) => (
            <View key={bar.start} className="flex-1 items-center">
              <View className="w-full items-center justify-end" style={{ height: PLOT_HEIGHT }}>
                <View
                  className={`w-2/3 max-w-8 rounded-t-[3px] ${bar.heardSec > 0 && (picked ?? index) === index ? 'bg-heading' : 'bg-groove'}`}
                  style={{
                    height: Math.max(LEAST_BAR_HEIGHT, (bar.heardSec / longestSec) * PLOT_HEIGHT),
                  }}
                />
              </View>
              <AppText
                variant="tiny"
                maxFontSizeMultiplier={1.3}
                className="mt-1.5 w-12 text-center"
              >
                {axisLabelOf(period, bars, index)}
              </AppText>
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
