import { create } from 'zustand';

/** Carries the typed email between the account forms. A route parameter would put it in the URL. */
const useTypedEmailStore = create(() => ({ email: '' }));

export const getTypedEmail = () => useTypedEmailStore.getState().email;
export const setTypedEmail = (email) => useTypedEmailStore.setState({ email });
