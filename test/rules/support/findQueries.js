import { Linter } from 'eslint';

const CONSTRAINT_NAMES = ['where', 'orderBy'];
// Matches collection, collectionGroup and helpers such as getDuelCollection.
const COLLECTION_FUNCTION_NAME = /^collection(Group)?$|^get\w+Collection$/;

const getCalleeName = ({ callee }) => callee?.property?.name ?? callee?.name;

/** Returns each concatenation of one variant from every list in `variantLists`. */
function combineVariants(variantLists) {
    return variantLists.reduce(
        (prefixes, variants) =>
            prefixes.flatMap((prefix) => variants.map((variant) => [...prefix, ...variant])),
        [[]],
    );
}

/** Returns the calls that build the value of `node`, as one list per conditional branch. */
function expandCalls(node, sourceCode) {
    const expandChild = (child) => expandCalls(child, sourceCode);
    switch (node?.type) {
        case 'Identifier': {
            const { references } = sourceCode.getScope(node);
            const { resolved } = references.find(({ identifier }) => identifier === node);
            return expandChild(resolved?.defs[0]?.node.init);
        }
        case 'SpreadElement':
            return expandChild(node.argument);
        case 'ArrayExpression':
            return combineVariants(node.elements.map(expandChild));
        case 'ConditionalExpression':
            return [...expandChild(node.consequent), ...expandChild(node.alternate)];
        case 'LogicalExpression':
            return [[], ...expandChild(node.right)];
        case 'CallExpression':
            return getCalleeName(node) === 'query'
                ? combineVariants(node.arguments.map(expandChild))
                : combineVariants([expandChild(node.callee.object), [[node]]]);
        default:
            return [[]];
    }
}

function getLiteral(node) {
    if (node.type === 'Literal') return node.value;
    throw new Error(`Line ${node.loc.start.line}: a query argument must be a literal`);
}

function describeQuery(calls) {
    const collectionCall = calls.findLast((call) =>
        COLLECTION_FUNCTION_NAME.test(getCalleeName(call)),
    );
    const listArguments = (name) =>
        calls
            .filter((call) => getCalleeName(call) === name)
            .map((call) => call.arguments.slice(0, 2).map(getLiteral));
    if (!collectionCall) {
        throw new Error(`Line ${calls[0].loc.start.line}: cannot find the collection of a query`);
    }

    return {
        collectionId: getLiteral(collectionCall.arguments.at(-1)),
        scope:
            getCalleeName(collectionCall) === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION',
        filters: listArguments('where'),
        orders: listArguments('orderBy'),
    };
}

/**
 * Returns the filtered or ordered queries in `source`, in the modular or the chained style, as
 * `{ collectionId, scope, filters: [[field, operator]], orders: [[field, direction?]] }`.
 * Throws on a query that it cannot read, so that none goes unchecked.
 */
export default function findQueries(source) {
    const constraintCalls = [];
    const callLists = [];

    const createVisitor = ({ sourceCode }) => ({
        CallExpression(node) {
            const isConstraint = CONSTRAINT_NAMES.includes(getCalleeName(node));
            if (isConstraint) constraintCalls.push(node);
            // The last call of a chain is visited first, and its expansion includes the others.
            const endsChain =
                isConstraint && node.callee.object && !callLists.flat().includes(node);
            if (endsChain || getCalleeName(node) === 'query') {
                callLists.push(...expandCalls(node, sourceCode));
            }
        },
    });
    const [parseError] = new Linter().verify(
        source,
        {
            languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
            plugins: { queries: { rules: { find: { create: createVisitor } } } },
            rules: { 'queries/find': 'error' },
        },
        { allowInlineConfig: false },
    );
    if (parseError) throw new Error(`Line ${parseError.line}: ${parseError.message}`);

    const unusedCall = constraintCalls.find((call) => !callLists.flat().includes(call));
    if (unusedCall) {
        throw new Error(`Line ${unusedCall.loc.start.line}: cannot find the query of a constraint`);
    }
    return callLists
        .filter((calls) => calls.some((call) => constraintCalls.includes(call)))
        .map(describeQuery);
}
