import { Fragment } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { LICENCE_GROUPS } from '@/constants/licences';
import { LICENCES_TEXT } from '@/constants/text/about';

import { ExpandableRow } from './ExpandableRow';

export function LicenceList() {
  return (
    <>
      <AppText color="textSecondary">{LICENCES_TEXT.introduction}</AppText>
      {LICENCE_GROUPS.map(({ title, text, works }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <RowGroup>
            {works.map(({ name, holders }) => (
              <ListRow key={name} title={name} subtitle={holders} />
            ))}
            <ExpandableRow title={LICENCES_TEXT.showText} subtitle={title} titleColor="primary">
              {text.split('\n\n').map((paragraph, index) => (
                <AppText key={index} variant="caption" color="textSecondary">
                  {paragraph}
                </AppText>
              ))}
            </ExpandableRow>
          </RowGroup>
        </Fragment>
      ))}
      <AppText color="textSecondary">{LICENCES_TEXT.otherWorks}</AppText>
    </>
  );
}
