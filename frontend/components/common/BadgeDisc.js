import { colors } from '../../theme/tokens';
import BADGE_APPEARANCE from './badgeAppearance';
import Disc from './Disc';

export default function BadgeDisc({ badgeCode, size, isLocked = false }) {
    const { icon: Icon, color } = BADGE_APPEARANCE[badgeCode];
    return (
        <Disc size={size} color={isLocked ? 'divider' : color}>
            <Icon size={size / 2} color={isLocked ? colors.textSecondary : colors.text} />
        </Disc>
    );
}
