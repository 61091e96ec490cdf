import type {ProviderRole} from '@kushalam/domain/roles';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBookingFormat} from '../../hooks/bookings/useBookingFormat';
import {useJobActions} from '../../hooks/jobs/useJobActions';
import {useWorklist} from '../../hooks/jobs/useJobs';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useRefreshAll} from '../../hooks/useRefreshAll';
import {
  listWorklistRows,
  type WorklistRow,
  type WorklistSection,
} from '../../utils/worklistRows';
import Badge from '../Badge';
import EmptyState from '../EmptyState';
import ListScreen from '../ListScreen';
import type {ScreenHeaderProps} from '../ScreenHeader';
import SearchField from '../SearchField';
import SectionTitle from '../SectionTitle';
import {PARTS_BY_TYPE, TYPE_BY_ROLE} from '../bookings/partsByType';
import JobCard from './JobCard';
import JobStepSheet from './JobStepSheet';
import OfferCard from './OfferCard';
import WorklistCounts from './WorklistCounts';

interface WorklistProps extends ScreenHeaderProps {
  providerRole: ProviderRole;
}

/** Provider Home: offers, today's jobs by window, jobs in progress, and later and finished ones. */
export default function Worklist({
  providerRole,
  ...headerProps
}: WorklistProps): ReactElement {
  const {t} = useTranslation();
  const format = useBookingFormat();
  const type = TYPE_BY_ROLE[providerRole];
  const {HomeSection, countedSections} = PARTS_BY_TYPE[type];
  const [searchText, setSearchText] = useState('');
  const [section, setSection] = useState<WorklistSection | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useWorklist(search);
  const refreshAll = useRefreshAll();
  const jobActions = useJobActions();
  const isSearching = search !== '';
  const allRows = query.data ? listWorklistRows(query.data) : [];
  const rows =
    section && !isSearching
      ? allRows.filter(row => row.section === section)
      : allRows;

  function getSectionTitle(name: WorklistSection): string {
    return name === 'visitsToday' || name === 'reportsDue'
      ? t(`jobs.byType.${type}.${name}`)
      : t(`jobs.sections.${name}`);
  }

  function renderRow(row: WorklistRow, index: number): ReactElement {
    const previousRow = rows[index - 1];
    const startsSection = row.section !== previousRow?.section;
    const isVisit = row.section === 'visitsToday' && row.item.startsAt !== null;
    const startsWindow =
      isVisit &&
      (startsSection || row.item.startsAt !== previousRow.item.startsAt);
    return (
      <>
        {startsSection && (
          <SectionTitle
            title={getSectionTitle(row.section)}
            actionLabel={rows === allRows ? undefined : t('common.seeAll')}
            onAction={() => setSection(null)}
          />
        )}
        {startsWindow && (
          <Badge icon="schedule" label={format.window(row.item)} />
        )}
        {row.section === 'offers' ? (
          // The key keeps a request in flight from passing to a recycled card.
          <OfferCard key={row.item.id} offer={row.item} />
        ) : (
          <JobCard
            job={row.item}
            showsDueTime={!isVisit}
            jobActions={jobActions}
          />
        )}
      </>
    );
  }

  return (
    <ListScreen
      {...headerProps}
      query={{...query, refetch: refreshAll}}
      items={rows}
      getKey={row => row.item.id}
      getItemType={row => row.section}
      renderItem={renderRow}
      header={
        <>
          {HomeSection && <HomeSection />}
          <SearchField
            label={t(`jobs.byType.${type}.search`)}
            value={searchText}
            onChange={setSearchText}
          />
          {query.data && !isSearching && (
            <WorklistCounts
              worklist={query.data}
              sections={countedSections}
              getTitle={getSectionTitle}
              value={section}
              onChange={setSection}
            />
          )}
        </>
      }
      empty={
        isSearching ? (
          <EmptyState
            picture="search"
            title={t('jobs.noMatchTitle')}
            message={t('jobs.noMatchMessage')}
          />
        ) : (
          <EmptyState
            picture="bookings"
            title={t('jobs.emptyTitle')}
            message={t(`jobs.byType.${type}.emptyMessage`)}
            actionLabel={section ? t('common.seeAll') : undefined}
            onAction={() => setSection(null)}
          />
        )
      }>
      {jobActions.openStep && (
        <JobStepSheet {...jobActions.openStep} onClose={jobActions.closeStep} />
      )}
    </ListScreen>
  );
}
