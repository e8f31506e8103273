import {createElement} from 'react';

import type {PdfViewerProps} from '@core/device/PdfViewerProps';

/** Tests drive it with `fireEvent(screen.getByTestId('pdf-viewer'), 'pageChange', 2, 5)`. */
export function FakePdfViewer(props: PdfViewerProps) {
  return createElement('PdfViewer', {...props, testID: 'pdf-viewer'});
}
