/** A phone's navigator hides the tabs that are not in front by itself. */
export { Fragment as TabScene } from 'react';
