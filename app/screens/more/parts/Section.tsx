import type { PropsWithChildren } from 'react';
import { ListHeading } from '~/components/ListHeading';
import { Column } from '~/components/Stack';
import { space } from '~/theme';

export const Section = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Column style={{ marginTop: -space.xs }}>
    <ListHeading title={title} />
    {children}
  </Column>
);
