import { StyleSheet } from 'react-native';

const CLASS_SELECTOR = /^\.([\w-]+)/;

/** Returns React Native for Web's style sheet, less the rules whose class `markup` does not use. */
export default function getUsedCss(markup) {
    const markupTokens = new Set(markup.split(/[" ]/));
    const isUsed = (rule) => {
        const [, className] = rule.match(CLASS_SELECTOR) ?? [];
        return className ? markupTokens.has(className) : true;
    };
    return StyleSheet.getSheet().textContent.split('\n').filter(isUsed).join('');
}
