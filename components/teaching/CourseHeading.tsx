import type { ReactNode } from 'react';

import { Column, Row } from '../ui/Flex';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { CourseTile } from './CourseTile';

/** The first row of a card about one class. */
export function CourseHeading({
  course,
  detail,
}: {
  course: string;
  detail: string | null;
}): ReactNode {
  return (
    <Row gap="md">
      <CourseTile course={course} />
      <Column fill>
        <Text variant="rowTitle">{course}</Text>
        <Subtitle text={detail ?? undefined} />
      </Column>
    </Row>
  );
}
