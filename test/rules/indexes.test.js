import { readdirSync, readFileSync } from 'node:fs';
import indexConfig from '../../firestore.indexes.json';
import findQueries from './support/findQueries.js';
import hasIndex from './support/hasIndex.js';

// The emulator serves any query, so a missing index would otherwise first fail in production.

const NO_INDEXES = { indexes: [], fieldOverrides: [] };

const queryFilePaths = ['backend', 'functions']
    .flatMap((directory) =>
        readdirSync(directory, { recursive: true }).map((name) => `${directory}/${name}`),
    )
    .filter((path) => path.endsWith('.js') && !/^functions\/(lib|node_modules)\//.test(path))
    .filter((path) => /\b(where|orderBy)\(/.test(readFileSync(path, 'utf8')));

test.each(queryFilePaths)('every query in %s has an index', (path) => {
    const queries = findQueries(readFileSync(path, 'utf8'));

    expect(queries).not.toEqual([]);
    expect(queries.filter((query) => !hasIndex(query, indexConfig))).toEqual([]);
});

describe('the index check', () => {
    const isServed = (source, config) =>
        findQueries(source).every((query) => hasIndex(query, config));

    test.each([
        "query(getProfileCollection(id, 'results'), where('outcome', '==', 'win'), orderBy('closedAt', 'desc'))",
        "query(collectionGroup(database, 'participants'), where('active', '==', true), where('profileId', '==', id))",
        "const filters = wins ? [where('outcome', '==', 'win')] : []; query(collection(ref, 'results'), ...filters, orderBy('closedAt', 'desc'))",
        "const scores = ref.collection('scores'); scores.orderBy('sortKey').orderBy('submittedAt').limit(10)",
        "database.collection('duels').where('deadline', '<=', now).where('status', '==', 'open')",
        "database.collectionGroup('scores').where('submittedAt', '>', now)",
    ])('requires a declared index for %s', (source) => {
        expect([isServed(source, NO_INDEXES), isServed(source, indexConfig)]).toEqual([
            false,
            true,
        ]);
    });

    test.each([
        "ref.collection('results').where('outcome', '==', 'win').orderBy('closedAt')",
        "database.collectionGroup('scores').orderBy('sortKey').orderBy('submittedAt')",
        "database.collection('duels').where('workout.title', '==', title)",
    ])('finds no index for %s', (source) => {
        expect(isServed(source, indexConfig)).toBe(false);
    });

    test.each([
        ["constraints.push(where('outcome', '==', 'win'))", 'cannot find the query'],
        ["query(ref, orderBy('closedAt'))", 'cannot find the collection'],
        ["ref.collection('scores').orderBy(field)", 'must be a literal'],
    ])('fails on the unreadable query %s', (source, expectedMessage) => {
        expect(() => findQueries(source)).toThrow(expectedMessage);
    });
});
