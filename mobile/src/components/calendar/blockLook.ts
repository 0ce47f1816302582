import { stageOf } from '@classbook/core/earnings/classValue';
import type { Session } from '@classbook/core/sessions/session';
import type { TextStyle } from 'react-native';
import { inkOn, tint } from '../../theme/contrast';
import type { Theme } from '../../theme/palettes';
import { colourOf } from './classColour';
import type { Lens } from './lens';

export const MARKS = { taught: '✓', toConfirm: '!', pending: '↻', cover: 'C', private: 'P' };

/** Takes the place of a block's one point of padding above and below. */
const OUTLINE = { borderWidth: 1, paddingVertical: 0 };

/** How a class is painted. Every state has a mark or a shape, so colour is never the only cue. */
export interface BlockLook {
  colour: string;
  box: Pick<
    TextStyle,
    'backgroundColor' | 'borderColor' | 'borderStyle' | 'borderWidth' | 'paddingVertical'
  >;
  words: Pick<TextStyle, 'color' | 'textDecorationLine'>;
  /** Ink and ground changed over. */
  inverse: Pick<TextStyle, 'color' | 'backgroundColor'>;
  /** Set plainly: taught, and waiting to sync. */
  marks: string;
  /** Set in inverse, to stand out: needs confirming, and cover or private. */
  badge: string;
}

/** Solid until taught, then a wash of the same colour. Hollow and struck through once cancelled. */
export function blockLook(session: Session, lens: Lens, { colours, isDark }: Theme): BlockLook {
  const colour = colourOf(session, lens.studios);
  const stage = stageOf(session, lens.now);
  const isSolid = stage === 'forecast' || stage === 'toConfirm';
  const isPending = lens.pendingIds.has(session.id);
  const wash = stage === 'actual' ? tint(colour, isDark ? 0.34 : 0.24) : colours.card;
  const ink = isSolid ? inkOn(colour) : stage === 'actual' ? colours.text : colours.secondary;
  return {
    colour,
    box: {
      backgroundColor: isSolid ? colour : wash,
      ...(isPending
        ? { ...OUTLINE, borderColor: ink, borderStyle: 'dashed' }
        : stage === null && { ...OUTLINE, borderColor: colour }),
    },
    words: { color: ink, textDecorationLine: stage === null ? 'line-through' : 'none' },
    inverse: { color: isSolid ? colour : colours.card, backgroundColor: ink },
    marks: (isPending ? MARKS.pending : '') + (stage === 'actual' ? MARKS.taught : ''),
    badge:
      (stage === 'toConfirm' ? MARKS.toConfirm : '') +
      (session.type === 'studio' ? '' : MARKS[session.type]),
  };
}
