import type {MimeType} from '@kushalam/domain/contract/files';
import type {RecordType} from '@kushalam/domain/contract/records';
import CorrectReportScreen from '../screens/publishing/CorrectReportScreen';
import MarkCriticalScreen from '../screens/publishing/MarkCriticalScreen';
import PublishReportScreen from '../screens/publishing/PublishReportScreen';
import WithdrawReportScreen from '../screens/publishing/WithdrawReportScreen';
import EditRecordScreen from '../screens/records/EditRecordScreen';
import FileViewerScreen from '../screens/records/FileViewerScreen';
import RecordDetailScreen from '../screens/records/RecordDetailScreen';
import RecordsScreen from '../screens/records/RecordsScreen';
import UploadRecordScreen from '../screens/records/UploadRecordScreen';
import CriticalResultScreen from '../screens/results/CriticalResultScreen';
import LatestResultsScreen from '../screens/results/LatestResultsScreen';
import TrendScreen from '../screens/results/TrendScreen';
import type {FileReference} from '../utils/fileKeys';
import type {AreaScreens} from './routes';

declare module './routes' {
  interface StackParams {
    RecordDetail: {recordId: string};
    /** `contentType` defaults to PDF. */
    FileViewer: FileReference & {title: string; contentType?: MimeType};
    /** With `type`, the caller needs such a record of this member, and saving returns to it. */
    UploadRecord: {memberId: string; type?: RecordType};
    EditRecord: {recordId: string};
    LatestResults: {memberId: string};
    Trend: {memberId: string; analyteCode: string};
    CriticalResult: {criticalResultId: string};
    PublishReport: {bookingId: string};
    CorrectReport: {bookingId: string};
    WithdrawReport: {bookingId: string};
    MarkCritical: {bookingId: string};
  }
}

export const recordScreens: AreaScreens = {
  tabs: {Records: () => RecordsScreen},
  family: {
    RecordDetail: () => RecordDetailScreen,
    FileViewer: () => FileViewerScreen,
    UploadRecord: () => UploadRecordScreen,
    EditRecord: () => EditRecordScreen,
    LatestResults: () => LatestResultsScreen,
    Trend: () => TrendScreen,
    CriticalResult: () => CriticalResultScreen,
  },
  provider: {
    FileViewer: () => FileViewerScreen,
    PublishReport: () => PublishReportScreen,
    CorrectReport: () => CorrectReportScreen,
    WithdrawReport: () => WithdrawReportScreen,
    MarkCritical: () => MarkCriticalScreen,
  },
};
