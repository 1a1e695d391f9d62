/** Removes the listener whose registration returned this function. */
export type Unsubscribe = () => void;
