export const REQUIRED_WINS = { 'first-win': 1, 'five-wins': 5 };

const BADGE_DEFINITIONS = [
    {
        code: 'first-win',
        title: 'First win',
        rule: 'Win a duel.',
        reason: 'You won your first duel.',
    },
    {
        code: 'under-80',
        title: 'Under 80%',
        rule: 'Finish a For Time workout in under 80% of the cap.',
        reason: 'You finished in under 80% of the cap.',
    },
    {
        code: 'night',
        title: 'Night shift',
        rule: 'Post a score between 22:00 and 04:00.',
        reason: 'You posted between 22:00 and 04:00.',
    },
    {
        code: 'five-wins',
        title: 'Five wins',
        rule: 'Win five duels.',
        reason: 'You won your fifth duel.',
    },
    {
        code: 'giant-slayer',
        title: 'Giant-slayer',
        rule: 'Win against a host who has more wins than you.',
        reason: 'You beat a host with more wins.',
    },
];

export default BADGE_DEFINITIONS;
