import type {ReportDraft} from '@kushalam/domain/contract/reports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useReportDraft,
  type ReportPurpose,
} from '../../hooks/publishing/useReportDraft';
import QueryView from '../QueryView';
import Screen from '../Screen';
import type {ScreenHeaderProps} from '../ScreenHeader';

interface ReportDraftLoaderProps {
  bookingId: string;
  purpose: ReportPurpose;
  title: string;
  /** Draws the whole screen, with `header` on its frame. */
  children: (draft: ReportDraft, header: ScreenHeaderProps) => ReactElement;
}

export default function ReportDraftLoader({
  bookingId,
  purpose,
  title,
  children,
}: ReportDraftLoaderProps): ReactElement {
  const {t} = useTranslation();
  const query = useReportDraft(bookingId, purpose);
  if (!query.data) {
    return (
      <Screen title={title} query={query}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const {patient, sampleNumber} = query.data;
  return children(query.data, {
    title,
    subtitle: t('publishing.subtitle', {name: patient.name, sampleNumber}),
  });
}
