import { createContext, Fragment, use, useId, useImperativeHandle, useLayoutEffect, useState } from 'react';

const SetContentsContext = createContext(null);

function BottomSheetModalProvider({ children }) {
  const [contentById, setContents] = useState({});
  return (
    <SetContentsContext value={setContents}>
      {children}
      {Object.entries(contentById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </SetContentsContext>
  );
}

function BottomSheetModal({ ref, children }) {
  const id = useId();
  const setContents = use(SetContentsContext);
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  useLayoutEffect(() => {
    setContents?.((contentById) => ({ ...contentById, [id]: children }));
    return () => setContents?.((contentById) => ({ ...contentById, [id]: null }));
  }, [id, children, setContents]);
  return setContents ? null : children;
}

/** The library's mock renders a modal inside its screen. This one renders it at the provider, as the library does. */
export const bottomSheetModule = {
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider,
  BottomSheetModal,
};
