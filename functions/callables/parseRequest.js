import createUserError from './createUserError.js';

// Replaces zod's technical messages. A message that the schema declares takes precedence.
const getDefaultMessage = () => 'Something in that isn’t valid. Check it and try again.';

/** Returns `data` parsed by the zod `schema`, or throws `invalid-argument` for its first issue. */
export default function parseRequest(schema, data) {
    const parsed = schema.safeParse(data, { error: getDefaultMessage });
    if (!parsed.success) throw createUserError('invalid-argument', parsed.error.issues[0].message);
    return parsed.data;
}
