import {
  reasonSchema,
  type ReportDraft,
} from '@kushalam/domain/contract/reports';
import {isBeyondCriticalLimit} from '@kushalam/domain/results/criticalLimits';
import type {PublicationChecks} from '@kushalam/domain/results/publicationChecks';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportReview} from '../../hooks/publishing/useReportReview';
import type {EditableRow} from '../../hooks/publishing/useRowEditor';
import {useLanguage} from '../../hooks/useLanguage';
import {formatMeasurement} from '../../utils/resultText';
import Callout from '../Callout';
import Checkbox from '../Checkbox';
import ChoiceGroup from '../ChoiceGroup';
import FieldFrame from '../FieldFrame';
import ChangeList from '../results/ChangeList';
import TextInput from '../TextInput';

export interface ReviewQuestionsProps {
  draft: ReportDraft;
  checks: PublicationChecks<EditableRow>;
  review: ReportReview;
}

/** What the lab must confirm or explain about the values before this report is published. */
export default function ReviewQuestions({
  draft,
  checks,
  review: {values, updateValues},
}: ReviewQuestionsProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();

  function setTestPending(testId: string, isPending: boolean): void {
    const otherIds = values.pendingTestIds.filter(id => id !== testId);
    updateValues({
      pendingTestIds: isPending ? [...otherIds, testId] : otherIds,
    });
  }

  return (
    <>
      {checks.undecidedCriticalRows.map(row => {
        const question = t('publishing.review.isCritical', {
          name: row.test,
          value: formatMeasurement(row),
        });
        return (
          <Callout
            key={row.key}
            tone="red"
            icon="warning"
            title={question}
            message={t(
              isBeyondCriticalLimit(row)
                ? 'publishing.rows.beyondLimit'
                : 'publishing.review.wasCritical',
            )}>
            <ChoiceGroup
              layout="list"
              label={question}
              options={[
                {value: true, label: t('publishing.review.critical')},
                {value: false, label: t('publishing.review.notCritical')},
              ]}
              value={values.criticalDecisions[row.key]}
              onChange={isCritical =>
                updateValues({
                  criticalDecisions: {
                    ...values.criticalDecisions,
                    [row.key]: isCritical,
                  },
                })
              }
            />
          </Callout>
        );
      })}
      {checks.isPartial && (
        <FieldFrame label={t('publishing.review.pendingTests')}>
          {draft.tests
            .filter(test => !test.isReported)
            .map(test => (
              <Checkbox
                key={test.id}
                label={test.name[language]}
                isChecked={values.pendingTestIds.includes(test.id)}
                onChange={isChecked => setTestPending(test.id, isChecked)}
              />
            ))}
        </FieldFrame>
      )}
      {checks.isFileAlone && (
        <Callout
          tone="mist"
          icon="info-outline"
          message={t('publishing.review.fileAlone')}
        />
      )}
      {checks.omittedTestNames.length > 0 && (
        <Callout
          icon="info-outline"
          message={t('publishing.review.omittedAdvice')}
          title={t('publishing.review.omitted', {
            names: checks.omittedTestNames.join(', '),
          })}
        />
      )}
      {checks.keptTestNames.length > 0 && (
        <Callout
          icon="info-outline"
          message={t('publishing.review.keptAdvice')}
          title={t('publishing.review.kept', {
            names: checks.keptTestNames.join(', '),
          })}
        />
      )}
      <ChangeList changes={checks.changes} tone="cream" />
      {checks.needsReason && (
        <TextInput
          label={t('publishing.review.reason')}
          hint={t('publishing.review.reasonHint')}
          value={values.reason}
          multiline
          maxLength={reasonSchema.maxLength ?? undefined}
          onChangeText={reason => updateValues({reason})}
        />
      )}
    </>
  );
}
