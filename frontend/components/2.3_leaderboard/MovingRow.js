import isDeepEqual from 'fast-deep-equal';
import { memo, useLayoutEffect, useRef } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import formatScore from '../../../domain/scores/formatScore';
import { showDialog } from '../../stores/dialogStore';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import RankingRow from '../2_duel/RankingRow';
import SplitList from '../common/SplitList';

/** A leaderboard row that slides from its previous `index`. `details` holds its note and splits. */
function MovingRow({ row, index, height, workout, details, isOwn, isPending }) {
    const offset = useSharedValue(0);
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
    const previousIndex = useRef(index);

    useLayoutEffect(() => {
        if (previousIndex.current === index) return;
        offset.set((previousIndex.current - index) * height);
        offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
        previousIndex.current = index;
    }, [index, height, offset]);

    function showDetails() {
        showDialog({
            title: `${row.name} · ${formatScore(workout, row.score)}`,
            message: details.note || null,
            content: <SplitList splitsSec={details.splitsSec} />,
            cancelLabel: 'Close',
        });
    }

    const hasDetails = row.score && (details?.note || details?.splitsSec.length > 0);
    return (
        <Animated.View style={[{ height }, slideStyle]}>
            <RankingRow
                row={row}
                workout={workout}
                note={details?.note || null}
                isOwn={isOwn}
                isPending={isPending}
                onPress={hasDetails ? showDetails : undefined}
            />
        </Animated.View>
    );
}

// Every snapshot rebuilds all rows, so they are compared by value.
export default memo(MovingRow, isDeepEqual);
