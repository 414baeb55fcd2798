import AppText from './AppText';
import Disc from './Disc';

const AVATAR_COLORS = ['pastelYellow', 'pastelPurple', 'pastelGreen', 'pastelPink', 'pastelBlue'];

function pickColor(characters) {
    const hash = characters.reduce(
        (sum, character) => (sum * 33 + character.codePointAt(0)) % 1009,
        0,
    );
    return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

export default function Avatar({ name, size = 42 }) {
    const characters = [...name];
    return (
        <Disc size={size} color={pickColor(characters)} aria-hidden>
            <AppText
                variant="strong"
                allowFontScaling={false}
                style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
            >
                {characters[0].toUpperCase()}
            </AppText>
        </Disc>
    );
}
