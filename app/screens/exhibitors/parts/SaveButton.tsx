import type { NamedFirm } from '@brassard/domain/exhibitors/visits';
import { IconButton } from '~/components/IconButton';
import type { TappableProps } from '~/components/Tappable';
import { showToast } from '~/components/toast';
import { useRowTranslator } from '~/locales/useLanguage';
import { haptics } from '~/services/haptics';
import { useChangeVisit, useVisit } from '~/store/api/exhibitors';

/** The bookmark that puts a firm on the delegate's list. */
export function SaveButton({ firm, style }: { firm: NamedFirm } & Pick<TappableProps, 'style'>) {
  const t = useRowTranslator();
  const changeVisit = useChangeVisit();
  const saved = useVisit(firm.id)?.saved ?? false;

  async function toggle() {
    haptics.tick();
    const { outcome } = await changeVisit(firm, { saved: !saved });
    if (!saved || outcome === 'unsaved') return;
    showToast({
      title: t('exhibitors.visit.unsaved', { name: firm.name }),
      action: { label: t('common.undo'), onPress: () => changeVisit(firm, { saved: true }) },
    });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      label={t('exhibitors.visit.save', { name: firm.name })}
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      colour={saved ? 'plum' : 'muted'}
      onPress={toggle}
      style={style}
    />
  );
}
