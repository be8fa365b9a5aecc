import { Choices } from '@/shared/components/Choices';
import { CountControl } from '@/shared/components/CountControl';
import { useCopy } from '@/shared/copy';
import { GOALS, LEVELS, WEEKLY_GOAL } from '../constants/choices';

const OPTIONS = { goal: GOALS, level: LEVELS };

/** The choice of `field`, which is 'goal' or 'level'. `explained` adds a line on each option. */
export function ProfileChoice({ field, explained, profile, onChange }) {
  const { t } = useCopy();
  const options = OPTIONS[field].map((value) => ({
    value,
    title: t(`${field}s.${value}`),
    detail: explained ? t(`setup.${value}`) : undefined,
  }));
  return (
    <Choices
      label={t(`you.${field}`)}
      options={options}
      value={profile[field]}
      onChange={(value) => onChange({ [field]: value })}
    />
  );
}

export function WeeklyGoalControl({ profile, onChange }) {
  const { t } = useCopy();
  return (
    <CountControl
      label={t('you.weeklyGoal')}
      value={profile.weeklyGoal}
      {...WEEKLY_GOAL}
      onChange={(weeklyGoal) => onChange({ weeklyGoal })}
    />
  );
}
