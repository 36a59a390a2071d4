import type { LibrarySegment } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFiles } from '../../components/add-files';
import { Chips } from '../../components/controls/chips';
import { IconButton } from '../../components/controls/icon-button';
import { Page } from '../../components/page';
import { ReachBanner } from '../../components/reach-banner';
import { usePreference } from '../../stores/core-stores';
import { attempt } from '../../stores/notices';
import { useCore } from '../../stores/running-app';
import { ImportStatus } from './import-status';
import { SegmentList } from './segment-list';
import { SortButton } from './sort-button';

const SEGMENTS: LibrarySegment[] = ['songs', 'albums', 'artists', 'recent', 'favourites'];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const { preferences } = useCore();
  const segment = usePreference('librarySegment');
  return (
    <Page
      title={t('common:tabs.Library')}
      actions={
        <>
          <SortButton segment={segment} />
          <AddFiles>
            {(pick, isBusy) => (
              <IconButton
                icon="folder-plus"
                label={t(isBusy ? 'files.adding' : 'files.add')}
                disabled={isBusy}
                onPress={pick}
              />
            )}
          </AddFiles>
        </>
      }
    >
      <Chips
        values={SEGMENTS}
        chosen={segment}
        labelOf={(value) => t(`segments.${value}`)}
        onChoose={(librarySegment) => attempt(preferences.chooseView({ librarySegment }))}
      />
      <ReachBanner />
      <ImportStatus />
      <SegmentList segment={segment} />
    </Page>
  );
}
