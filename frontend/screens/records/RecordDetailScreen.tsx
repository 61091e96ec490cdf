import {getRecordTitle} from '@kushalam/domain/contract/records';
import {formatDate} from '@kushalam/domain/dateFormat';
import {joinDetails} from '@kushalam/domain/text';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import VisitRecord from '../../components/homeCare/VisitRecord';
import PrescribedMedicines from '../../components/medications/PrescribedMedicines';
import QueryView from '../../components/QueryView';
import FileView from '../../components/records/FileView';
import OriginalReportButton from '../../components/records/OriginalReportButton';
import PinButton from '../../components/records/PinButton';
import RecordAbout from '../../components/records/RecordAbout';
import RecordFollowUpButton from '../../components/records/RecordFollowUpButton';
import ShareButton from '../../components/records/ShareButton';
import CriticalResultCards from '../../components/results/CriticalResultCards';
import ReportNotices from '../../components/results/ReportNotices';
import ResultList from '../../components/results/ResultList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Sheet from '../../components/Sheet';
import {useRecord} from '../../hooks/records/useRecord';
import {useRecordPrefetch} from '../../hooks/records/useRecordPrefetch';
import {useLanguage} from '../../hooks/useLanguage';
import {useMember} from '../../hooks/useMembers';
import {useMarkSubjectRead} from '../../hooks/useNotices';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme';
import {getProblem, hasErrorCode} from '../../utils/apiError';
import {isShownAsFile} from '../../utils/isShownAsFile';

/** Shows a record's results or vital signs if it has any, and otherwise its file. */
export default function RecordDetailScreen({
  route,
  navigation,
}: ScreenProps<'RecordDetail'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const query = useRecord(route.params.recordId);
  useRecordPrefetch(route.params.recordId);
  useMarkSubjectRead({type: 'record', id: route.params.recordId}, query);
  const record = query.data;
  const name = useMember(record?.memberId)?.name;
  const [isAboutVisible, setIsAboutVisible] = useState(false);
  useEffect(
    () => navigation.addListener('blur', () => setIsAboutVisible(false)),
    [navigation],
  );

  if (!record) {
    const reason = hasErrorCode(query.error, 'report_withdrawn')
      ? 'withdrawn'
      : 'missing';
    return (
      <Screen title={t('records.detail.title')} query={query}>
        {getProblem(query.error)?.status === 404 ? (
          <EmptyState
            picture="shield"
            title={t(`records.detail.${reason}Title`)}
            message={t(`records.detail.${reason}Message`)}
          />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
      </Screen>
    );
  }

  const {file, report} = record;
  const title = getRecordTitle(record, language);
  const date = formatDate(record.date, language);
  const visitBookingId = record.type === 'vitals' ? record.bookingId : null;
  const isPartial = record.reportStatus === 'partial';
  const hasResults = record.results.length > 0;
  const isFileShown = file !== null && isShownAsFile(record);

  return (
    <Screen
      title={title}
      subtitle={
        record.type === 'lab_report'
          ? t('records.detail.collected', {name, date})
          : joinDetails([name, date])
      }
      actions={<PinButton record={record} variant="onDark" />}
      query={query}
      isScrollable={!isFileShown}
      footer={
        file && (
          <>
            <Row gap={spacing.sm}>
              <View style={styles.mainAction}>
                {isFileShown ? (
                  <Button
                    variant="secondary"
                    icon="info-outline"
                    label={t('records.detail.details')}
                    onPress={() => setIsAboutVisible(true)}
                  />
                ) : (
                  <OriginalReportButton record={record} file={file} />
                )}
              </View>
              <ShareButton record={record} file={file} />
            </Row>
            {isFileShown && <RecordFollowUpButton record={record} />}
          </>
        )
      }>
      {isFileShown ? (
        <>
          {record.type === 'prescription' && (
            <ScrollView
              style={styles.medicines}
              contentContainerStyle={styles.medicinesContent}>
              <PrescribedMedicines record={record} />
            </ScrollView>
          )}
          <FileView
            key={file.id}
            title={title}
            fileUrl={file.fileUrl}
            contentType={file.mimeType}
            memberId={record.memberId}
            recordId={record.id}
          />
          <Sheet
            isVisible={isAboutVisible}
            title={t('records.detail.about')}
            onClose={() => setIsAboutVisible(false)}>
            <RecordAbout record={record} />
          </Sheet>
        </>
      ) : (
        <>
          <CriticalResultCards recordId={record.id} />
          {report && <ReportNotices report={report} isPartial={isPartial} />}
          {record.source === 'user' && (
            <Badge
              tone="mist"
              icon="family-restroom"
              label={t('records.addedByFamily')}
            />
          )}
          {hasResults && <ResultList record={record} />}
          {visitBookingId ? <VisitRecord bookingId={visitBookingId} /> : null}
          <RecordFollowUpButton record={record} />
          <SectionTitle title={t('records.detail.about')} />
          <RecordAbout record={record} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  medicines: {flexGrow: 0, maxHeight: '50%'},
  medicinesContent: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  mainAction: {flex: 1},
});
