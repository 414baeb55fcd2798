import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { colors, fontNames } from '../frontend/theme/tokens.js';
import chromiumOptions from './chromiumOptions.js';
import { resolveFromRoot } from './paths.js';
import { SOURCE_BY_FAMILY } from './writeWebFonts.js';

const fontCss = Object.entries(SOURCE_BY_FAMILY).map(([family, source]) => {
    const data = readFileSync(resolveFromRoot('node_modules', source), 'base64');
    return `@font-face{font-family:${family};src:url(data:font/ttf;base64,${data})}`;
});

const BASE_CSS = `${fontCss.join('')}
    body{margin:0;height:100vh;display:flex;align-items:center;justify-content:center}
    .led{position:relative;font-family:${fontNames.led};line-height:1;color:${colors.ledUnlit}}
    .led b{position:absolute;left:0;font-weight:400;color:${colors.led};text-shadow:0 0 .16em ${colors.ledGlow}}
    .chalk{display:block;width:2.3em;margin:.14em auto 0}`;

// The mark: the clock's 3-2-1, underlined with a stroke of chalk.
const drawMark = (size) => `<div style="font-size:${size}px">
    <div class="led">888<b>321</b></div>
    <svg class="chalk" viewBox="0 0 230 40">
        <filter id="grain" y="-60%" height="220%">
            <feTurbulence type="fractalNoise" baseFrequency=".3 .7" numOctaves="2" seed="3"/>
            <feDisplacementMap in="SourceGraphic" scale="6"/>
        </filter>
        <path d="M12 28Q110 10 218 14" fill="none" stroke="#fff" stroke-width="13" stroke-linecap="round" filter="url(#grain)"/>
    </svg></div>`;

const LINK_CARD = `<div style="display:grid;place-items:center;width:420px;height:420px;border-radius:84px;background:${colors.clockPage}">${drawMark(132)}</div>
    <div style="margin-left:64px;color:${colors.text}">
        <div style="font:104px ${fontNames.extraBold}">Chalkoff</div>
        <div style="font:54px/1.25 ${fontNames.display};margin:8px 0 22px">You’ve been<br>challenged.</div>
        <div style="font:34px ${fontNames.semiBold}">Same workout. One winner.</div>
    </div>`;

const IMAGES = [
    { name: 'icon', width: 1024, background: colors.clockPage, markup: drawMark(320) },
    // Android crops an adaptive icon to a circle of 61% of its width.
    { name: 'adaptive-icon', width: 1024, background: 'none', markup: drawMark(205) },
    { name: 'favicon', width: 96, background: colors.clockPage, markup: drawMark(36) },
    { name: 'link-card', width: 1200, height: 630, background: colors.sky, markup: LINK_CARD },
];

const browser = await chromium.launch(chromiumOptions);
for (const { name, width, height = width, background, markup } of IMAGES) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(
        `<style>${BASE_CSS}</style><body style="background:${background}">${markup}`,
    );
    await page.screenshot({
        path: resolveFromRoot(`assets/${name}.png`),
        omitBackground: background === 'none',
    });
}
await browser.close();
