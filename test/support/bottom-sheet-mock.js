const { useImperativeHandle, useState } = require('react');

// The package's own mock renders its children whether or not the sheet is presented.
function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && children;
}

module.exports = { ...require('@gorhom/bottom-sheet/mock'), __esModule: true, BottomSheetModal };
