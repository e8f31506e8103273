import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';

import type {PdfViewerProps} from '../device/PdfViewerProps';

/** Both platforms report this message and no error code. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

export function PdfViewer({uri, initialPage = 1, password, onPageChange, onError}: PdfViewerProps) {
  return (
    <Pdf
      // iOS reads the password only when it opens the document.
      key={password}
      source={{uri}}
      page={initialPage}
      password={password}
      trustAllCerts={false}
      style={styles.viewer}
      onLoadComplete={pageCount => onPageChange(Math.min(initialPage, pageCount), pageCount)}
      onPageChanged={onPageChange}
      onError={error =>
        onError(error.message === PASSWORD_ERROR_MESSAGE ? 'password_protected' : 'unreadable')
      }
    />
  );
}

const styles = StyleSheet.create({
  viewer: {flex: 1, alignSelf: 'stretch', backgroundColor: 'transparent'},
});
