import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './controls/pill';
import { RuledLabel } from './ruled-label';

interface SeeAllLabelProps {
  text: string;
  onSeeAll: () => void;
}

/** The label of a section that shows only the start of its list. */
export function SeeAllLabel({ text, onSeeAll }: SeeAllLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RuledLabel text={text}>
      <Pill
        look="bare"
        label={t('seeAll')}
        spokenLabel={t('seeAllOf', { section: text })}
        onPress={onSeeAll}
      />
    </RuledLabel>
  );
}
