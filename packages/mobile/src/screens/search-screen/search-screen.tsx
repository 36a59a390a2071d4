import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { BlankSlate } from '../../components/blank-slate';
import { SearchBox } from '../../components/controls/search-box';
import { AlbumLink, ArtistLink, PlaylistLink } from '../../components/lists/collection-rows';
import { SongRow } from '../../components/lists/song-row';
import { Page } from '../../components/page';
import { ReachBanner } from '../../components/reach-banner';
import { SeeAllLabel } from '../../components/see-all-label';
import { useSearchTerm } from '../../hooks/use-search-term';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import type { SearchSection } from '../../routes';
import { useMatches, type Matches } from './use-matches';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { typed, setTyped, term } = useSearchTerm();
  const matches = useMatches(term);
  return (
    <Page title={t('common:tabs.Search')}>
      <SearchBox label={t('field')} text={typed} onChange={setTyped} />
      <ReachBanner />
      <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
        {matches ? <Sections matches={matches} /> : <BlankSlate icon="search" text={t('prompt')} />}
      </ScrollView>
    </Page>
  );
}

function Sections({ matches }: { matches: Matches }): ReactElement {
  const { t } = useTranslation('search');
  const { term, playlists, tracks, albums, artists } = matches;
  if (playlists.length + tracks.length + albums.length + artists.length === 0) {
    return <BlankSlate icon="search" text={t('noResults', { term })} />;
  }
  return (
    <>
      <Section section="playlists" term={term}>
        {playlists.map((playlist) => (
          <PlaylistLink key={playlist.id} playlist={playlist} />
        ))}
      </Section>
      <Section section="songs" term={term}>
        {tracks.map((track, index) => (
          <SongRow
            key={track.trackId}
            track={track}
            list={{ kind: 'search', term }}
            index={index}
          />
        ))}
      </Section>
      <Section section="albums" term={term}>
        {albums.map((album) => (
          <AlbumLink key={album.albumKey} album={album} />
        ))}
      </Section>
      <Section section="artists" term={term}>
        {artists.map((artist) => (
          <ArtistLink key={artist.artistKey} artist={artist} />
        ))}
      </Section>
    </>
  );
}

interface SectionProps {
  section: SearchSection;
  term: string;
  children: ReactElement[];
}

function Section({ section, term, children }: SectionProps): ReactElement | null {
  const { t } = useTranslation('search');
  const navigation = useTabNavigation();
  if (children.length === 0) return null;
  return (
    <>
      <SeeAllLabel
        text={t(`sections.${section}`)}
        onSeeAll={() => navigation.navigate('SearchSection', { section, term })}
      />
      {children}
    </>
  );
}
