import { Platform, Switch } from 'react-native';
import useServices from '../../hooks/useServices';
import savePreferences from '../../stores/savePreferences';
import { colors } from '../../theme/tokens';
import LoadUnitChips from '../common/LoadUnitChips';
import SettingRow from '../common/SettingRow';

const SWITCH_APPEARANCE = {
    trackColor: { false: colors.clockSecondary, true: colors.action },
    thumbColor: colors.page,
    ...Platform.select({ web: { activeThumbColor: colors.page, style: { height: 28 } } }),
};

function describeNotifications(notifier, { notifyEnabled, pushToken }) {
    if (!notifier) return 'Alerts are not set up in this build.';
    if (notifyEnabled && pushToken === null) {
        return 'Allow notifications in your device’s settings.';
    }
    return 'Joins, scores, lobbies and deadlines';
}

export default function Preferences({ profile }) {
    const { notifier } = useServices();
    return (
        <>
            <SettingRow label="Notifications" hint={describeNotifications(notifier, profile)}>
                <Switch
                    accessibilityLabel="Notifications"
                    value={profile.notifyEnabled}
                    onValueChange={(notifyEnabled) => savePreferences({ notifyEnabled })}
                    {...SWITCH_APPEARANCE}
                />
            </SettingRow>
            <SettingRow label="Show loads in">
                <LoadUnitChips
                    value={profile.loadUnit}
                    onChange={(loadUnit) => savePreferences({ loadUnit })}
                />
            </SettingRow>
        </>
    );
}
