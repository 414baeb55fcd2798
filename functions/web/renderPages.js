import { renderToStaticMarkup } from 'react-dom/server';
import serialize from 'serialize-javascript';
import describeChallenge, { UNAVAILABLE_MESSAGE } from '../../domain/duels/describeChallenge.js';
import { buildDuelLink } from '../../domain/duels/shareCode.js';
import { summarizeWorkout } from '../../domain/workouts/describeWorkout.js';
import DuelPreviewView from '../../frontend/components/2_duel/DuelPreviewView.js';
import DuelUnavailableView from '../../frontend/components/2_duel/DuelUnavailableView.js';
import { BOARD_DATA_ID } from '../../frontend/components/2_duel/prerenderIds.js';
import LoadingState from '../../frontend/components/common/LoadingState.js';
import HtmlDocument from './HtmlDocument.js';
import { LINK_IMAGE_PATH } from '../../domain/appPaths.js';

const createLink = (href) => ({ href, role: 'link' });

function renderHtml(htmlDocument) {
    return `<!DOCTYPE html>${renderToStaticMarkup(htmlDocument)}`;
}

function LinkCardTags({ title, description, origin, link }) {
    const properties = {
        type: 'website',
        site_name: 'Chalkoff',
        title,
        description,
        url: link,
        image: origin + LINK_IMAGE_PATH,
        'image:width': '1200',
        'image:height': '630',
    };
    return (
        <>
            {Object.entries(properties).map(([name, content]) => (
                <meta key={name} property={`og:${name}`} content={content} />
            ))}
            <meta name="twitter:card" content="summary_large_image" />
        </>
    );
}

export function renderDuelPage(manifest, { board, origin, now }) {
    const { workout, shareCode } = board.duel;
    const { headline, summary } = describeChallenge(board, now);
    const title = `${headline}: ${workout.title}`;
    const link = buildDuelLink(origin, shareCode);
    return renderHtml(
        <HtmlDocument
            manifest={manifest}
            title={title}
            head={
                <LinkCardTags
                    title={title}
                    description={`${summarizeWorkout(workout)}. ${summary}`}
                    origin={origin}
                    link={link}
                />
            }
            content={
                <DuelPreviewView
                    board={board}
                    now={now}
                    homeLink={createLink('/')}
                    deferredWrapper="noscript"
                    leaderboardLink={createLink(`${link}/leaderboard`)}
                />
            }
        >
            <script
                id={BOARD_DATA_ID}
                type="application/json"
                dangerouslySetInnerHTML={{ __html: serialize(board, { isJSON: true }) }}
            />
        </HtmlDocument>,
    );
}

export function renderUnavailablePage(manifest) {
    return renderHtml(
        <HtmlDocument
            manifest={manifest}
            title={UNAVAILABLE_MESSAGE}
            content={<DuelUnavailableView homeLink={createLink('/')} />}
        />,
    );
}

export function renderShellPage(manifest) {
    return renderHtml(
        <HtmlDocument
            manifest={manifest}
            title="Chalkoff"
            isShell
            content={<LoadingState label="Chalking up…" />}
        />,
    );
}
