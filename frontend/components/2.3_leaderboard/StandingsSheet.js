import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { watchScoreDetails } from '../../../backend/data';
import useSubscription from '../../hooks/useSubscription';
import { useUndeliveredEntry } from '../../stores/outboxStore';
import layout from '../../theme/layout';
import OutboxNotice from '../2_duel/OutboxNotice';
import { RANKING_ROW_HEIGHT } from '../2_duel/RankingRow';
import OfflineNotice from '../common/OfflineNotice';
import sheetAppearance from '../common/sheetAppearance';
import MovingRow from './MovingRow';
import StandingsHeader from './StandingsHeader';

const LIST_PADDING = 12;
const LARGE_TEXT_ROW_HEIGHT = 72;

export default function StandingsSheet({ board, ownRow, isOffline, collapsedHeight, stageHeight }) {
    const { shareCode, workout } = board.duel;
    const { data: scoreDetails } = useSubscription(watchScoreDetails, ownRow && { shareCode });
    const detailsByProfileId = useMemo(
        () => new Map(scoreDetails?.map((details) => [details.profileId, details])),
        [scoreDetails],
    );
    const hasPendingScore = useUndeliveredEntry(shareCode)?.state === 'pending';
    const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
    const rowHeight =
        useWindowDimensions().fontScale > 1.3 ? LARGE_TEXT_ROW_HEIGHT : RANKING_ROW_HEIGHT;

    // A wheel or keyboard scrolls without expanding the sheet, whose lower part is then off screen.
    const [snapIndex, setSnapIndex] = useState(0);
    const paddingBottom = LIST_PADDING + (snapIndex === 0 ? stageHeight : 0);

    const renderRow = ({ item: row, index }) => (
        <MovingRow
            row={row}
            index={index}
            height={rowHeight}
            workout={workout}
            details={detailsByProfileId.get(row.profileId)}
            isOwn={row === ownRow}
            isPending={row === ownRow && hasPendingScore}
        />
    );
    const notices = (
        <View style={layout.stack}>
            <OutboxNotice shareCode={shareCode} />
            {isOffline && <OfflineNotice message="The leaderboard needs a connection to update." />}
        </View>
    );
    return (
        <BottomSheet
            {...sheetAppearance}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            animateOnMount={false}
            onChange={setSnapIndex}
        >
            <StandingsHeader board={board} ownRow={ownRow} />
            <BottomSheetFlatList
                testID="standings"
                tabIndex={0}
                data={board.rows}
                renderItem={renderRow}
                ListHeaderComponent={notices}
                getItemLayout={(_, index) => ({
                    length: rowHeight,
                    offset: rowHeight * index,
                    index,
                })}
                initialNumToRender={12}
                windowSize={5}
                contentContainerStyle={[layout.column, { paddingBottom }]}
            />
        </BottomSheet>
    );
}
