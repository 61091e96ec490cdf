import {fileRoutes} from '@kushalam/domain/contract/files';
import {recordRoutes} from '@kushalam/domain/contract/records';
import type {Feature} from '../../platform/feature';
import {createEndpoint} from '../../platform/http/endpoint';
import {createRecord} from './createRecord';
import {deleteRecord} from './deleteRecord';
import {downloadFile} from './downloadFile';
import {downloadFhirBundle} from './fhir/downloadFhirBundle';
import {getNewestReport} from './getNewestReport';
import {getRecord} from './getRecord';
import {getRecordDraft} from './getRecordDraft';
import {listRecords} from './listRecords';
import {listVisibleRecords} from './listVisibleRecords';
import {updateRecord} from './updateRecord';
import type {ReaderContext} from './uploads';

export function createRecordFeature(context: ReaderContext): Feature {
  return {
    endpoints: [
      createEndpoint(context, recordRoutes.listRecords, listRecords),
      createEndpoint(
        context,
        recordRoutes.listVisibleRecords,
        listVisibleRecords,
      ),
      createEndpoint(context, recordRoutes.getNewestReport, getNewestReport),
      createEndpoint(context, recordRoutes.getRecordDraft, getRecordDraft),
      createEndpoint(context, recordRoutes.createRecord, createRecord),
      createEndpoint(context, recordRoutes.getRecord, getRecord),
      createEndpoint(context, recordRoutes.updateRecord, updateRecord),
      createEndpoint(context, recordRoutes.deleteRecord, deleteRecord),
      createEndpoint(
        context,
        recordRoutes.downloadFhirBundle,
        downloadFhirBundle,
      ),
      createEndpoint(context, fileRoutes.downloadFile, downloadFile),
    ],
  };
}
