import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMMON_TEXT } from '@/constants/text/common';
import type { Query } from '@/hooks/useRepositoryQuery';

import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';
import { ScreenBody } from './ScreenBody';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** Fills a screen with the query's loading state, its error state, or `children(data)`. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  switch (query.status) {
    case 'loading':
      return <LoadingState />;
    case 'error':
      return (
        <ScreenBody footer={<Button label={COMMON_TEXT.tryAgain} icon="rotate-right" onPress={query.retryQuery} />}>
          <MessageState
            icon="triangle-exclamation"
            tone="warning"
            title={COMMON_TEXT.readFailedTitle}
            message={COMMON_TEXT.readFailedMessage}
          />
        </ScreenBody>
      );
    case 'ready':
      return <FadeInView style={styles.fill}>{children(query.data)}</FadeInView>;
  }
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
