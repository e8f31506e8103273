import {useState} from 'react';

import {SelectionSheet} from '@shared/components/SelectionSheet';

import {useLoadOptions} from '../hooks/useLoadOptions';

interface LoadPickerSheetProps {
  title: string;
  selectedId?: string | null;
  /** Called after the sheet has closed. */
  onSelect: (loadId: string) => void;
  onClose: () => void;
}

/** Opens when mounted. */
export function LoadPickerSheet(props: LoadPickerSheetProps) {
  const [query, setQuery] = useState('');
  const source = useLoadOptions(query);

  return <SelectionSheet {...props} {...source} onQueryChange={setQuery} />;
}
