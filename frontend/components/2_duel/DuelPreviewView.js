import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Swords from 'lucide-react-native/icons/swords';
import { Fragment } from 'react';
import { View } from 'react-native';
import { PREVIEW_ROW_COUNT } from '../../../domain/duels/board';
import describeChallenge from '../../../domain/duels/describeChallenge';
import { getEffectiveStatus, isDuelActive } from '../../../domain/duels/duelStatus';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import ActionBar from '../common/ActionBar';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import HeroLayout from '../common/HeroLayout';
import SectionHeading from '../common/SectionHeading';
import Tag from '../common/Tag';
import TextButton from '../common/TextButton';
import WorkoutCard from '../common/WorkoutCard';
import { JOIN_BUTTON_ID, PREVIEW_SCROLL_ID } from './prerenderIds';
import RankingRow from './RankingRow';

function PreviewActions({ duel, now, joinButton, homeLink }) {
    const isActive = isDuelActive(duel, now);
    const canJoin = isActive && !duel.isFull;
    const refusal = isActive
        ? `This duel has reached its limit of ${MAX_PARTICIPANT_COUNT} athletes.`
        : 'This duel takes no more scores.';
    return (
        <>
            {canJoin ? (
                <Button id={JOIN_BUTTON_ID} label="Join this duel" icon={Swords} {...joinButton} />
            ) : (
                <Button label="Start your own duel" icon={ArrowRight} {...homeLink} />
            )}
            <AppText variant="caption" color="textSecondary" align="center">
                {canJoin ? 'Only your display name and score are shown.' : refusal}
            </AppText>
        </>
    );
}

/**
 * The public preview, rendered by the app and by the server. `joinButton`, `homeLink` and
 * `leaderboardLink` are props for those controls: `onPress` in the app, `href` on the server.
 * `deferredWrapper` encloses the part that the server leaves out of the first frame.
 */
export default function DuelPreviewView({
    board,
    now,
    loadUnit,
    joinButton,
    homeLink,
    leaderboardLink,
    notices,
    deferredWrapper: Deferred = Fragment,
}) {
    const { duel, scoreCount } = board;
    const { statusLabel, headline, summary } = describeChallenge(board, now);
    const topRows = board.rows.filter(({ rank }) => rank !== null).slice(0, PREVIEW_ROW_COUNT);
    const tag = (
        <Tag
            label={statusLabel}
            tone={getEffectiveStatus(duel, now) === 'live' ? 'live' : 'plain'}
        />
    );
    const footer = (
        <ActionBar>
            {notices}
            <PreviewActions duel={duel} now={now} joinButton={joinButton} homeLink={homeLink} />
        </ActionBar>
    );

    return (
        <HeroLayout
            headline={headline}
            summary={summary}
            tag={tag}
            footer={footer}
            scrollId={PREVIEW_SCROLL_ID}
        >
            <WorkoutCard workout={duel.workout} loadUnit={loadUnit} />
            <Deferred>
                <SectionHeading title="Leaderboard">
                    {scoreCount > topRows.length && (
                        <TextButton label={`See all ${scoreCount}`} {...leaderboardLink} />
                    )}
                </SectionHeading>
                {topRows.length > 0 ? (
                    <View>
                        {topRows.map((row) => (
                            <RankingRow key={row.key} row={row} workout={duel.workout} />
                        ))}
                    </View>
                ) : (
                    <Card>
                        <AppText variant="paragraph" color="textSecondary" align="center">
                            No scores on the board.
                        </AppText>
                    </Card>
                )}
                <TextButton label="Go to Chalkoff" {...homeLink} />
            </Deferred>
        </HeroLayout>
    );
}
