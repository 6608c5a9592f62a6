import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Excerpt, Ornament } from '~/components/largeText';
import { Column, Row } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useInbox } from '~/store/api/inbox';
import { space } from '~/theme';

/** The organiser's newest word to everyone, until it has been read in the inbox. */
export function LatestAnnouncement() {
  const { t } = useTranslation();
  const go = useGo();
  const notice = useInbox().data?.find((item) => !item.seenAt && item.notice.kind === 'announcement')?.notice;
  if (notice?.kind !== 'announcement') return null;
  return (
    <Card
      tone="navy"
      accessibilityHint={t('inbox.title')}
      onPress={() => go('Inbox')}
      style={{ padding: space.md }}
    >
      <Row gap="md">
        <Ornament>
          <Icon name="bullhorn-outline" colour="navy" />
        </Ornament>
        <Column grow>
          <Excerpt size="small" weight="bold" colour="navy" lines={2}>
            {notice.title}
          </Excerpt>
          <Excerpt size="caption" colour="navy" lines={1}>
            {notice.body}
          </Excerpt>
        </Column>
        <Icon name="chevron-right" colour="navy" />
      </Row>
    </Card>
  );
}
