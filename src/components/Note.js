import { styled } from 'tamagui';
import { Detail } from './Text.js';

/** A small explanatory sentence. */
export const Note = styled(Detail, { isProportional: true, tone: 'secondary' });
