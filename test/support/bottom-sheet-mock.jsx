const { Portal, PortalProvider } = require('@gorhom/portal');
const { useImperativeHandle, useState } = require('react');

// The package's own mock renders its children in place, whether or not the sheet is presented.
function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && <Portal>{children}</Portal>;
}

module.exports = {
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
