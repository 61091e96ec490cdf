import {
  findCoveringTest,
  needSeparateVisits,
} from '@kushalam/domain/bookings/labTests';
import {MAX_TEST_COUNT, type LabTest} from '@kushalam/domain/contract/labs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {useLanguage} from '../useLanguage';

interface TestSelection {
  selectedTests: LabTest[];
  /** Selecting a panel deselects the tests that it includes. */
  toggleTest: (test: LabTest) => void;
  /** Returns why an unselected test cannot join this visit, or null if it can. */
  getBlockReason: (test: LabTest) => string | null;
}

export function useTestSelection(catalogue: LabTest[]): TestSelection {
  const {t} = useTranslation();
  const language = useLanguage();
  const {haptics} = useDevice();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedTests = catalogue.filter(test => selectedIds.includes(test.id));

  return {
    selectedTests,
    toggleTest(test) {
      haptics.playFeedback('selection');
      const nextTests = selectedIds.includes(test.id)
        ? selectedTests.filter(other => other.id !== test.id)
        : [
            ...selectedTests.filter(other => !findCoveringTest(other, [test])),
            test,
          ];
      setSelectedIds(nextTests.map(({id}) => id));
    },
    getBlockReason(test) {
      if (selectedIds.includes(test.id)) {
        return null;
      }
      const coveringTest = findCoveringTest(test, selectedTests);
      if (coveringTest) {
        return t('labs.blocked.included', {name: coveringTest.name[language]});
      }
      if (needSeparateVisits([...selectedTests, test])) {
        return t('labs.blocked.separateVisit');
      }
      return selectedTests.length >= MAX_TEST_COUNT
        ? t('labs.blocked.limit', {limit: MAX_TEST_COUNT})
        : null;
    },
  };
}
