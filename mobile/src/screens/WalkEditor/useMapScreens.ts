import { useEffect, useEffectEvent, useId } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useWalkEditorStore, type WalkForm } from '../../stores/walkEditorStore.ts';

type MapScreenName = 'MeetingPointPicker' | 'RouteEditor';

/** Returns a function that opens a map screen on `form`. What that screen sets is reported to `onChange`. */
export function useMapScreens(
  form: WalkForm,
  onChange: (values: Partial<WalkForm>) => void,
): (screenName: MapScreenName) => void {
  const navigation = useAppNavigation();
  const editorId = useId();

  const reportChanges = useEffectEvent(({ meetingPoint, route }: WalkForm) => {
    if (meetingPoint !== form.meetingPoint) onChange({ meetingPoint });
    if (route !== form.route) onChange({ route });
  });

  useEffect(() => {
    const unsubscribe = useWalkEditorStore.subscribe((state) => {
      if (state.editorId === editorId) reportChanges(state);
    });
    return () => {
      unsubscribe();
      if (useWalkEditorStore.getState().editorId === editorId)
        useWalkEditorStore.setState(useWalkEditorStore.getInitialState());
    };
  }, [editorId]);

  return (screenName) => {
    Keyboard.dismiss();
    useWalkEditorStore.setState({ ...form, editorId });
    navigation.navigate(screenName);
  };
}
