import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Activity, useEffect } from 'react';
import { getPhase } from '../../domain/clock/attemptState';
import RedirectToDuel from '../components/2_duel/RedirectToDuel';
import ClockCues from '../components/3_timer/ClockCues';
import ClockTopBar from '../components/3_timer/ClockTopBar';
import GetSetView from '../components/3_timer/GetSetView';
import LandscapeClock from '../components/3_timer/LandscapeClock';
import PortraitClock from '../components/3_timer/PortraitClock';
import RivalStrip from '../components/3_timer/RivalStrip';
import Screen from '../components/common/Screen';
import useClockArea from '../hooks/clock/useClockArea';
import useClockControls from '../hooks/clock/useClockControls';
import useKeepScreenAwake from '../hooks/clock/useKeepScreenAwake';
import useLeaveGuard from '../hooks/clock/useLeaveGuard';
import useAttemptValue from '../hooks/useAttemptValue';
import useToastPlacement from '../hooks/useToastPlacement';
import { useAttempt } from '../stores/attemptStore';
import { closeDialog } from '../stores/dialogStore';

// Shows the final time, and keeps a second tap on Done from landing on "Submit score".
const END_DELAY_MS = 700;

function Clock({ attempt, navigation }) {
    const { shareCode } = attempt;
    const phase = useAttemptValue(attempt, getPhase);
    const controls = useClockControls(shareCode, phase);
    const area = useClockArea(attempt.mode);
    const isFocused = useIsFocused();
    useKeepScreenAwake();
    useToastPlacement('deferred');
    useLeaveGuard(shareCode, phase);

    useEffect(() => {
        if (phase !== 'ended' || !isFocused) return undefined;
        closeDialog(null);
        const timer = setTimeout(
            () => navigation.replace('ScoreEntry', { shareCode }),
            END_DELAY_MS,
        );
        return () => clearTimeout(timer);
    }, [phase, isFocused, navigation, shareCode]);

    const RunningView = area.isLandscape ? LandscapeClock : PortraitClock;
    const viewProps = { attempt, controls, area };
    return (
        <Screen color="clockPage">
            {isFocused && <StatusBar style="light" hidden={area.isLandscape} />}
            <ClockTopBar
                workout={attempt.workout}
                scale={area.scale}
                onClose={() => navigation.goBack()}
            />
            {attempt.mode === 'live' && <RivalStrip attempt={attempt} scale={area.scale} />}
            {phase === 'getSet' && <GetSetView {...viewProps} />}
            {/* Rendering it during the countdown keeps that work out of the start's frame. */}
            <Activity mode={phase === 'getSet' ? 'hidden' : 'visible'}>
                <RunningView {...viewProps} isPaused={phase === 'paused'} />
            </Activity>
            <ClockCues attempt={attempt} />
        </Screen>
    );
}

export default function Timer({ navigation, route }) {
    const { shareCode } = route.params;
    const attempt = useAttempt(shareCode);
    return attempt ? (
        <Clock attempt={attempt} navigation={navigation} />
    ) : (
        <RedirectToDuel shareCode={shareCode} />
    );
}
