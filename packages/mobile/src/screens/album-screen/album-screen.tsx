import type { TrackList } from '@library-manager/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '../../components/blank-slate';
import { DetailHeader } from '../../components/detail-header';
import { SongList } from '../../components/lists/song-list';
import { Page } from '../../components/page';
import { useStored } from '../../hooks/use-stored';
import type { TabScreenProps } from '../../routes';
import { albumByline } from '../../text/names';

export function AlbumScreen({ route }: TabScreenProps<'Album'>): ReactElement {
  const { t } = useTranslation('library');
  const { albumKey } = route.params;
  const list: TrackList = { kind: 'album', albumKey };
  const album = useStored({
    key: ['album', albumKey],
    topics: ['tracks'],
    read: ({ library }) => library.getAlbum(albumKey),
  });
  return (
    <Page isPushed>
      <SongList
        list={list}
        empty={<BlankSlate icon="disc" text={t('empty.album')} />}
        header={
          album && (
            <DetailHeader
              list={list}
              cover={{ artworkUrl: album.artworkUrl, icon: 'disc' }}
              title={album.title}
              byline={albumByline(album)}
            />
          )
        }
      />
    </Page>
  );
}
