import {useState} from 'react';
import {View} from 'react-native';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {AppText} from '@shared/components/AppText';
import {RADIUS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

import {PdfPasswordForm} from './PdfPasswordForm';

interface PdfDocumentProps {
  uri: string;
  initialPage?: number;
  onError: () => void;
}

export function PdfDocument({uri, initialPage, onError}: PdfDocumentProps) {
  const styles = useStyles();
  const {PdfViewer} = useDeviceServices();
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const [password, setPassword] = useState<string>();
  const [needsPassword, setNeedsPassword] = useState(false);

  function submitPassword(text: string) {
    setPassword(text);
    setNeedsPassword(false);
  }

  if (needsPassword) {
    return <PdfPasswordForm wasRejected={password !== undefined} onSubmit={submitPassword} />;
  }
  return (
    <View style={styles.document}>
      <PdfViewer
        uri={uri}
        initialPage={initialPage}
        password={password}
        onPageChange={(page, pageCount) =>
          setPageLabel(pageCount > 1 ? `Page ${page} of ${pageCount}` : null)
        }
        onError={reason => (reason === 'password_protected' ? setNeedsPassword(true) : onError())}
      />
      {pageLabel && (
        <View style={styles.pageLabel}>
          <AppText variant="pill">{pageLabel}</AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  document: {flex: 1},
  pageLabel: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
