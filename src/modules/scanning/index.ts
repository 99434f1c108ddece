export { CodeLookup, type Found, type ScannedStore } from './CodeLookup';
