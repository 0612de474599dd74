import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { sizes, spacing } from '../../theme';

interface DeckLayout {
  paddingBottom: number;
  /** Between the card and the buttons. */
  gap: number;
  /** Of the like and pass buttons. */
  mainDiameter: number;
}

/** Shared by the deck and its skeleton, so that nothing moves when the cards arrive. */
export function useDeckLayout(): DeckLayout {
  const paddingBottom = useBottomClearance();
  return useIsCompactWindow()
    ? { paddingBottom, gap: spacing.xs, mainDiameter: sizes.button }
    : { paddingBottom, gap: spacing.lg, mainDiameter: 64 };
}
