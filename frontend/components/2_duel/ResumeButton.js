import useResumeAttempt from '../../hooks/useResumeAttempt';
import Button from '../common/Button';

export default function ResumeButton({ attempt, ...buttonProps }) {
    const { label, resumeAttempt } = useResumeAttempt(attempt);
    return <Button label={label} onPress={resumeAttempt} {...buttonProps} />;
}
