import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback } from 'react';

/** Returns a function that pushes Task Detail over the current screen, unless it shows that task. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    (taskId) => {
      const route = navigation?.getCurrentRoute();
      const params: { taskId?: string } = route?.params ?? {};
      if (route?.name === 'TaskDetail' && params.taskId === taskId) return;
      navigation?.dispatch(StackActions.push('TaskDetail', { taskId }));
    },
    [navigation],
  );
}
