import type {DoseStatus} from '@kushalam/domain/medications/doses';
import type {IconName, Tone} from '../theme';

export const DOSE_STATUS_STYLES: Record<
  DoseStatus,
  {icon: IconName; tone: Tone}
> = {
  upcoming: {icon: 'schedule', tone: 'mist'},
  due: {icon: 'alarm', tone: 'sage'},
  taken: {icon: 'check', tone: 'mint'},
  skipped: {icon: 'redo', tone: 'mist'},
  missed: {icon: 'priority-high', tone: 'amber'},
  unlogged: {icon: 'help-outline', tone: 'amber'},
};
