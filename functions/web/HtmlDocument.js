import { renderToStaticMarkup } from 'react-dom/server';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { colors } from '../../frontend/theme/tokens.js';
import { PAGE_ID } from '../../frontend/components/2_duel/prerenderIds.js';
import { FAVICON_PATH, SERVICE_WORKER_PATH } from '../../domain/appPaths.js';
import { BOOT_SCRIPT, FIRST_FRAME_CLASS, FIRST_FRAME_CSS } from './bootScript.js';
import getUsedCss from './getUsedCss.js';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// The prerendered page covers the app, which stays hidden until it can take over.
const BASE_CSS = `html,body{height:100%;margin:0}body{display:flex;flex-direction:column;overflow:hidden}
main{position:relative;flex:1}#root,#${PAGE_ID}{position:absolute;inset:0;display:flex}
#${PAGE_ID}+#root{visibility:hidden}
@media(scripting:none){#${PAGE_ID} noscript{display:contents}}
body>noscript{padding:8px;text-align:center;font:14px system-ui;color:${colors.warning};background:${colors.warningTint}}`;

/** `content` is a prerendered page, or with `isShell` a placeholder that the app's first render replaces. */
export default function HtmlDocument({
    manifest,
    title,
    head,
    content,
    isShell = false,
    children,
}) {
    const markup = renderToStaticMarkup(
        <SafeAreaInsetsContext value={NO_INSETS}>{content}</SafeAreaInsetsContext>,
    );
    // A cascade layer ranks these rules below the app's own copy, whatever the order of the two.
    const css = `${BASE_CSS}${FIRST_FRAME_CSS}${manifest.fontCss}@layer{${getUsedCss(markup)}}`;
    return (
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta
                    name="viewport"
                    content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
                />
                <title>{title}</title>
                {head}
                <link rel="icon" href={FAVICON_PATH} />
                <meta name="robots" content="noindex" />
                <meta name="service-worker" content={SERVICE_WORKER_PATH} />
                <style dangerouslySetInnerHTML={{ __html: css }} />
            </head>
            <body className={isShell ? undefined : FIRST_FRAME_CLASS}>
                <main>
                    <div
                        id={isShell ? 'root' : PAGE_ID}
                        dangerouslySetInnerHTML={{ __html: markup }}
                    />
                    {!isShell && <div id="root" />}
                </main>
                <noscript>Turn on JavaScript to join a duel and run the clock.</noscript>
                {children}
                {isShell ? (
                    manifest.scriptUrls.map((url) => <script key={url} src={url} defer />)
                ) : (
                    <script
                        data-urls={manifest.scriptUrls.join(' ')}
                        dangerouslySetInnerHTML={{ __html: BOOT_SCRIPT }}
                    />
                )}
            </body>
        </html>
    );
}
