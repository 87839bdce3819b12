import identity from '@Constants/identity.json';

export const TODAY_LINK = `${identity.scheme}://today`;
