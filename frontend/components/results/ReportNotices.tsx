import type {Report} from '@kushalam/domain/contract/records';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import Callout from '../Callout';
import ChangeList from './ChangeList';

/** Says what a partial report still lacks, and what each correction changed. */
export default function ReportNotices({
  report,
  isPartial,
}: {
  report: Report;
  /** False once the missing tests are refunded, although the newest version stays partial. */
  isPartial: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const listTestNames = (isReported: boolean): string =>
    report.tests
      .filter(test => test.isReported === isReported)
      .map(test => format.localize(test.name))
      .join(', ');
  const readyNames = listTestNames(true);
  const pendingRowNames = report.pendingRowNames.join(', ');
  const partialLines = [
    readyNames && t('results.partial.ready', {names: readyNames}),
    t('results.partial.pending', {names: listTestNames(false)}) +
      (pendingRowNames && ` (${pendingRowNames})`),
  ];

  return (
    <>
      {isPartial && (
        <Callout
          tone="sage"
          icon="hourglass-top"
          title={t('results.partial.title')}
          message={partialLines.join('\n').trim()}
        />
      )}
      {report.versions.map(({version, reason, publishedAt, changes}) =>
        reason === null ? null : (
          <Callout
            key={version}
            icon="published-with-changes"
            title={t('results.correction.title')}
            message={`${format.dateTime(publishedAt)}\n${t('results.correction.reason', {reason})}`}>
            <ChangeList changes={changes} tone="white" />
          </Callout>
        ),
      )}
    </>
  );
}
