import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '~/components/Icon';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Txt } from '~/components/Txt';
import { space } from '~/theme';

const TOPICS = ['offline', 'checkIn', 'seen', 'chat', 'email'] as const;

function Question({ topic }: { topic: (typeof TOPICS)[number] }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t(`more.help.${topic}.question`)}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} colour="muted" />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Txt size="small" colour="muted" style={{ paddingBottom: space.md }}>
          {t(`more.help.${topic}.answer`)}
        </Txt>
      )}
    </>
  );
}

export const CommonQuestions = () => (
  <ListGroup>
    {TOPICS.map((topic) => (
      <Question key={topic} topic={topic} />
    ))}
  </ListGroup>
);
