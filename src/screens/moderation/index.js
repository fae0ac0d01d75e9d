import { Routes } from '../../navigation/routes';
import { ModerationLogScreen } from './ModerationLogScreen';
import { ModerationQueueScreen } from './ModerationQueueScreen';

export const moderationScreens = {
  [Routes.MODERATION_QUEUE]: ModerationQueueScreen,
  [Routes.MODERATION_LOG]: ModerationLogScreen,
};
