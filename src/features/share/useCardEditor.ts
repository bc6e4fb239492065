import { useMemo, useState } from 'react';
import {
  buildRoute,
  removeUnstorableCharacters,
  truncateToCodePoints,
  type DayRoute,
  type Voyage,
  type VoyageRoute,
} from '../../domain/voyage';
import { buildCardContent } from '../../render/card/cardContent';
import type { CardDesign } from '../../render/card/cardDesign';
import { CARD_THEMES } from '../../render/card/cardThemes';
import { useTypefaces } from '../../render/typefaces';
import { useAppStore, useSetting, useShareDraft } from '../../store/hooks';
import type { ShareDraft } from '../../store/schemas';
import { CAPTION_RULE } from '../../ui/textRules';
import { useStableCallback } from '../../ui/useStableCallback';
import { ILLUSTRATIONS, type CardIllustration } from './illustrations';
import { useCardLayer } from './useCardLayer';

export const VOYAGE_SCOPE = 'voyage';
/** Until the user picks an illustration, each theme shows its own. */
const THEME_ILLUSTRATION_ID = 'theme';

export type UpdateDraft = (changes: Partial<ShareDraft>) => void;

export type CardEditor = {
  voyage: Voyage;
  route: VoyageRoute;
  /** `undefined` while the card shows the whole voyage. */
  dayRoute: DayRoute | undefined;
  illustration: CardIllustration | undefined;
  design: CardDesign;
  /** The text on the card: `captionInput` up to the length limit. */
  caption: string;
  captionInput: string;
  preview: ReturnType<typeof useCardLayer>;
  changeCaption: (text: string) => void;
  updateDraft: UpdateDraft;
};

function createDefaultDraft(voyageId: string): ShareDraft {
  return {
    voyageId,
    scope: VOYAGE_SCOPE,
    themeId: CARD_THEMES[0].id,
    illustrationId: THEME_ILLUSTRATION_ID,
    caption: '',
    size: 'post',
  };
}

export function isDayShareable({ day, isLayDay }: DayRoute): boolean {
  return day.waypoints.length > 0 || isLayDay;
}

/** Resolves the stored draft of `voyage`. A draft whose day was deleted or emptied shows the whole voyage. */
export function useCardEditor(voyage: Voyage): CardEditor {
  const { shareDrafts } = useAppStore();
  const typefaces = useTypefaces();
  const unit = useSetting('unit');
  const draft = useShareDraft(voyage.id) ?? createDefaultDraft(voyage.id);
  const [captionInput, setCaptionInput] = useState(draft.caption);
  const route = useMemo(() => buildRoute(voyage.days), [voyage.days]);
  const { scope, themeId, illustrationId, size: format } = draft;

  const selection = useMemo(() => {
    const dayRoute = route.days.filter(isDayShareable).find(({ day }) => day.id === scope);
    const theme = CARD_THEMES.find(({ id }) => id === themeId) ?? CARD_THEMES[0];
    const resolvedId = illustrationId === THEME_ILLUSTRATION_ID ? theme.defaultIllustrationId : illustrationId;
    const illustration = ILLUSTRATIONS.find(({ id }) => id === resolvedId);
    const content = buildCardContent({ voyage, route, dayRoute, unit });
    return {
      dayRoute,
      illustration,
      design: { content, theme, format, hasIllustration: illustration !== undefined, typefaces },
    };
  }, [voyage, route, unit, typefaces, scope, themeId, illustrationId, format]);

  const preview = useCardLayer(selection.design, draft.caption, selection.illustration);

  const updateDraft = useStableCallback((changes: Partial<ShareDraft>) =>
    shareDrafts.setRecord({ ...draft, ...changes }),
  );

  function changeCaption(text: string): void {
    setCaptionInput(text);
    updateDraft({
      caption: truncateToCodePoints(removeUnstorableCharacters(text).trimStart(), CAPTION_RULE.maxLength),
    });
  }

  return { voyage, route, ...selection, caption: draft.caption, captionInput, preview, changeCaption, updateDraft };
}
