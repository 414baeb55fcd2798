import { isDeepStrictEqual } from 'node:util';

const MODE_BY_EQUALITY_OPERATOR = {
    '==': 'ASCENDING',
    in: 'ASCENDING',
    'array-contains': 'CONTAINS',
    'array-contains-any': 'CONTAINS',
};

const getMode = ({ order, arrayConfig }) => order ?? arrayConfig;

// An index lists the equality fields, then the sort order, which includes any range field.
function getIndexFields({ filters, orders }) {
    const equalityFields = new Map();
    const sortFields = new Map(
        orders.map(([field, direction]) => [
            field,
            direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
        ]),
    );
    for (const [field, operator] of filters) {
        const mode = MODE_BY_EQUALITY_OPERATOR[operator];
        if (mode) equalityFields.set(field, mode);
        else if (!sortFields.has(field)) sortFields.set(field, 'ASCENDING');
    }
    return { equalityFields, sortFields };
}

// Automatic indexes have collection scope only, and an override replaces them, for subfields too.
function hasSingleFieldIndex({ collectionId, scope }, [field, mode], fieldOverrides) {
    const override = fieldOverrides.find(
        ({ collectionGroup, fieldPath }) =>
            collectionGroup === collectionId && `${field}.`.startsWith(`${fieldPath}.`),
    );
    if (!override) return scope === 'COLLECTION';
    return override.indexes.some((index) => index.queryScope === scope && getMode(index) === mode);
}

/** Returns whether the contents of firestore.indexes.json can serve `query`, from findQueries. */
export default function hasIndex(query, { indexes, fieldOverrides }) {
    const { equalityFields, sortFields } = getIndexFields(query);
    const fields = [...equalityFields, ...sortFields];

    const canUseSingleFieldIndexes = sortFields.size === 0 || fields.length === 1;
    if (
        canUseSingleFieldIndexes &&
        fields.every((field) => hasSingleFieldIndex(query, field, fieldOverrides))
    ) {
        return true;
    }

    return indexes.some((index) => {
        const indexFields = index.fields.map((field) => [field.fieldPath, getMode(field)]);
        return (
            index.collectionGroup === query.collectionId &&
            index.queryScope === query.scope &&
            isDeepStrictEqual(new Map(indexFields.slice(0, equalityFields.size)), equalityFields) &&
            isDeepStrictEqual(indexFields.slice(equalityFields.size), [...sortFields])
        );
    });
}
