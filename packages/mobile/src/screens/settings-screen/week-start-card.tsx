import { WEEKDAYS, type Weekday } from '@library-manager/core';
import { setDay } from 'date-fns/setDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/sheets/choice-sheet';
import { usePreference } from '../../stores/core-stores';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { dateText } from '../../text/dates';
import { ActionCard } from './setting-cards';

export function WeekStartCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, clock } = useCore();
  const weekStart = usePreference('weekStart');
  const [isChoosing, setIsChoosing] = useState(false);
  const nameOf = (day: Weekday): string => dateText(setDay(clock.now(), day).getTime(), 'weekday');
  return (
    <>
      <ActionCard
        icon="calendar"
        title={t('weekStart')}
        value={nameOf(weekStart)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t('weekStart')}
          values={WEEKDAYS}
          chosen={weekStart}
          labelOf={nameOf}
          onChoose={(day) => attempt(preferences.setWeekStart(day))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
