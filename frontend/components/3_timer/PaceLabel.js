import ClockText from './ClockText';

export default function PaceLabel({ pace, size }) {
    if (!pace) return null;
    return (
        <ClockText
            variant="strong"
            size={size}
            color={pace.isAhead ? 'go' : 'pastelYellow'}
            numberOfLines={1}
        >
            {pace.text}
        </ClockText>
    );
}
