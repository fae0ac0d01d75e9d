export { LoadingView } from './LoadingView';
export { PagedList } from './PagedList';
export { QueryRefreshControl } from './QueryRefreshControl';
export { QueryView } from './QueryView';
