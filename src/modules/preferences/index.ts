export { Preferences, textScales } from './Preferences';
