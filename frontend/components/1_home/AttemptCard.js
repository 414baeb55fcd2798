import { useIsFocused } from '@react-navigation/native';
import { getClockDigits } from '../../../domain/clock/clockDisplay';
import formatCount from '../../../domain/text/formatCount';
import useAttemptValue from '../../hooks/useAttemptValue';
import useResumeAttempt from '../../hooks/useResumeAttempt';
import Tag from '../common/Tag';
import ActivityCard from './ActivityCard';

const TAG_BY_PHASE = {
    getSet: { label: 'Starting', tone: 'live' },
    running: { label: 'Running', tone: 'live' },
    paused: { label: 'Paused', tone: 'warning' },
    ended: { label: 'Not submitted', tone: 'warning' },
};

export default function AttemptCard({ attempt }) {
    // Home stays mounted under the clock, and must not render on its ticks.
    const digits = useAttemptValue(attempt, useIsFocused() ? getClockDigits : () => '--:--');
    const { phase, label, resumeAttempt } = useResumeAttempt(attempt);
    return (
        <ActivityCard
            title={attempt.workout.title}
            tag={<Tag {...TAG_BY_PHASE[phase]} />}
            caption={`${digits} on the clock · ${formatCount(attempt.splitsMs.length, 'round')} counted`}
            actionLabel={label}
            onPress={resumeAttempt}
        />
    );
}
