import type {Worklist} from '@kushalam/domain/contract/jobs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {colors, radii, spacing, tones} from '../../theme';
import {needsAttention} from '../../utils/bookings';
import type {WorklistSection} from '../../utils/worklistRows';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

interface WorklistCountsProps {
  worklist: Worklist;
  sections: readonly WorklistSection[];
  getTitle: (section: WorklistSection) => string;
  /** The only section shown, or null for all. */
  value: WorklistSection | null;
  onChange: (section: WorklistSection | null) => void;
}

/** The day's figures, each of which narrows the list to its section. */
export default function WorklistCounts({
  worklist,
  sections,
  getTitle,
  value,
  onChange,
}: WorklistCountsProps): ReactElement {
  const {t} = useTranslation();
  const {useFontScale} = useDevice();
  const flexBasis = 80 * useFontScale();
  const isLargeText = useIsLargeText();
  return (
    <Row wrap gap={spacing.sm} align="stretch">
      {sections.map(section => {
        const isSelected = section === value;
        const overdueCount =
          section === 'offers'
            ? 0
            : worklist[section].filter(needsAttention).length;
        const restingTone = overdueCount > 0 ? 'amber' : 'mint';
        const {background, foreground} =
          tones[isSelected ? 'ink' : restingTone];
        return (
          <Touchable
            key={section}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : section)}
            style={[
              styles.figure,
              isLargeText && styles.inline,
              {flexBasis, backgroundColor: colors[background]},
            ]}>
            <Text variant="headline" color={foreground}>
              {worklist[section].length}
            </Text>
            <Text variant="small" color={foreground} align="center">
              {getTitle(section)}
            </Text>
            {overdueCount > 0 && (
              <Text variant="smallStrong" color={foreground} align="center">
                {t('jobs.overdueCount', {overdueCount})}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.box,
  },
  // Large figures each fill a line, so the label sits beside the count.
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
