import { en } from './en';
import { ja } from './ja';

export const refusals = { en, ja };
