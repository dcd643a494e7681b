import { createAction } from '@reduxjs/toolkit';

/** On iOS, "limited" gives the contacts that the owner picked. */
export const canRead = (access) => access === 'granted' || access === 'limited';

/** Starts a check of the contacts without waiting for the next launch. */
export const contactsAllowed = createAction('contacts/allowed');
