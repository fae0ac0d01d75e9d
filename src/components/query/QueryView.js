import { DetailPlaceholder, HeroPlaceholder } from '../ui';
import { LoadingView } from './LoadingView';
import { hasQueryContent, QueryFallback } from './QueryFallback';

/**
 * Renders `children(data)`, or the query's loading, not-found, offline or failed state.
 *
 * @param {object} props
 * @param {object} props.query The whole result of a generated query hook.
 * @param {React.ReactNode} [props.fallbackHeader] Shown above every state but content, for a
 *   screen whose own header needs the data.
 * @param {React.ReactNode} [props.placeholder] Shaped like the content.
 * @param {boolean} [props.hasHero] The content is a `HeroLayout`, so it loads on green.
 * @param {string} [props.notFoundTitle]
 */
export function QueryView({
  query,
  fallbackHeader,
  placeholder = <DetailPlaceholder />,
  hasHero = false,
  notFoundTitle,
  children,
}) {
  if (hasQueryContent(query)) {
    return children(query.currentData);
  }

  if (hasHero && !query.isError) {
    return (
      <LoadingView>
        <HeroPlaceholder header={fallbackHeader} />
      </LoadingView>
    );
  }

  return (
    <>
      {fallbackHeader}
      <QueryFallback query={query} placeholder={placeholder} notFoundTitle={notFoundTitle} />
    </>
  );
}
