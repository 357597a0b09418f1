import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

const DELETED_ITEMS = [
  { name: 'account', icon: 'account-outline' },
  { name: 'logbook', icon: 'notebook-outline' },
  { name: 'licences', icon: 'card-account-details-outline' },
  { name: 'programs', icon: 'clipboard-text-outline' },
] as const;

const RETAINED_ITEMS = [
  { name: 'licence', icon: 'license' },
  { name: 'guideLogs', icon: 'ship-wheel' },
  { name: 'research', icon: 'flask-outline' },
] as const;

export function DeletionScope(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('more.deletion.deletedTitle')}>
        <RowGroup>
          {DELETED_ITEMS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="danger"
              title={t(`more.deletion.deleted.${name}`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('more.deletion.retainedTitle')}>
        <RowGroup>
          {RETAINED_ITEMS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              iconColor="textSecondary"
              title={t(`more.deletion.retained.${name}.title`)}
              subtitle={t(`more.deletion.retained.${name}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
