import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { ProgressLine } from '../../components/progress-line';
import { useMirrorStatus } from '../../stores/core-stores';

export function ImportStatus(): ReactElement | null {
  const { t } = useTranslation('library');
  const progress = useMirrorStatus((status) => status.progress);
  const unreadable = useMirrorStatus((status) => status.unreadable);
  if (!progress && unreadable === 0) return null;
  return (
    <View className="gap-2 px-4 py-2">
      <AppText variant="small" tabular>
        {progress ? t('importing', progress) : t('unreadable', { count: unreadable })}
      </AppText>
      {progress && <ProgressLine fraction={progress.done / progress.total} />}
    </View>
  );
}
