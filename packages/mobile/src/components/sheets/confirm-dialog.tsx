import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../app-text';
import { Pill } from '../controls/pill';
import { Overlay } from './overlay';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something is lost for good. */
export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay label={title} anchor="center" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-3 p-5">
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="body">{text}</AppText>
        <View className="mt-2 flex-row flex-wrap justify-end gap-3">
          <Pill label={t('cancel')} onPress={onClose} />
          <Pill
            look="danger"
            label={confirmLabel ?? t('delete')}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}
